import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateLineGross } from '../../../domain/billTotals';
import { MAX_QUANTITY, splitQuantity } from '../../../domain/quantity';
import { useCartActions } from '../../../hooks/useCart';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { formatMoney, formatQuantity } from '../../../localization';
import {
  BottomSheet,
  Button,
  FieldRow,
  FilterChips,
  FormFields,
  FormIntegerField,
} from '../../../widgets';

const COMMON_LOOSE_COUNTS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Sets a line's quantity as whole packs and loose units. A chip sets a loose count in one tap. */
export const QuantitySheet = ({ line, onClose }) => {
  const { t } = useTranslation('billing');
  const { updateCartLine } = useCartActions();
  const { unitsPerPack } = line;
  const form = useForm({ defaultValues: splitQuantity(line.quantity, unitsPerPack) });

  const joinQuantity = ({ packCount, looseCount }) =>
    (packCount || 0) * unitsPerPack + (looseCount || 0);
  const applyQuantity = quantity => {
    updateCartLine({ lineId: line.id, changes: { quantity } });
    onClose();
  };
  const [submit] = useFormSubmit(form, values => applyQuantity(joinQuantity(values)));
  const quantity = joinQuantity(form.watch());

  return (
    <BottomSheet
      title={line.name}
      onClose={onClose}
      footer={
        <Button
          label={t('quantity.apply', { quantity: formatQuantity(quantity, line) })}
          amount={formatMoney(calculateLineGross({ ...line, quantity }))}
          disabledReason={quantity > 0 ? undefined : t('lineProblems.invalidQuantity')}
          onPress={submit}
        />
      }
    >
      <FilterChips
        isWrapping
        value={quantity}
        options={COMMON_LOOSE_COUNTS.filter(count => count < unitsPerPack).map(count => ({
          value: count,
          label: formatQuantity(count, line),
        }))}
        onChange={applyQuantity}
      />
      <FormFields form={form}>
        <FieldRow>
          <FormIntegerField
            name="packCount"
            label={t('quantity.packs', { unitsPerPack })}
            maximum={Math.floor(MAX_QUANTITY / unitsPerPack)}
            selectTextOnFocus
          />
          <FormIntegerField
            name="looseCount"
            label={t('quantity.loose')}
            selectTextOnFocus
            onSubmitEditing={submit}
          />
        </FieldRow>
      </FormFields>
    </BottomSheet>
  );
};
