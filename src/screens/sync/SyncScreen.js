import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { listFailedFiles } from '../../database/files';
import { getSyncState } from '../../database/syncState';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRequestSync } from '../../hooks/useRequestSync';
import { selectSyncStatus } from '../../slices/syncStatus';
import { listUnsentChanges } from '../../sync/failedChanges';
import {
  AppText,
  Button,
  Card,
  ListRow,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeading,
} from '../../widgets';

import { BlockedChangeCard } from './BlockedChangeCard';
import { getChangeSubtitle, getChangeTitle } from './changeDescriptions';
import { ConflictLists } from './ConflictLists';
import { FailedFileCard } from './FailedFileCard';
import { SyncStatusCard } from './SyncStatusCard';

const loadSyncDetails = async database => ({
  syncState: await getSyncState(database),
  changes: await listUnsentChanges(database),
  failedFiles: await listFailedFiles(database),
});

const UnsentChanges = ({ changes, failedFiles }) => {
  const { t } = useTranslation('sync');
  const { unsentCount } = useSelector(selectSyncStatus);
  const blockedChanges = changes.filter(change => change.status !== 'pending');
  const pendingChanges = changes.filter(change => change.status === 'pending');
  const unlistedCount = unsentCount - changes.length - failedFiles.length;

  return (
    <>
      {blockedChanges.length + failedFiles.length > 0 && (
        <SectionHeading title={t('needsAttention')} />
      )}
      {blockedChanges.map(change => (
        <BlockedChangeCard key={change.id} change={change} />
      ))}
      {failedFiles.map(file => (
        <FailedFileCard key={file.id} file={file} />
      ))}
      {pendingChanges.length > 0 && (
        <>
          <SectionHeading title={t('queue')} />
          <Card isFlush>
            {pendingChanges.map(change => (
              <ListRow
                key={change.id}
                title={getChangeTitle(change, t)}
                subtitle={getChangeSubtitle(change)}
              />
            ))}
          </Card>
          {unlistedCount > 0 && (
            <AppText variant="small" color="secondaryText" align="center">
              {t('moreChanges', { count: unlistedCount })}
            </AppText>
          )}
        </>
      )}
    </>
  );
};

/** Shows what this device has not sent, why, and what can be done about it. */
export const SyncScreen = () => {
  const { t } = useTranslation('sync');
  const isOwner = useIsOwner();
  const requestSync = useRequestSync();
  const { isSyncing } = useSelector(selectSyncStatus);
  const query = useLiveQuery(database => loadSyncDetails(database), []);

  return (
    <Screen
      title={t('title')}
      hasSyncStatus={false}
      footer={<Button icon="sync" label={t('syncNow')} isBusy={isSyncing} onPress={requestSync} />}
    >
      <QueryView query={query}>
        {({ syncState, changes, failedFiles }) => (
          <ScrollBody>
            <SyncStatusCard syncState={syncState} />
            <UnsentChanges changes={changes} failedFiles={failedFiles} />
            {isOwner && <ConflictLists />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};
