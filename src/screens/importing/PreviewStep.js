import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listStagedRows } from '../../database/importing/staging';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { colors, sizes, spacing } from '../../theme';
import { Banner, Button, FilterChips, IconAction, QueryList, Screen, Stack } from '../../widgets';

import { ErrorBanner } from './ErrorBanner';
import { StagedRow } from './StagedRow';
import { SummaryPanel } from './SummaryPanel';
import { useShareWarnings } from './useShareWarnings';

const FILTERS = ['warning', 'created', 'merged', 'skipped'];

const PreviewHeader = ({ kind, summary }) => {
  const { t } = useTranslation('importing');
  const gstCount = summary.missingGstCount + summary.supersededGstCount;
  return (
    <Stack gap="sm" style={styles.header}>
      <SummaryPanel kind={kind} summary={summary} />
      {summary.storedCount > 0 && (
        <Banner
          tone="neutral"
          message={t(`preview.stored.${kind}`, { count: summary.storedCount })}
        />
      )}
      {gstCount > 0 && <Banner message={t('preview.gst', { count: gstCount })} />}
    </Stack>
  );
};

/** Lists what the staged import will create, merge and skip, and starts it. */
export const PreviewStep = ({ kind, sourceName, summary, error, onConfirm }) => {
  const { t } = useTranslation('importing');
  const { rowCounts } = summary;
  const filters = FILTERS.filter(name => rowCounts[name] > 0);
  const [filter, setFilter] = useState(filters[0]);
  const query = usePagedQuery(
    (database, page) => listStagedRows(database, { filter, ...page }),
    [filter]
  );
  const shareWarnings = useShareWarnings();
  const count = rowCounts.created + rowCounts.merged;

  return (
    <Screen
      title={t('preview.title')}
      subtitle={sourceName}
      hasSyncStatus={false}
      actions={
        rowCounts.warning > 0 && (
          <IconAction
            icon="share-variant-outline"
            label={t('preview.share')}
            onPress={shareWarnings}
          />
        )
      }
      toolbar={
        <FilterChips
          options={filters.map(value => ({
            value,
            label: t(`preview.filters.${value}`),
            count: rowCounts[value],
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t(`preview.import.${kind}`, { count })}
            disabledReason={count === 0 ? t('preview.nothingNew') : undefined}
            onPress={onConfirm}
          />
        </>
      }
    >
      <View style={styles.list}>
        <QueryList
          key={filter}
          query={query}
          ListHeaderComponent={<PreviewHeader kind={kind} summary={summary} />}
          renderItem={({ item }) => <StagedRow row={item} />}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  header: { padding: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
});
