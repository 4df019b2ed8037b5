import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../hooks/usePermission';
import { AppText, Button, Card, Tag } from '../../../widgets';

/** The state of the 9:00 notification on this phone, and the way to turn it on. */
export const MorningAlertCard = () => {
  const { t } = useTranslation('inventory');
  const { status, request, openSettings } = usePermission('notifications');
  const isOn = status === 'granted';

  return (
    <Card
      title={t('alerts.morningTitle')}
      trailing={
        status && (
          <Tag
            tone={isOn ? 'success' : 'neutral'}
            icon={isOn ? 'bell-outline' : 'bell-off-outline'}
            label={t(isOn ? 'alerts.on' : 'alerts.off')}
          />
        )
      }
    >
      <AppText color="secondaryText">
        {t(isOn || !status ? 'alerts.morningMessage' : 'alerts.morningDenied')}
      </AppText>
      {status === 'denied' && (
        <Button
          isCompact
          variant="outline"
          icon="bell-outline"
          label={t('alerts.turnOn')}
          onPress={request}
        />
      )}
      {status === 'blocked' && (
        <Button
          isCompact
          variant="outline"
          label={t('common:actions.openSettings')}
          onPress={openSettings}
        />
      )}
    </Card>
  );
};
