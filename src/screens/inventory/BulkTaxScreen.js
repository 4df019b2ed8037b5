import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countTaxIssues,
  listMedicineIdsForTax,
  listMedicinesForTax,
} from '../../database/medicineTax';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import {
  Button,
  EmptyState,
  FilterChips,
  OwnerOnlyState,
  QueryList,
  Screen,
  SearchField,
} from '../../widgets';

import { GST_OPTIONS } from './stockLabels';
import { TaxChangeSheet } from './tax/TaxChangeSheet';
import { TaxRow } from './tax/TaxRow';

const toggleId = (ids, id) => {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) {
    nextIds.add(id);
  }
  return nextIds;
};

const BulkTaxEditor = ({ initialFilter }) => {
  const { t } = useTranslation('inventory');
  const context = useStoreContext();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: counts } = useLiveQuery(database => countTaxIssues(database), []);
  const query = usePagedQuery(
    (database, page) => listMedicinesForTax(database, { filter, query: searchText, ...page }),
    [filter, searchText]
  );
  const count = selectedIds.size;
  const hasRows = query.data?.length > 0;

  const toggleMedicine = useCallback(id => setSelectedIds(ids => toggleId(ids, id)), []);
  const clearSelection = () => setSelectedIds(new Set());
  const [selectAll] = useAsyncAction(async () =>
    setSelectedIds(
      new Set(await listMedicineIdsForTax(context.database, { filter, query: searchText }))
    )
  );

  return (
    <Screen
      title={t('tax.title')}
      hasSyncStatus={false}
      actions={
        count > 0 ? (
          <Button
            isCompact
            variant="text"
            label={t('common:actions.clear')}
            onPress={clearSelection}
          />
        ) : (
          hasRows && (
            <Button isCompact variant="text" label={t('tax.selectAll')} onPress={selectAll} />
          )
        )
      }
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('tax.search')}
          />
          <FilterChips
            value={filter}
            onChange={nextFilter => {
              setFilter(nextFilter);
              clearSelection();
            }}
            options={[
              { value: 'all', label: t('common:labels.all') },
              { value: 'missing', label: t('tax.noRate'), count: counts?.missingCount },
              { value: 'superseded', label: t('tax.oldRate'), count: counts?.supersededCount },
              ...GST_OPTIONS,
            ]}
          />
        </>
      }
      footer={
        (hasRows || count > 0) && (
          <Button
            label={count > 0 ? t('tax.change', { count }) : t('tax.changeNone')}
            disabledReason={count === 0 ? t('tax.selectFirst') : undefined}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <QueryList
        query={query}
        extraData={selectedIds}
        searchText={searchText}
        isFiltered={typeof filter === 'number'}
        empty={
          filter === 'all' ? (
            <EmptyState
              icon="pill"
              title={t('list.empty.title')}
              message={t('list.empty.message')}
            />
          ) : (
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t('tax.empty.title')}
              message={t(`tax.empty.${filter}`)}
            />
          )
        }
        renderItem={({ item }) => (
          <TaxRow medicine={item} isChecked={selectedIds.has(item.id)} onToggle={toggleMedicine} />
        )}
      />
      {isSheetOpen && (
        <TaxChangeSheet
          medicineIds={Array.from(selectedIds)}
          onClose={() => setIsSheetOpen(false)}
          onSaved={() => {
            setIsSheetOpen(false);
            clearSelection();
          }}
        />
      )}
    </Screen>
  );
};

/** Lets the owner set the GST rate and the schedule of many medicines at once. */
export const BulkTaxScreen = ({ route }) => {
  const { t } = useTranslation('inventory');
  return useIsOwner() ? (
    <BulkTaxEditor initialFilter={route.params?.filter ?? 'all'} />
  ) : (
    <Screen title={t('tax.title')}>
      <OwnerOnlyState />
    </Screen>
  );
};
