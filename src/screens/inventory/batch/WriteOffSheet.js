import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { writeOffStock } from '../../../database/stockAdjustments';
import { splitQuantity } from '../../../domain/quantity';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { formatQuantity, joinDetails } from '../../../localization';
import { AppText, FormChoiceField, FormTextField, useToast } from '../../../widgets';
import { QuantityFields, sumQuantityFields } from '../fields/QuantityFields';
import { getBatchUnits } from '../stockLabels';

import { FormSheet } from '../../shared/FormSheet';

const CAUSES = ['expired', 'damaged', 'lost', 'other'];
const MAX_NOTE_LENGTH = 150;

/** An expired batch is usually written off whole. */
const createDefaultValues = ({ isExpired, quantity, unitsPerPack }) =>
  isExpired
    ? { ...splitQuantity(quantity, unitsPerPack), cause: 'expired', note: null }
    : { packCount: null, looseCount: null, cause: null, note: null };

/** Takes stock of `batch` out without a sale. */
export const WriteOffSheet = ({ medicine, batch, onClose }) => {
  const { t } = useTranslation('inventory');
  const context = useStoreContext();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: createDefaultValues(batch) });
  const units = getBatchUnits(medicine, batch);

  const saveWriteOff = async ({ cause, note, ...counts }) => {
    const quantity = sumQuantityFields(counts, batch.unitsPerPack);
    const reason = joinDetails(cause !== 'other' && t(`writeOff.causes.${cause}`), note);
    await writeOffStock(context, { batchId: batch.id, quantity, reason });
    onClose();
    showToast(t('writeOff.saved', { quantity: formatQuantity(quantity, units) }));
  };

  return (
    <FormSheet
      title={t('writeOff.title')}
      form={form}
      submitLabel={t('writeOff.save')}
      submitVariant="danger"
      onSubmit={saveWriteOff}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {t('writeOff.message', {
          name: medicine.name,
          quantity: formatQuantity(batch.quantity, units),
        })}
      </AppText>
      <QuantityFields units={units} maximum={batch.quantity} autoFocus={!batch.isExpired} />
      <FormChoiceField
        name="cause"
        label={t('fields.reason')}
        isRequired
        options={CAUSES.map(value => ({ value, label: t(`writeOff.causes.${value}`) }))}
      />
      <FormTextField
        name="note"
        label={t('common:labels.note')}
        autoCapitalize="sentences"
        maxLength={MAX_NOTE_LENGTH}
        validate={(note, { cause }) =>
          cause === 'other' && !note ? t('validation.reason') : undefined
        }
      />
    </FormSheet>
  );
};
