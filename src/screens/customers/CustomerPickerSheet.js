import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchCustomers } from '../../database/customers';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Button, EmptyState, ListRow, PickerSheet } from '../../widgets';
import { getDuesTag } from './duesTag';
import { NewCustomerSheet } from './NewCustomerSheet';

/** Searches customers, or creates one. `onSelect` receives a `customers` row. Open while mounted. */
export const CustomerPickerSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation('billing');
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = usePagedQuery(
    (database, page) => searchCustomers(database, { query: searchText, ...page }),
    [searchText]
  );

  if (isCreating) {
    return (
      <NewCustomerSheet
        searchText={searchText.trim()}
        onCreate={onSelect}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <PickerSheet
      title={t('customer.choose')}
      onClose={onClose}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      searchPlaceholder={t('customer.search')}
      query={query}
      empty={
        <EmptyState
          icon="account-outline"
          title={t('customer.emptyTitle')}
          message={t('customer.emptyMessage')}
        />
      }
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          subtitle={item.phone}
          tag={getDuesTag(item, t)}
          onPress={() => onSelect(item)}
        />
      )}
      footer={
        <Button
          variant="outline"
          icon="account-plus-outline"
          label={t('customer.new')}
          onPress={() => setIsCreating(true)}
        />
      }
    />
  );
};
