import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatDayAndMonth,
  formatMoneyShort,
  formatPaymentMode,
  formatTimeOfDay,
  joinDetails,
} from '../../localization';
import { ListRow } from '../../widgets';

const getBillTag = (bill, t) => {
  if (bill.status === 'cancelled') {
    return { label: t('bills.cancelled'), tone: 'danger', icon: 'cancel' };
  }
  return bill.duePaise > 0
    ? { label: t('customer.due', { amountPaise: bill.duePaise }), tone: 'warning' }
    : { label: formatPaymentMode(bill.mode) };
};

/** One `listBills` row. `onPress` receives the bill's id. */
export const BillRow = memo(({ bill, onPress, isSelected, showDate }) => {
  const { t } = useTranslation('billing');
  return (
    <ListRow
      title={bill.buyerName ?? t('common:labels.walkIn')}
      subtitle={joinDetails(
        bill.number,
        showDate && formatDayAndMonth(bill.createdAt),
        formatTimeOfDay(bill.createdAt)
      )}
      value={formatMoneyShort(bill.totalPaise)}
      tag={getBillTag(bill, t)}
      isMuted={bill.status === 'cancelled'}
      isSelected={isSelected}
      onPress={() => onPress(bill.id)}
    />
  );
});
