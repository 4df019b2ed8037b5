import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countBatch } from '../../../database/stockAdjustments';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { formatQuantity } from '../../../localization';
import { AppText, Banner, FormTextField, useToast } from '../../../widgets';
import { QuantityFields, sumQuantityFields } from '../fields/QuantityFields';
import { formatStock, getBatchUnits } from '../stockLabels';

import { FormSheet } from '../../shared/FormSheet';

const CountDifference = ({ batch, units }) => {
  const { t } = useTranslation('inventory');
  const [packCount, looseCount] = useWatch({ name: ['packCount', 'looseCount'] });
  const difference =
    sumQuantityFields({ packCount, looseCount }, units.unitsPerPack) - batch.quantity;
  if ((packCount === null && looseCount === null) || Number.isNaN(difference)) {
    return null;
  }
  if (difference === 0) {
    return <Banner tone="success" message={t('count.same')} />;
  }
  const quantity = formatQuantity(Math.abs(difference), units);
  return <Banner message={t(difference > 0 ? 'count.more' : 'count.less', { quantity })} />;
};

/** Sets `batch` to what is on the shelf. */
export const CountSheet = ({ medicine, batch, onClose }) => {
  const { t } = useTranslation('inventory');
  const context = useStoreContext();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { packCount: null, looseCount: null, reason: null } });
  const units = getBatchUnits(medicine, batch);

  const saveCount = async values => {
    const countedQuantity = sumQuantityFields(values, batch.unitsPerPack);
    await countBatch(context, { batchId: batch.id, countedQuantity, reason: values.reason });
    onClose();
    showToast(t('count.saved', { quantity: formatStock(countedQuantity, units) }));
  };

  return (
    <FormSheet
      title={t('count.title')}
      form={form}
      submitLabel={t('count.save')}
      onSubmit={saveCount}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {t('count.message', { quantity: formatStock(batch.quantity, units) })}
      </AppText>
      <QuantityFields units={units} minimum={0} autoFocus />
      <CountDifference batch={batch} units={units} />
      <FormTextField
        name="reason"
        label={t('fields.reason')}
        autoCapitalize="sentences"
        placeholder={t('count.reasonPlaceholder')}
      />
    </FormSheet>
  );
};
