import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_QUANTITY } from '../../../domain/quantity';
import { formatQuantity } from '../../../localization';
import { FieldRow, FormIntegerField } from '../../../widgets';

/** Returns the base units that the `packCount` and `looseCount` fields add up to. */
export const sumQuantityFields = ({ packCount, looseCount }, unitsPerPack) =>
  (packCount ?? 0) * unitsPerPack + (unitsPerPack > 1 ? (looseCount ?? 0) : 0);

/** `packCount`, and `looseCount` if a pack can be opened. The limits are in base units. */
export const QuantityFields = ({ units, minimum = 1, maximum = MAX_QUANTITY, autoFocus }) => {
  const { t } = useTranslation('inventory');
  const { trigger } = useFormContext();
  const { isSubmitted } = useFormState();

  const validateTotal = (_, values) => {
    const quantity = sumQuantityFields(values, units.unitsPerPack);
    const isBlank = values.packCount === null && values.looseCount === null;
    if (isBlank || quantity < minimum) {
      return t('validation.quantity');
    }
    return quantity > maximum
      ? t('common:validation.maximum', { limit: formatQuantity(maximum, units) })
      : undefined;
  };

  return (
    <FieldRow>
      <FormIntegerField
        name="packCount"
        label={t('fields.quantity')}
        suffix={t(`fields.packCount.${units.packUnit}`).toLowerCase()}
        autoFocus={autoFocus}
        validate={validateTotal}
      />
      {units.unitsPerPack > 1 && (
        <FormIntegerField
          name="looseCount"
          label={t(`fields.looseCount.${units.looseUnit}`)}
          onChange={() => isSubmitted && trigger('packCount')}
        />
      )}
    </FieldRow>
  );
};
