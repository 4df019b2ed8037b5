import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreContext } from '../../hooks/useStoreContext';
import { Banner, FilterChips, QueryView, Screen, SearchField } from '../../widgets';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

import { BranchStockResults } from './dashboard/BranchStockResults';
import { formatAge } from './dashboard/formatAge';
import { StoreOverview } from './dashboard/StoreOverview';
import { useDashboard } from './dashboard/useDashboard';

const DAYS = ['today', 'yesterday'];
const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 100;

const DayFigures = ({ day }) => {
  const { t } = useTranslation('reports');
  const { clock } = useStoreContext();
  const { dashboard, error, reload } = useDashboard(day);
  const query = { data: dashboard, error: dashboard ? null : error, isLoading: true, reload };
  return (
    <QueryView query={query}>
      {({ generatedAt }) => (
        <>
          {error && (
            <Banner
              isFullBleed
              icon="cloud-off-outline"
              title={t('dashboard.staleTitle', { age: formatAge(clock.now() - generatedAt) })}
              message={t('dashboard.staleMessage')}
              actionLabel={t('common:actions.retry')}
              onAction={reload}
            />
          )}
          <StoreOverview dashboard={dashboard} />
        </>
      )}
    </QueryView>
  );
};

const Dashboard = () => {
  const { t } = useTranslation('reports');
  const [day, setDay] = useState('today');
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim().length >= MIN_SEARCH_LENGTH;

  return (
    <Screen
      title={t('dashboard.title')}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('dashboard.search')}
            maxLength={MAX_SEARCH_LENGTH}
          />
          {!isSearching && (
            <FilterChips
              options={DAYS.map(value => ({ value, label: t(`common:labels.${value}`) }))}
              value={day}
              onChange={setDay}
            />
          )}
        </>
      }
    >
      {isSearching ? (
        <BranchStockResults searchText={searchText.trim()} />
      ) : (
        <DayFigures day={day} />
      )}
    </Screen>
  );
};

/** Every store of the owner at a glance, and a search of their stock. */
export const DashboardScreen = () => {
  const { t } = useTranslation('reports');
  return (
    <OwnerOnlyScreen title={t('dashboard.title')}>
      <Dashboard />
    </OwnerOnlyScreen>
  );
};
