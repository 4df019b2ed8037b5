import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useSessionActions } from '../../hooks/useSessionActions';
import { selectSession, storeSelected } from '../../slices/session';
import { selectIsOffline, selectSyncStatus } from '../../slices/syncStatus';
import { spacing } from '../../theme';
import { Button, EmptyState, ProgressMeter, Stack } from '../../widgets';

import { ShellPage } from './ShellPage';

/** Shown until a new device has the store's catalogue. The download resumes where it stopped. */
export const FirstDownloadView = ({ storeName, onRetry }) => {
  const { t } = useTranslation('shell');
  const dispatch = useDispatch();
  const { endSession } = useSessionActions();
  const { downloadProgress, errorCode } = useSelector(selectSyncStatus);
  const isOffline = useSelector(selectIsOffline);
  const { stores, activeStoreId, localStoreIds } = useSelector(selectSession);
  const otherStore = stores.find(({ id }) => id !== activeStoreId && localStoreIds.includes(id));

  const stoppedState = {
    icon: isOffline ? 'cloud-off-outline' : 'alert-circle-outline',
    title: t('firstDownload.stoppedTitle'),
    message: isOffline ? t('firstDownload.offlineMessage') : t('firstDownload.errorMessage'),
    actionLabel: t('common:actions.retry'),
    actionIcon: 'refresh',
    onAction: onRetry,
  };
  const isStopped = isOffline || errorCode !== null;

  return (
    <ShellPage>
      {isStopped ? (
        <EmptyState {...stoppedState} />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('firstDownload.title', { storeName })}
          message={t('firstDownload.message')}
        >
          <ProgressMeter
            fraction={downloadProgress}
            label={t('firstDownload.progress')}
            style={styles.progress}
          />
        </EmptyState>
      )}
      <Stack gap="xs" style={styles.actions}>
        {otherStore && (
          <Button
            variant="text"
            label={t('firstDownload.openOtherStore', { storeName: otherStore.name })}
            onPress={() => dispatch(storeSelected(otherStore.id))}
          />
        )}
        <Button variant="text" label={t('firstDownload.signOut')} onPress={endSession} />
      </Stack>
    </ShellPage>
  );
};

const styles = StyleSheet.create({
  progress: { width: 260 },
  actions: { padding: spacing.lg },
});
