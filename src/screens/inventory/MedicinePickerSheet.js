import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { EmptyState, ListRow, PickerSheet } from '../../widgets';

import { findInventory } from './list/findInventory';
import { MedicineRow } from './MedicineRow';
import { useAlertDate } from './useAlertDate';

const OpenPickerSheet = ({ title, initialQuery, onSelect, onCreate, onClose }) => {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const alertDate = useAlertDate();
  const [searchText, setSearchText] = useState(initialQuery ?? '');
  const query = usePagedQuery(
    (database, { limit }) => findInventory(database, { searchText, today, limit }),
    [searchText, today]
  );
  const name = searchText.trim();

  return (
    <PickerSheet
      title={title ?? t('picker.title')}
      onClose={onClose}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      searchPlaceholder={t('list.search')}
      query={query}
      header={
        onCreate && name !== '' ? (
          <ListRow isAction title={t('picker.create', { name })} onPress={() => onCreate(name)} />
        ) : null
      }
      empty={
        <EmptyState
          icon="pill"
          title={t('list.empty.title')}
          message={t(onCreate ? 'picker.emptyWithCreate' : 'list.empty.message')}
        />
      }
      renderItem={({ item }) => (
        <MedicineRow medicine={item} alertDate={alertDate} onPress={onSelect} />
      )}
    />
  );
};

/** Picks a medicine by search. With `onCreate(name)` it also offers the typed name as a new one. */
export const MedicinePickerSheet = ({ isVisible = true, ...props }) =>
  isVisible ? <OpenPickerSheet {...props} /> : null;
