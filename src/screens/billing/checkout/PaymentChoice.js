import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PAYMENT_MODES } from '../../../domain/tenders';
import { useCartActions } from '../../../hooks/useCart';
import { formatMoneyShort, formatPaymentMode } from '../../../localization';
import { Banner, SegmentedControl } from '../../../widgets';
import { useOpenCartSheet } from '../cart/cartContext';
import { describeBalance } from './paymentText';

/** The payment mode of the whole total, or the summary of the amounts that were typed. */
export const PaymentChoice = ({ cart, payment }) => {
  const { t } = useTranslation('billing');
  const { setCartPayment } = useCartActions();
  const openSheet = useOpenCartSheet();

  const selectMode = paymentMode => {
    Keyboard.dismiss();
    setCartPayment({ paymentMode });
    if (paymentMode === 'credit' && !cart.customerId) {
      openSheet('customer');
    }
  };

  if (cart.receivedTenders) {
    return (
      <Banner
        {...describeBalance(payment, t)}
        message={cart.receivedTenders
          .map(
            ({ mode, amountPaise }) => `${formatPaymentMode(mode)} ${formatMoneyShort(amountPaise)}`
          )
          .join(' + ')}
        actionLabel={t('payment.reset')}
        onAction={() => setCartPayment({ paymentMode: 'cash' })}
      />
    );
  }
  return (
    <SegmentedControl
      options={PAYMENT_MODES.map(mode => ({ value: mode, label: formatPaymentMode(mode) }))}
      value={cart.paymentMode}
      onChange={selectMode}
    />
  );
};
