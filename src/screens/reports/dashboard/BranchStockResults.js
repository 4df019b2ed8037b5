import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBranchStock } from '../../../api/dashboardApi';
import { useApi } from '../../../hooks/useApi';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { formatQuantity } from '../../../localization';
import { Card, EmptyState, ListRow, QueryList } from '../../../widgets';

const DEBOUNCE_DELAY_MS = 250;

const MedicineStockCard = ({ medicine }) => {
  const { t } = useTranslation('reports');
  return (
    <Card isFlush title={medicine.name}>
      {medicine.stores.map(stock => (
        <ListRow
          key={stock.medicineId}
          icon="storefront-outline"
          title={stock.storeName}
          subtitle={stock.expiry && t('unsold.expiry', { expiry: stock.expiry })}
          value={formatQuantity(stock.quantity, stock)}
        />
      ))}
    </Card>
  );
};

/** The stores that have the medicines matching `searchText` in stock, asked of the server. */
export const BranchStockResults = ({ searchText }) => {
  const { t } = useTranslation('reports');
  const api = useApi();
  const [sentText, setSentText] = useState(searchText);

  useEffect(() => {
    const timer = setTimeout(() => setSentText(searchText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);
  const query = useAsyncQuery(useCallback(() => getBranchStock(api, sentText), [api, sentText]));

  return (
    <QueryList
      isCards
      query={query}
      keyExtractor={medicine => medicine.name}
      renderItem={({ item }) => <MedicineStockCard medicine={item} />}
      empty={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('dashboard.noStockTitle')}
          message={t('dashboard.noStockMessage', { searchText: sentText })}
        />
      }
    />
  );
};
