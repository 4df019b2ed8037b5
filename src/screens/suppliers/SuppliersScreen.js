import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listSuppliers, summarizeSuppliers } from '../../database/suppliers';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatMoneyShort, joinDetails } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { spacing } from '../../theme';
import {
  Card,
  EmptyState,
  FilterChips,
  FloatingAction,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  Stack,
  SummaryPanel,
  TwoPane,
} from '../../widgets';
import { HistoryBanner } from '../shared/HistoryBanner';

import { getBalanceLabel } from './balanceText';
import { SupplierPane } from './SupplierPane';

/** The directory of suppliers, with what the store owes each. */
export const SuppliersScreen = ({ navigation }) => {
  const { t } = useTranslation('suppliers');
  const isTablet = useIsTablet();
  const isOwner = useIsOwner();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('active');
  const [selectedId, setSelectedId] = useState(null);

  const { data: summary } = useLiveQuery(database => summarizeSuppliers(database), []);
  const hasArchived = summary?.archivedCount > 0;
  const isArchived = hasArchived && filter === 'archived';
  const suppliers = usePagedQuery(
    (database, page) => listSuppliers(database, { query: searchText, isArchived, ...page }),
    [searchText, isArchived]
  );
  const isEmpty = suppliers.data?.length === 0 && searchText === '';

  const openForm = () => navigation.navigate(RouteName.SUPPLIER_FORM);
  const openSupplier = supplierId =>
    isTablet ? setSelectedId(supplierId) : navigation.navigate(RouteName.SUPPLIER, { supplierId });

  const renderSupplier = ({ item: { id, name, area, phone, balancePaise } }) => (
    <ListRow
      title={name}
      subtitle={joinDetails(area, phone)}
      value={balancePaise !== 0 && formatMoneyShort(Math.abs(balancePaise))}
      valueCaption={getBalanceLabel(balancePaise, t)}
      isSelected={isTablet && id === selectedId}
      onPress={() => openSupplier(id)}
    />
  );

  const toolbar = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      {hasArchived && (
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'active', label: t('active') },
            { value: 'archived', label: t('common:labels.archived') },
          ]}
        />
      )}
    </>
  );
  const overview = isOwner && summary && !isEmpty && searchText === '' && (
    <Stack style={styles.overview}>
      <SummaryPanel label={t('totalPayable')} value={formatMoneyShort(summary.payablePaise)} />
      <Card isFlush>
        <ListRow
          hasChevron
          icon="package-variant"
          title={t('returns.title')}
          subtitle={t('returns.summary')}
          onPress={() => navigation.navigate(RouteName.EXPIRY_RETURNS)}
        />
      </Card>
    </Stack>
  );

  return (
    <TwoPane
      placeholder={{ icon: 'truck-outline', title: t('select') }}
      detail={selectedId && <SupplierPane key={selectedId} supplierId={selectedId} />}
      list={
        <Screen
          title={t('title')}
          toolbar={toolbar}
          floatingAction={!isEmpty && <FloatingAction label={t('add')} onPress={openForm} />}
        >
          <HistoryBanner />
          <QueryList
            query={suppliers}
            searchText={searchText}
            ListHeaderComponent={overview || null}
            renderItem={renderSupplier}
            empty={
              <EmptyState
                icon="truck-outline"
                title={t('empty.title')}
                message={t('empty.message')}
                actionLabel={t('add')}
                onAction={openForm}
              />
            }
          />
        </Screen>
      }
    />
  );
};

const styles = StyleSheet.create({
  overview: { margin: spacing.lg },
});
