import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ACTIVITY_KINDS, listActivity } from '../../database/reports/activity';
import { getBusinessDate } from '../../domain/dates';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../localization';
import { sizes, spacing } from '../../theme';
import { AppText, EmptyState, FilterChips, QueryList, Screen } from '../../widgets';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

import { HistoryBanner } from '../shared/HistoryBanner';
import { ActivityRow } from './activity/ActivityRow';

const getEventDate = event => event && getBusinessDate(event.occurredAt);

const Activity = () => {
  const { t } = useTranslation('reports');
  const today = useToday();
  const [kind, setKind] = useState(null);
  const query = usePagedQuery(
    (database, page) => listActivity(database, { kind, ...page }),
    [kind]
  );
  const options = [
    { value: null, label: t('common:labels.all') },
    ...ACTIVITY_KINDS.map(value => ({ value, label: t(`activity.filters.${value}`) })),
  ];

  const renderEvent = ({ item, index }) => (
    <>
      {getEventDate(item) !== getEventDate(query.data[index - 1]) && (
        <AppText variant="smallStrong" color="secondaryText" role="heading" style={styles.date}>
          {formatRelativeDate(getEventDate(item), today)}
        </AppText>
      )}
      <ActivityRow event={item} />
    </>
  );

  return (
    <Screen
      title={t('activity.title')}
      toolbar={<FilterChips options={options} value={kind} onChange={setKind} />}
    >
      <HistoryBanner />
      <QueryList
        query={query}
        isFiltered={kind !== null}
        renderItem={renderEvent}
        contentContainerStyle={styles.list}
        empty={
          <EmptyState
            icon="history"
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

/** Who cancelled, refunded, wrote off, corrected a count or changed an MRP, and when. */
export const ActivityScreen = () => {
  const { t } = useTranslation('reports');
  return (
    <OwnerOnlyScreen title={t('activity.title')}>
      <Activity />
    </OwnerOnlyScreen>
  );
};

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  date: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
