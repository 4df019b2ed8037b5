import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateMedicines } from '../../database/medicineEdits';
import { listRecentSales } from '../../database/recentSales';
import { listReorderSuggestions } from '../../domain/reorder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useToday } from '../../hooks/useToday';
import { formatPackCount, formatQuantity } from '../../localization';
import { colors, spacing } from '../../theme';
import {
  AppText,
  Button,
  CheckboxRow,
  ChoiceField,
  EmptyState,
  Inline,
  QueryList,
  Screen,
  useToast,
} from '../../widgets';
import { HistoryBanner } from '../shared/HistoryBanner';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

const COVER_DAY_COUNTS = [7, 15, 30];

const SuggestionRow = ({ suggestion, isSelected, onChange }) => {
  const { t } = useTranslation('orders');
  const { reorderLevel } = suggestion;
  return (
    <Inline style={styles.row}>
      <CheckboxRow
        label={suggestion.name}
        description={t('suggestions.sold', {
          quantity: formatQuantity(suggestion.soldQuantity, suggestion),
          count: suggestion.dayCount,
        })}
        value={isSelected}
        onChange={onChange}
        style={styles.checkbox}
      />
      <View>
        <AppText variant="amount" align="right">
          {formatPackCount(suggestion.suggestedLevel, suggestion.packUnit)}
        </AppText>
        <AppText variant="small" color="secondaryText" align="right">
          {reorderLevel === null
            ? t('suggestions.notSet')
            : t('suggestions.current', { count: reorderLevel })}
        </AppText>
      </View>
    </Inline>
  );
};

const SuggestionList = ({ navigation }) => {
  const { t } = useTranslation('orders');
  const context = useStoreContext();
  const today = useToday();
  const { showToast } = useToast();
  const [coverDayCount, setCoverDayCount] = useState(COVER_DAY_COUNTS[0]);
  const [selection, setSelection] = useState({ isDefaultSelected: true, overrides: {} });
  const sales = useLiveQuery(database => listRecentSales(database, { today }), [today]);
  const suggestions = useMemo(
    () => listReorderSuggestions(sales.data ?? [], coverDayCount),
    [sales.data, coverDayCount]
  );
  const isSelected = ({ id }) => selection.overrides[id] ?? selection.isDefaultSelected;
  const selectedRows = suggestions.filter(isSelected);
  const count = selectedRows.length;

  const [acceptLevels, isSaving] = useAsyncAction(async () => {
    const rows = selectedRows.map(({ id, suggestedLevel }) => ({
      id,
      reorderLevel: suggestedLevel,
    }));
    await updateMedicines(context, rows);
    showToast(t('suggestions.saved', { count }));
    navigation.goBack();
  });

  const toolbar = (
    <ChoiceField
      label={t('suggestions.cover')}
      value={coverDayCount}
      onChange={setCoverDayCount}
      options={COVER_DAY_COUNTS.map(value => ({
        value,
        label: t('suggestions.days', { count: value }),
      }))}
    />
  );
  const hasSuggestions = suggestions.length > 0;
  const footer = hasSuggestions && (
    <Button
      label={t('suggestions.accept', { count })}
      disabledReason={count === 0 ? t('suggestions.noneSelected') : undefined}
      isBusy={isSaving}
      onPress={acceptLevels}
    />
  );
  return (
    <Screen title={t('suggestions.title')} toolbar={toolbar} footer={footer}>
      <HistoryBanner />
      <QueryList
        query={{ ...sales, data: suggestions }}
        extraData={selection}
        ListHeaderComponent={
          hasSuggestions ? (
            <CheckboxRow
              label={t('suggestions.selectAll', { count: suggestions.length })}
              value={count === suggestions.length}
              onChange={isDefaultSelected => setSelection({ isDefaultSelected, overrides: {} })}
              style={styles.selectAll}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <SuggestionRow
            suggestion={item}
            isSelected={isSelected(item)}
            onChange={value =>
              setSelection({
                ...selection,
                overrides: { ...selection.overrides, [item.id]: value },
              })
            }
          />
        )}
        empty={
          <EmptyState
            icon="chart-line"
            title={t('suggestions.empty.title')}
            message={t('suggestions.empty.message')}
          />
        }
      />
    </Screen>
  );
};

/** Reorder levels that recent sales suggest, for the owner to accept in bulk. */
export const ReorderSuggestionsScreen = ({ navigation }) => {
  const { t } = useTranslation('orders');
  return (
    <OwnerOnlyScreen title={t('suggestions.title')}>
      <SuggestionList navigation={navigation} />
    </OwnerOnlyScreen>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 6, backgroundColor: colors.card },
  checkbox: { flex: 1 },
  selectAll: { paddingHorizontal: spacing.lg },
});
