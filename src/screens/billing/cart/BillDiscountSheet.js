import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyBillDiscount, calculateCartTotal } from '../../../domain/cart';
import { getDiscountLimit, getMaxBillDiscount } from '../../../domain/cartReview';
import { useCartActions, useCartSelector } from '../../../hooks/useCart';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { formatMoneyShort } from '../../../localization';
import { selectOpenCart } from '../../../slices/cartSelectors';
import {
  AppText,
  BottomSheet,
  Button,
  FieldRow,
  FormFields,
  FormMoneyField,
  FormPercentField,
} from '../../../widgets';
import { DiscountChips } from './DiscountChips';
import { useCartEnvironment } from './cartContext';

const toDiscount = ({ percent, amount }) => ({
  discountBasisPoints: percent || 0,
  billDiscountPaise: amount || 0,
});

/** Sets a percentage for every line, an amount off the bill, or both. */
export const BillDiscountSheet = ({ onClose }) => {
  const { t } = useTranslation('billing');
  const { setBillDiscount } = useCartActions();
  const { store, user } = useCartEnvironment();
  const cart = useCartSelector(selectOpenCart);
  const limitBasisPoints = getDiscountLimit(store, user);
  const form = useForm({
    defaultValues: {
      percent: cart.discountBasisPoints || null,
      amount: cart.billDiscountPaise || null,
    },
  });
  const [submit] = useFormSubmit(form, values => {
    setBillDiscount(toDiscount(values));
    onClose();
  });
  const discountedCart = applyBillDiscount(cart, toDiscount(form.watch()));

  return (
    <BottomSheet
      title={t('discount.bill')}
      onClose={onClose}
      footer={
        <Button
          label={t('discount.apply')}
          amount={formatMoneyShort(calculateCartTotal(discountedCart))}
          onPress={submit}
        />
      }
    >
      <DiscountChips
        value={discountedCart.discountBasisPoints}
        limitBasisPoints={limitBasisPoints}
        onChange={percent => form.setValue('percent', percent || null)}
      />
      <FormFields form={form}>
        <FieldRow>
          <FormPercentField
            name="percent"
            label={t('discount.percent')}
            maximum={limitBasisPoints}
          />
          <FormMoneyField
            name="amount"
            label={t('discount.amount')}
            maximum={getMaxBillDiscount(discountedCart.lines, limitBasisPoints)}
            onSubmitEditing={submit}
          />
        </FieldRow>
      </FormFields>
      <AppText variant="small" color="secondaryText">
        {t('discount.hint')}
      </AppText>
    </BottomSheet>
  );
};
