import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countTaxIssues } from '../../../database/medicineTax';
import { useIsOwner } from '../../../hooks/useIsOwner';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { usePermission } from '../../../hooks/usePermission';
import { RouteName } from '../../../navigation/routeNames';
import { Banner } from '../../../widgets';

/** The next step for the list of `filter`, if there is one. */
export const InventoryNotice = ({ filter }) => {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const notifications = usePermission('notifications');
  const { data: taxIssues } = useLiveQuery(database => countTaxIssues(database), []);

  if (filter === 'all' && isOwner && taxIssues?.missingCount > 0) {
    return (
      <Banner
        isFullBleed
        message={t('notices.missingRate', { count: taxIssues.missingCount })}
        actionLabel={t('notices.setRate')}
        onAction={() => navigation.navigate(RouteName.BULK_TAX, { filter: 'missing' })}
      />
    );
  }
  // Permission is requested here, where the user is looking at what the notification reports.
  if ((filter === 'low' || filter === 'expiring') && notifications.status === 'denied') {
    return (
      <Banner
        isFullBleed
        tone="primary"
        icon="bell-outline"
        message={t('notices.reminder')}
        actionLabel={t('alerts.turnOn')}
        onAction={notifications.request}
      />
    );
  }
  if (filter === 'low' && isOwner) {
    return (
      <Banner
        isFullBleed
        tone="neutral"
        icon="truck-outline"
        message={t('notices.order')}
        actionLabel={t('notices.openOrders')}
        onAction={() => navigation.navigate(RouteName.ORDERS)}
      />
    );
  }
  if (filter === 'expired' && isOwner) {
    return (
      <Banner
        isFullBleed
        tone="neutral"
        icon="truck-outline"
        message={t('notices.return')}
        actionLabel={t('notices.openReturns')}
        onAction={() => navigation.navigate(RouteName.EXPIRY_RETURNS)}
      />
    );
  }
  return null;
};
