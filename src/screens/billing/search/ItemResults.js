import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { searchMedicines } from '../../../database/medicineSearch';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useToday } from '../../../hooks/useToday';
import { colors, spacing } from '../../../theme';
import { AppText, DividerLine, QueryList } from '../../../widgets';
import { ItemRow } from './ItemRow';
import { MissingItemActions } from './MissingItemActions';

/** The medicines that match `searchText`, followed by the actions for a missing item. */
export const ItemResults = ({ searchText, onSelect, onClear }) => {
  const { t } = useTranslation('billing');
  const today = useToday();
  const query = useLiveQuery(
    database => searchMedicines(database, { query: searchText, today }),
    [searchText, today]
  );

  // A near match by spelling is not the item that was asked for.
  const hasMatch = query.data?.some(medicine => medicine.matchedBy !== 'typo');
  const footer = query.data && (
    <>
      <DividerLine />
      <MissingItemActions name={searchText} canNoteShortage={!hasMatch} onDone={onClear} />
      <DividerLine />
    </>
  );

  return (
    <QueryList
      query={query}
      keyboardDismissMode="on-drag"
      contentContainerStyle={query.data && styles.content}
      renderItem={({ item }) => <ItemRow medicine={item} onSelect={onSelect} />}
      empty={
        <AppText color="secondaryText" style={styles.noMatch}>
          {t('search.noMatch', { name: searchText })}
        </AppText>
      }
      ListFooterComponent={footer}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 0 },
  noMatch: { padding: spacing.lg, backgroundColor: colors.card },
});
