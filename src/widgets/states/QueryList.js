import { useContext } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { DividerLine } from '../layout/DividerLine';
import { ScreenContext } from '../layout/layoutContexts';
import { LoadingState } from './LoadingState';
import { ErrorState, NoResultsState } from './MessageStates';

const getPlaceholder = ({ query, empty, noResults, searchText, isFiltered }) => {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.reload} />;
  }
  if (query.isLoading) {
    return <LoadingState />;
  }
  const trimmedText = searchText?.trim();
  return trimmedText || isFiltered
    ? (noResults ?? <NoResultsState searchText={trimmedText} />)
    : empty;
};

/** A virtualised list of `query.data` that pages and shows the query's other states. */
export const QueryList = ({
  query,
  empty,
  noResults,
  searchText,
  isFiltered,
  isCards,
  contentContainerStyle,
  ...props
}) => {
  const screen = useContext(ScreenContext);
  const items = query.error ? [] : (query.data ?? []);
  const hasItems = items.length > 0;
  const paddingBottom = Math.max(screen?.bottomClearance ?? 0, spacing.lg);
  return (
    <FlatList
      data={items}
      initialNumToRender={12}
      // On Android a clipped row loses its input's focus and closes its sheet.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={isCards ? null : RowSeparator}
      ListEmptyComponent={
        hasItems ? null : getPlaceholder({ query, empty, noResults, searchText, isFiltered })
      }
      ListFooterComponent={hasItems && !isCards ? RowSeparator : null}
      onEndReached={() => hasItems && query.loadMore?.()}
      contentContainerStyle={[
        styles.content,
        isCards && styles.cards,
        hasItems && { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
};

const RowSeparator = () => <DividerLine />;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cards: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
