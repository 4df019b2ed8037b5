import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { correctPackSize } from '../../../database/stockAdjustments';
import { convertPackSize } from '../../../domain/batches';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { AppText, Banner, useToast } from '../../../widgets';
import { PackSizeField } from '../fields/MedicineFields';
import { formatStock } from '../stockLabels';

import { FormSheet } from '../../shared/FormSheet';

/** Corrects the pack size of `batch`. `onMove` receives the row that then holds its stock. */
export const PackSizeSheet = ({ medicine, batch, onMove, onClose }) => {
  const { t } = useTranslation('inventory');
  const context = useStoreContext();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { unitsPerPack: batch.unitsPerPack } });
  const unitsPerPack = useWatch({ control: form.control, name: 'unitsPerPack' });
  const { packUnit, looseUnit } = medicine;

  const savePackSize = async values => {
    onMove(await correctPackSize(context, { batchId: batch.id, ...values }));
    onClose();
    showToast(t('common:labels.saved'));
  };

  const describeResult = () => {
    const quantity = convertPackSize(batch.quantity, batch.unitsPerPack, unitsPerPack);
    return t('packSize.result', {
      quantity: formatStock(quantity, { packUnit, looseUnit, unitsPerPack }),
      looseQuantity: t(`common:units.${looseUnit}`, { count: quantity }),
    });
  };

  return (
    <FormSheet
      title={t('packSize.title')}
      form={form}
      submitLabel={t('packSize.save')}
      onSubmit={savePackSize}
      onClose={onClose}
    >
      <AppText color="secondaryText">{t('packSize.message')}</AppText>
      <PackSizeField {...{ packUnit, looseUnit }} autoFocus />
      {unitsPerPack > 0 && <Banner tone="neutral" message={describeResult()} />}
    </FormSheet>
  );
};
