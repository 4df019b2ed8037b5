import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listBoughtItems } from '../../../database/customerHistory';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { formatQuantity } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { EmptyState, ListRow, QueryList } from '../../../widgets';

/** The medicines that a customer has bought. Each opens the bill of its latest purchase. */
export const BoughtItemList = ({ customer, header }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const query = usePagedQuery(
    (database, page) => listBoughtItems(database, { customerId: customer.id, ...page }),
    [customer.id]
  );

  return (
    <QueryList
      query={query}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          subtitle={t('items.lastBought', { date: item.lastBoughtAt })}
          value={formatQuantity(item.quantity, item)}
          valueCaption={t('common:counts.bill', { count: item.billCount })}
          onPress={() => navigation.navigate(RouteName.INVOICE, { billId: item.lastBillId })}
        />
      )}
      empty={
        <EmptyState icon="pill" title={t('items.emptyTitle')} message={t('items.emptyMessage')} />
      }
    />
  );
};
