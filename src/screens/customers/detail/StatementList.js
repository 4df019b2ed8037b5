import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listStatementEntries } from '../../../database/statements';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { formatCalendarDate, formatMoneyShort, joinDetails } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { EmptyState, ListRow, QueryList } from '../../../widgets';
import { PaymentDetailSheet } from './PaymentDetailSheet';
import { describeEntry, describePartPayment } from './statementText';

const StatementRow = ({ entry, onPress }) => {
  const { t } = useTranslation('customers');
  const { kind, date, amountPaise, balancePaise } = entry;
  if (kind === 'opening') {
    return <ListRow isMuted title={describeEntry(entry)} value={formatMoneyShort(balancePaise)} />;
  }
  return (
    <ListRow
      title={describeEntry(entry)}
      subtitle={joinDetails(formatCalendarDate(date), describePartPayment(entry))}
      value={`${amountPaise > 0 ? '+' : ''}${formatMoneyShort(amountPaise)}`}
      valueColor={amountPaise < 0 ? 'success' : undefined}
      valueCaption={
        balancePaise < 0
          ? t('statement.advance', { amountPaise: -balancePaise })
          : t('statement.balance', { amountPaise: balancePaise })
      }
      onPress={() => onPress(entry)}
    />
  );
};

/** Everything that changed a customer's dues, newest first, with the balance after each. */
export const StatementList = ({ customer, header }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [paymentId, setPaymentId] = useState(null);
  const query = usePagedQuery(
    (database, { limit }) => listStatementEntries(database, { customerId: customer.id, limit }),
    [customer.id]
  );

  const openSource = ({ kind, sourceId }) => {
    if (kind === 'payment' || kind === 'reversal') {
      setPaymentId(sourceId);
    } else if (kind === 'return') {
      navigation.navigate(RouteName.CREDIT_NOTE, { saleReturnId: sourceId });
    } else {
      navigation.navigate(RouteName.INVOICE, { billId: sourceId });
    }
  };

  return (
    <>
      <QueryList
        query={query}
        ListHeaderComponent={header}
        renderItem={({ item }) => <StatementRow entry={item} onPress={openSource} />}
        empty={
          <EmptyState
            icon="book-open-outline"
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
      {paymentId && (
        <PaymentDetailSheet
          paymentId={paymentId}
          customerName={customer.name}
          onClose={() => setPaymentId(null)}
        />
      )}
    </>
  );
};
