import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../localization';
import { useServices } from '../../services';
import { EmptyState } from './EmptyState';

/** A search or filter matched nothing. */
export const NoResultsState = ({ searchText, ...props }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('states.noResultsTitle')}
      message={
        searchText ? t('states.noSearchResults', { searchText }) : t('states.noFilterResults')
      }
      {...props}
    />
  );
};

/** Loading failed with `error`. */
export const ErrorState = ({ error, onRetry, ...props }) => {
  const { t } = useTranslation();
  const isOffline = error?.isAxiosError && !error.response;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      actionLabel={onRetry && t('actions.retry')}
      actionIcon="refresh"
      onAction={onRetry}
      {...props}
    />
  );
};

/** Asks again for a permission whose `status` is `denied`, and otherwise links to settings. */
export const PermissionDeniedState = ({ status, onRequest, ...props }) => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const canRequest = status === 'denied' && Boolean(onRequest);
  return (
    <EmptyState
      icon="lock-outline"
      actionLabel={canRequest ? t('actions.allow') : t('actions.openSettings')}
      actionIcon={canRequest ? 'check' : 'cog-outline'}
      onAction={canRequest ? onRequest : () => permissions.openSettings()}
      {...props}
    />
  );
};

/** Staff reached a screen that only the owner may use. */
export const OwnerOnlyState = props => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="shield-lock-outline"
      title={t('states.ownerOnlyTitle')}
      message={t('states.ownerOnlyMessage')}
      {...props}
    />
  );
};
