import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { formatMoneyShort } from '../../../localization';
import { Button, Inline } from '../../../widgets';
import { UpiQrCode } from '../../shared/UpiQrCode';
import { useCartEnvironment, useOpenCartSheet } from '../cart/cartContext';
import { useCartReview } from '../cart/useCartReview';
import { PaymentChoice } from './PaymentChoice';
import { SaveProblem, isItemProblem } from './SaveProblem';
import { TaxSummary } from './TaxSummary';
import { useSaveBill } from './useSaveBill';

/** The tax summary, the payment and Save. It shrinks above the keyboard to leave lines in view. */
export const CheckoutPanel = memo(() => {
  const { t } = useTranslation('billing');
  const { store } = useCartEnvironment();
  const openSheet = useOpenCartSheet();
  const [save, isSaving] = useSaveBill();
  const { cart, totals, payment, problem: currentProblem } = useCartReview();
  // The commit takes the stock just before the cart is cleared, which is not a problem.
  const problem = isSaving ? null : currentProblem;
  const isKeyboardVisible = useIsKeyboardVisible();
  // An item's problem replaces the payment rows, so that its line's fix has room to show.
  const hasPaymentRows = !problem || !isItemProblem(problem);
  const upiTender = payment.tenders.find(tender => tender.mode === 'upi');

  return (
    <>
      {problem && <SaveProblem problem={problem} customerId={cart.customerId} />}
      {upiTender && !problem && !isKeyboardVisible && (
        <UpiQrCode amountPaise={upiTender.amountPaise} />
      )}
      {hasPaymentRows && !isKeyboardVisible && <TaxSummary totals={totals} store={store} />}
      {hasPaymentRows && <PaymentChoice cart={cart} payment={payment} />}
      <Inline align="stretch">
        <Button
          isCompact
          variant="outline"
          label={t('payment.open')}
          onPress={() => openSheet('payment')}
        />
        <Button
          label={t('checkout.save')}
          amount={formatMoneyShort(totals.totalPaise)}
          isBusy={isSaving}
          isDisabled={Boolean(problem)}
          style={styles.save}
          onPress={save}
        />
      </Inline>
    </>
  );
});

const styles = StyleSheet.create({
  save: { flex: 1 },
});
