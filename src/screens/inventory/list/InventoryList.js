import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import {
  EmptyState,
  FloatingAction,
  Inline,
  NoResultsState,
  QueryList,
  Screen,
  SearchField,
} from '../../../widgets';
import { MedicineRow } from '../MedicineRow';
import { useAlertDate } from '../useAlertDate';

import { findInventory } from './findInventory';
import { InventoryFilters } from './InventoryFilters';
import { InventoryMenu } from './InventoryMenu';
import { InventoryNotice } from './InventoryNotice';

const EmptyFilter = ({ filter, dayCount }) => {
  const { t } = useTranslation('inventory');
  return (
    <EmptyState
      icon="check-circle-outline"
      tone="success"
      title={t(`list.emptyFilters.${filter}.title`)}
      message={t(`list.emptyFilters.${filter}.message`, { dayCount })}
    />
  );
};

/** The searchable, filterable list of medicines. */
export const InventoryList = ({ initialSelection, selectedId, onSelect, onAddStock }) => {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState(initialSelection);
  const { filter, dayCount } = selection;
  const alertDate = useAlertDate(dayCount);
  const query = usePagedQuery(
    (database, { limit }) =>
      findInventory(database, {
        searchText,
        filter,
        dayCount,
        today,
        limit,
        includesComposition: true,
      }),
    [dayCount, filter, searchText, today]
  );
  const name = searchText.trim();
  const hasRows = query.data?.length > 0;

  return (
    <Screen
      title={t('list.title')}

      toolbar={
        <>
          <Inline gap="xs">
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('list.search')}
              style={styles.search}
            />
            <InventoryMenu style={styles.menu} />
          </Inline>
          <InventoryFilters value={selection} onChange={setSelection} />
        </>
      }
      floatingAction={
        (hasRows || filter !== 'all') && (
          <FloatingAction label={t('addStock.title')} onPress={() => onAddStock()} />
        )
      }
    >
      <QueryList
        key={`${filter}:${dayCount}`}
        query={query}
        searchText={searchText}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={hasRows && name === '' ? <InventoryNotice filter={filter} /> : null}
        empty={
          filter === 'all' ? (
            <EmptyState
              icon="pill"
              title={t('list.empty.title')}
              message={t('list.empty.message')}
              actionLabel={t('addStock.title')}
              onAction={() => onAddStock()}
            />
          ) : (
            <EmptyFilter {...selection} />
          )
        }
        noResults={
          <NoResultsState
            searchText={name}
            actionLabel={filter === 'all' ? t('list.addName', { name }) : t('list.searchAll')}
            onAction={() =>
              filter === 'all' ? onAddStock({ name }) : setSelection({ filter: 'all' })
            }
          />
        }
        renderItem={({ item }) => (
          <MedicineRow
            medicine={item}
            alertDate={alertDate}
            filter={filter}
            isSelected={item.id === selectedId}
            onPress={onSelect}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { flex: 1 },
  menu: { marginRight: -spacing.md },
});
