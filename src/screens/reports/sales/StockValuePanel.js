import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getStockReport } from '../../../database/reports/stockReport';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { RouteName } from '../../../navigation/routeNames';
import {
  Banner,
  Card,
  FieldRow,
  ListRow,
  QueryView,
  SectionHeading,
  StatTile,
} from '../../../widgets';
import { formatRupees } from '../reportFormats';

/** What the stock is worth today, and how much of it has expired or soon will. */
export const StockValuePanel = ({ today }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const query = useLiveQuery(database => getStockReport(database, { today }), [today]);
  const openInventory = params =>
    navigation.navigate(RouteName.TABS, { screen: RouteName.INVENTORY, params }, { pop: true });

  return (
    <QueryView query={query}>
      {({ costPaise, mrpPaise, uncostedBatchCount, expiredMrpPaise, expiring }) => (
        <>
          <FieldRow>
            <StatTile label={t('stock.atCost')} value={formatRupees(costPaise)} />
            <StatTile label={t('stock.atMrp')} value={formatRupees(mrpPaise)} />
          </FieldRow>
          {uncostedBatchCount > 0 && (
            <Banner message={t('inventory:value.uncosted', { count: uncostedBatchCount })} />
          )}
          <SectionHeading title={t('stock.expiryTitle')} />
          <Card isFlush>
            <ListRow
              title={t('stock.expired')}
              color={expiredMrpPaise > 0 ? 'danger' : undefined}
              value={formatRupees(expiredMrpPaise)}
              hasChevron
              onPress={() => openInventory({ filter: 'expired' })}
            />
            {expiring.map(({ dayCount, mrpPaise: expiringPaise }) => (
              <ListRow
                key={dayCount}
                title={t('stock.expiring', { dayCount })}
                value={formatRupees(expiringPaise)}
                hasChevron
                onPress={() => openInventory({ filter: 'expiring', dayCount })}
              />
            ))}
          </Card>
        </>
      )}
    </QueryView>
  );
};
