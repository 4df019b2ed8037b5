import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateCartTotal } from '../../../domain/cart';
import { TENDER_MODES, settlePayment, suggestCashAmounts } from '../../../domain/tenders';
import { useCartActions, useCartSelector } from '../../../hooks/useCart';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { formatMoneyShort, formatPaymentMode } from '../../../localization';
import { selectOpenCart } from '../../../slices/cartSelectors';
import {
  Banner,
  BottomSheet,
  Button,
  FieldRow,
  FilterChips,
  FormFields,
  FormMoneyField,
  Inline,
} from '../../../widgets';
import { describeBalance } from './paymentText';

const toAmountsByMode = tenders =>
  Object.fromEntries(
    TENDER_MODES.map(mode => [
      mode,
      tenders?.find(tender => tender.mode === mode)?.amountPaise ?? null,
    ])
  );

const toTenders = amountsByMode =>
  TENDER_MODES.filter(mode => amountsByMode[mode] > 0).map(mode => ({
    mode,
    amountPaise: amountsByMode[mode],
  }));

/** Takes what the customer handed over in each mode, and shows the change or the rest due. */
export const PaymentSheet = ({ onClose }) => {
  const { t } = useTranslation('billing');
  const { setCartPayment } = useCartActions();
  const cart = useCartSelector(selectOpenCart);
  const totalPaise = calculateCartTotal(cart);
  const form = useForm({ defaultValues: toAmountsByMode(cart.receivedTenders) });
  const amounts = form.watch();
  const tenders = toTenders(amounts);
  const payment = settlePayment(totalPaise, { ...cart, receivedTenders: tenders });

  const [submit] = useFormSubmit(form, () => {
    setCartPayment({
      paymentMode: cart.paymentMode,
      receivedTenders: tenders.length > 0 ? tenders : null,
    });
    onClose();
  });

  return (
    <BottomSheet
      title={t('payment.title', { amountPaise: totalPaise })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {tenders.length > 0 && <Banner {...describeBalance(payment, t)} />}
          <Button
            label={t('common:actions.done')}
            isDisabled={payment.overpaidPaise > 0}
            onPress={submit}
          />
        </>
      }
    >
      <FormFields form={form}>
        <FormMoneyField name="cash" label={t('payment.cashReceived')} selectTextOnFocus />
        <FilterChips
          isWrapping
          value={amounts.cash}
          options={suggestCashAmounts(totalPaise).map(value => ({
            value,
            label: formatMoneyShort(value),
          }))}
          onChange={value => form.setValue('cash', value)}
        />
        <FieldRow>
          <FormMoneyField name="upi" label={formatPaymentMode('upi')} />
          <FormMoneyField name="card" label={formatPaymentMode('card')} onSubmitEditing={submit} />
        </FieldRow>
      </FormFields>
      {tenders.length > 0 && payment.duePaise > 0 && (
        <Inline isWrapping>
          {TENDER_MODES.filter(mode => !amounts[mode]).map(mode => (
            <Button
              key={mode}
              isCompact
              variant="outline"
              label={t('payment.restBy', { mode: formatPaymentMode(mode) })}
              onPress={() => form.setValue(mode, payment.duePaise)}
            />
          ))}
        </Inline>
      )}
    </BottomSheet>
  );
};
