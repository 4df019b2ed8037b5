import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RouteName } from '../../navigation/routeNames';
import { Card, IconTile, ListRow, SectionHeading } from '../../widgets';
import { BillRow } from '../shared/BillRow';

/** The latest `bills`, with a link to all of them. */
export const RecentBills = ({ bills, today }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openInvoice = billId => navigation.navigate(RouteName.INVOICE, { billId });
  return (
    <>
      <SectionHeading
        title={t('recentBills.title')}
        actionLabel={bills.length > 0 && t('common:actions.seeAll')}
        onAction={() => navigation.navigate(RouteName.BILLS, { date: null })}
      />
      <Card isFlush>
        {bills.map(bill => (
          <BillRow
            key={bill.id}
            bill={bill}
            showDate={bill.businessDate !== today}
            onPress={openInvoice}
          />
        ))}
        {bills.length === 0 && (
          <ListRow
            leading={<IconTile icon="receipt-text-outline" tone="neutral" />}
            title={t('recentBills.emptyTitle')}
            subtitle={t('recentBills.emptyMessage')}
          />
        )}
      </Card>
    </>
  );
};
