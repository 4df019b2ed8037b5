import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDiscountLimit } from '../../../domain/cartReview';
import { useCartActions } from '../../../hooks/useCart';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { BottomSheet, Button, FormFields, FormPercentField } from '../../../widgets';
import { DiscountChips } from './DiscountChips';
import { useCartEnvironment } from './cartContext';

/** Sets the discount of `line`. A chip applies its percentage in one tap. */
export const LineDiscountSheet = ({ line, onClose }) => {
  const { t } = useTranslation('billing');
  const { updateCartLine } = useCartActions();
  const { store, user } = useCartEnvironment();
  const limitBasisPoints = getDiscountLimit(store, user);
  const form = useForm({ defaultValues: { discount: line.discountBasisPoints || null } });

  const applyDiscount = discountBasisPoints => {
    updateCartLine({ lineId: line.id, changes: { discountBasisPoints } });
    onClose();
  };
  const [submit] = useFormSubmit(form, ({ discount }) => applyDiscount(discount ?? 0));

  return (
    <BottomSheet
      title={line.name}
      onClose={onClose}
      footer={<Button label={t('discount.apply')} onPress={submit} />}
    >
      <DiscountChips
        value={form.watch('discount') ?? 0}
        limitBasisPoints={limitBasisPoints}
        onChange={applyDiscount}
      />
      <FormFields form={form}>
        <FormPercentField
          name="discount"
          label={t('discount.percent')}
          maximum={limitBasisPoints}
          selectTextOnFocus
          onSubmitEditing={submit}
        />
      </FormFields>
    </BottomSheet>
  );
};
