import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listExcessRefunds, listShortfalls } from '../../database/syncConflicts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { formatDateTime, formatMoneyShort, formatQuantity } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { AppText, Card, ListRow, SectionHeading } from '../../widgets';

const ConflictSection = ({ title, message, children }) => (
  <>
    <SectionHeading title={title} />
    <AppText variant="small" color="secondaryText">
      {message}
    </AppText>
    <Card isFlush>{children}</Card>
  </>
);

/** The owner's lists of stock that was sold twice and cash that was refunded twice. */
export const ConflictLists = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { data: shortfalls = [] } = useLiveQuery(database => listShortfalls(database), []);
  const { data: bills = [] } = useLiveQuery(database => listExcessRefunds(database), []);

  return (
    <>
      {shortfalls.length > 0 && (
        <ConflictSection title={t('shortfalls.title')} message={t('shortfalls.message')}>
          {shortfalls.map(({ batchId, name, batchNo, shortQuantity, ...units }) => (
            <ListRow
              key={batchId}
              title={name}
              subtitle={t('shortfalls.batch', { batchNo })}
              tag={{
                label: t('shortfalls.short', { quantity: formatQuantity(shortQuantity, units) }),
                tone: 'warning',
              }}
              hasChevron
              onPress={() => navigation.navigate(RouteName.BATCH, { batchId })}
            />
          ))}
        </ConflictSection>
      )}
      {bills.length > 0 && (
        <ConflictSection title={t('excessRefunds.title')} message={t('excessRefunds.message')}>
          {bills.map(bill => (
            <ListRow
              key={bill.id}
              title={bill.number}
              subtitle={formatDateTime(bill.createdAt)}
              value={formatMoneyShort(bill.excessRefundPaise)}
              hasChevron
              onPress={() => navigation.navigate(RouteName.INVOICE, { billId: bill.id })}
            />
          ))}
        </ConflictSection>
      )}
    </>
  );
};
