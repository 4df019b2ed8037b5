import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listCustomerBills } from '../../../database/customerHistory';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { formatCalendarDate, formatMoneyShort, formatPaymentMode } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { AppText, EmptyState, IconAction, ListRow, QueryList } from '../../../widgets';

const getPaymentTag = ({ status, mode, paidPaise, totalPaise }, t) => {
  if (status === 'cancelled') {
    return { label: t('billing:bills.cancelled'), tone: 'danger' };
  }
  return paidPaise > 0 && paidPaise < totalPaise
    ? { label: t('bills.partPaid', { amountPaise: paidPaise }) }
    : { label: formatPaymentMode(mode) };
};

/** A customer's bills, newest first. Each opens its invoice, or repeats as a new bill. */
export const CustomerBillList = ({ customer, header }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const query = usePagedQuery(
    (database, page) => listCustomerBills(database, { customerId: customer.id, ...page }),
    [customer.id]
  );

  const renderBill = ({ item: bill }) => (
    <ListRow
      title={formatCalendarDate(bill.createdAt)}
      subtitle={bill.number}
      value={formatMoneyShort(bill.totalPaise)}
      tag={getPaymentTag(bill, t)}
      isMuted={bill.status === 'cancelled'}
      onPress={() => navigation.navigate(RouteName.INVOICE, { billId: bill.id })}
      trailing={
        <IconAction
          variant="tinted"
          icon="repeat"
          label={t('bills.repeat', { number: bill.number })}
          onPress={() => navigation.navigate(RouteName.NEW_BILL, { repeatBillId: bill.id })}
        />
      }
    >
      <AppText variant="small" numberOfLines={2}>
        {bill.itemNames}
      </AppText>
    </ListRow>
  );

  return (
    <QueryList
      query={query}
      ListHeaderComponent={header}
      renderItem={renderBill}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('bills.emptyTitle')}
          message={t('bills.emptyMessage')}
        />
      }
    />
  );
};
