import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { Tag } from '../content/Tag';
import { Touchable } from '../controls/Touchable';
import { SyncIndicatorContext } from './layoutContexts';

const APPEARANCE_BY_STATUS = {
  synced: { tone: 'success', icon: 'cloud-check-outline' },
  syncing: { tone: 'neutral', icon: 'cloud-sync-outline' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
  attention: { tone: 'danger', icon: 'cloud-alert-outline' },
};

const getStatusLabel = (t, { status, unsentCount, failedCount }) => {
  if (status === 'attention' && failedCount > 0) {
    return t('syncStatus.failed', { count: failedCount });
  }
  if (status === 'offline' && unsentCount > 0) {
    return t('syncStatus.offlineUnsent', { count: unsentCount });
  }
  if (status === 'syncing' && unsentCount > 0) {
    return t('syncStatus.sending', { count: unsentCount });
  }
  return t(`syncStatus.${status}`);
};

/** The header's sync status. With `isCompact` it is an icon, hidden unless offline or failing. */
export const SyncIndicator = ({ isCompact }) => {
  const { t } = useTranslation();
  const indicator = useContext(SyncIndicatorContext);
  if (!indicator || (isCompact && ['synced', 'syncing'].includes(indicator.status))) {
    return null;
  }
  const label = getStatusLabel(t, indicator);
  return (
    <Touchable label={label} onPress={() => indicator.onPress()} style={styles.target}>
      <Tag label={isCompact ? null : label} {...APPEARANCE_BY_STATUS[indicator.status]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.minimumTouchTarget,
  },
});
