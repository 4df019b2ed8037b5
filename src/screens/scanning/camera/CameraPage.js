import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../hooks/usePermission';
import { Button, EmptyState, PermissionDeniedState, Screen } from '../../../widgets';
import { Viewfinder } from './Viewfinder';

/**
 * A `Viewfinder`, or the reason why the camera is unavailable with a way to enter by hand.
 * `fallbackFooter` offers what still works without the camera.
 */
export const CameraPage = ({ onEnterManually, fallbackFooter, ...viewfinderProps }) => {
  const { t } = useTranslation('scanning');
  const { status, request } = usePermission('camera', { isRequestedOnMount: true });
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  if (!hasFailed && (status === null || status === 'granted')) {
    return (
      <Viewfinder {...viewfinderProps} isCameraShown={status === 'granted'} onError={handleError} />
    );
  }

  const footer = (
    <>
      {fallbackFooter}
      <Button
        variant="outline"
        icon="keyboard-outline"
        label={t('enterManually')}
        onPress={onEnterManually}
      />
    </>
  );
  return (
    <Screen title={viewfinderProps.title} footer={footer}>
      {status === 'granted' ? (
        <EmptyState
          icon="camera-off-outline"
          tone="danger"
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
          actionLabel={t('common:actions.retry')}
          actionIcon="refresh"
          onAction={() => setHasFailed(false)}
        />
      ) : (
        <PermissionDeniedState
          icon="camera-outline"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          status={status}
          onRequest={request}
        />
      )}
    </Screen>
  );
};
