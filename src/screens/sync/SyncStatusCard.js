import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { formatCount, formatDateTime } from '../../localization';
import { selectSyncStatus, selectSyncSummary } from '../../slices/syncStatus';
import {
  AppText,
  Card,
  DividerLine,
  IconTile,
  Inline,
  ProgressMeter,
  Stack,
  ValueRow,
} from '../../widgets';

const APPEARANCES = {
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  syncing: { icon: 'cloud-upload-outline', tone: 'primary' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  error: { icon: 'cloud-alert-outline', tone: 'warning' },
};

/** Where sync stands. `syncState` is the database's row of that name. */
export const SyncStatusCard = ({ syncState }) => {
  const { t } = useTranslation('sync');
  const { unsentCount, failedCount } = useSelector(selectSyncStatus);
  const summary = useSelector(selectSyncSummary);
  const attentionStatus = failedCount > 0 ? 'failed' : 'error';
  const status = summary === 'attention' ? attentionStatus : summary;
  const { lastSyncedAt, deviceCode, historyCursor, historyBoundary } = syncState;

  return (
    <Card>
      <Stack>
        <Inline gap="md" align="flex-start">
          <IconTile {...APPEARANCES[status]} />
          <Stack gap="xs" style={styles.heading}>
            <AppText variant="heading">{t(`status.${status}.title`)}</AppText>
            <AppText variant="small" color="secondaryText">
              {t(`status.${status}.message`)}
            </AppText>
          </Stack>
        </Inline>
        <DividerLine />
        <Stack gap="xs">
          <ValueRow label={t('unsent')} value={formatCount(unsentCount)} />
          <ValueRow
            label={t('lastSync')}
            value={lastSyncedAt ? formatDateTime(lastSyncedAt) : t('never')}
          />
          <ValueRow
            label={t('deviceCode')}
            value={`${syncState.acceptedInvoicePrefix}-${deviceCode}`}
          />
        </Stack>
        {historyCursor > 0 && (
          <ProgressMeter fraction={1 - historyCursor / historyBoundary} label={t('history')} />
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
