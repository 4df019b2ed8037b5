import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatMoneyShort } from '../../../localization';
import { Button, Inline } from '../../../widgets';
import { UpiQrCode } from '../../invoices/UpiQrCode';
import { useCartEnvironment, useOpenCartSheet } from '../cart/cartContext';
import { useCartReview } from '../cart/useCartReview';
import { PaymentChoice } from './PaymentChoice';
import { SaveProblem } from './SaveProblem';
import { TaxSummary } from './TaxSummary';
import { useSaveBill } from './useSaveBill';

/** The tax summary, the payment and Save. */
export const CheckoutPanel = memo(() => {
  const { t } = useTranslation('billing');
  const { store } = useCartEnvironment();
  const { cart, totals, payment, problem } = useCartReview();
  const openSheet = useOpenCartSheet();
  const [save, isSaving] = useSaveBill();
  const upiTender = payment.tenders.find(tender => tender.mode === 'upi');

  return (
    <>
      {problem && !isSaving && <SaveProblem problem={problem} customerId={cart.customerId} />}
      {upiTender && !problem && <UpiQrCode amountPaise={upiTender.amountPaise} />}
      <TaxSummary totals={totals} store={store} />
      <PaymentChoice cart={cart} payment={payment} />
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
