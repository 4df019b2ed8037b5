import { useTranslation } from 'react-i18next';

import { formatDateTime, joinDetails } from '../../localization';
import { Banner } from '../../widgets';

const describePayment = (t, { mode, totalPaise, paidPaise, changePaise }) =>
  joinDetails(
    paidPaise > 0 && t(`status.received.${mode}`, { amountPaise: paidPaise }),
    changePaise > 0 && t('status.change', { amountPaise: changePaise }),
    paidPaise < totalPaise && t('status.addedToDues', { amountPaise: totalPaise - paidPaise })
  );

/** Says that `bill` is cancelled, or confirms its payment right after Save. */
export const BillStatusBanner = ({ bill, isJustSaved }) => {
  const { t } = useTranslation('invoices');
  if (bill.status === 'cancelled') {
    const message = joinDetails(
      bill.cancelledByName,
      formatDateTime(bill.cancelledAt),
      bill.cancelRefundPaise > 0 && t('status.refund', { amountPaise: bill.cancelRefundPaise })
    );
    return (
      <Banner
        isFullBleed
        tone="danger"
        icon="cancel"
        title={t('status.cancelled')}
        message={message}
      />
    );
  }
  return isJustSaved ? (
    <Banner
      isFullBleed
      tone="success"
      icon="check-circle"
      title={t('status.saved')}
      message={describePayment(t, bill)}
    />
  ) : null;
};
