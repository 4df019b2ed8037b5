import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { sumField } from '../../../domain/money';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { formatCount, formatRelativeDate, joinDetails } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { selectStores, storeAdded, storeSelected } from '../../../slices/session';
import { Button, SummaryPanel } from '../../../widgets';
import { ColumnsBody } from '../ColumnsBody';
import { formatRupees } from '../reportFormats';

import { StoreCard } from './StoreCard';
import { StoreComparison } from './StoreComparison';

const TOTAL_FIELDS = ['billCount', 'lowStockCount', 'expiringCount'];

/** The totals of `dashboard`, and a card per store that opens it. */
export const StoreOverview = ({ dashboard: { businessDate, generatedAt, stores } }) => {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { storeId, clock } = useStoreContext();
  const knownStores = useSelector(selectStores);
  const today = useToday();

  const openStore = ({ id, name }) => {
    if (id === storeId) {
      navigation.navigate(RouteName.TABS, { screen: RouteName.HOME }, { pop: true });
    } else if (knownStores.some(store => store.id === id)) {
      dispatch(storeSelected(id));
    } else {
      dispatch(storeAdded({ id, name, role: 'owner' }));
    }
  };

  const totals = (
    <>
      <SummaryPanel
        label={joinDetails(
          formatRelativeDate(businessDate, today),
          t('dashboard.total', { count: stores.length })
        )}
        value={formatRupees(sumField(stores, 'salesPaise'))}
        figures={TOTAL_FIELDS.map(field => ({
          label: t(`dashboard.totals.${field}`),
          value: formatCount(sumField(stores, field)),
        }))}
      />
      <StoreComparison stores={stores} />
    </>
  );
  const cards = (
    <>
      {stores.map(store => (
        <StoreCard
          key={store.id}
          store={store}
          generatedAt={generatedAt}
          now={clock.now()}
          isOpen={store.id === storeId}
          onPress={() => openStore(store)}
        />
      ))}
      <Button
        variant="outline"
        icon="plus"
        label={t('accounts:stores.add')}
        onPress={() => navigation.navigate(RouteName.CREATE_STORE)}
      />
    </>
  );
  return <ColumnsBody primary={totals} secondary={cards} />;
};
