import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countTaxIssues } from '../../database/medicineTax';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { RouteName } from '../../navigation/routeNames';
import { radius, spacing } from '../../theme';
import {
  AppText,
  Button,
  Card,
  IconTile,
  ListRow,
  Screen,
  ScrollBody,
  SectionHeading,
  Stack,
} from '../../widgets';

import { SummaryPanel } from './SummaryPanel';
import { useShareWarnings } from './useShareWarnings';

/** Returns what is left to do, each with the key of its texts under `done`. */
const useFollowUps = (kind, { rowCounts }) => {
  const navigation = useNavigation();
  const shareWarnings = useShareWarnings();
  const { data: taxIssues } = useLiveQuery(database => countTaxIssues(database), []);
  const openTaxList = filter => () => navigation.navigate(RouteName.BULK_TAX, { filter });

  const medicineFollowUps = [
    {
      key: 'missingGst',
      icon: 'percent-outline',
      tone: 'danger',
      count: taxIssues?.missingCount ?? 0,
      onPress: openTaxList('missing'),
    },
    {
      key: 'supersededGst',
      icon: 'history',
      tone: 'warning',
      count: taxIssues?.supersededCount ?? 0,
      onPress: openTaxList('superseded'),
    },
    { key: 'schedules', icon: 'prescription', onPress: openTaxList('all') },
  ];
  return [
    ...(kind === 'customers' ? [] : medicineFollowUps),
    {
      key: 'warnings',
      icon: 'share-variant-outline',
      count: rowCounts.warning,
      onPress: shareWarnings,
    },
  ].filter(({ count }) => count !== 0);
};

/** Confirms an import, and leads on to the GST rates and schedules that it left open. */
export const ResultStep = ({ kind, summary }) => {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const followUps = useFollowUps(kind, summary);
  const openList = () =>
    navigation.popTo(RouteName.TABS, {
      screen: kind === 'customers' ? RouteName.CUSTOMERS : RouteName.INVENTORY,
    });

  return (
    <Screen
      title={t(`kinds.${kind}.title`)}
      footer={<Button label={t('common:actions.done')} onPress={openList} />}
    >
      <ScrollBody>
        <Stack gap="xs" style={styles.outcome}>
          <IconTile icon="check" tone="success" size={72} style={styles.icon} />
          <AppText variant="title" role="heading" align="center">
            {t(`done.${kind}`)}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t('done.message')}
          </AppText>
        </Stack>
        <SummaryPanel kind={kind} summary={summary} />
        {followUps.length > 0 && (
          <>
            <SectionHeading title={t('done.next')} />
            <Card isFlush>
              {followUps.map(({ key, icon, tone, count, onPress }) => (
                <ListRow
                  key={key}
                  hasChevron
                  leading={<IconTile icon={icon} tone={tone} />}
                  title={t(`done.${key}`, { count })}
                  subtitle={t(`done.${key}Hint`)}
                  onPress={onPress}
                />
              ))}
            </Card>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  icon: { alignSelf: 'center', marginBottom: spacing.xs, borderRadius: radius.pill },
});
