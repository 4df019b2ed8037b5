import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { ErrorState } from './MessageStates';

/** Renders `children(query.data)`, or the query's loading, error or `empty` state. */
export const QueryView = ({ query: { data, error, isLoading, reload }, empty, children }) => {
  const { t } = useTranslation();
  if (error) {
    return <ErrorState error={error} onRetry={reload} />;
  }
  if (data !== null && data !== undefined) {
    return children(data);
  }
  if (isLoading) {
    return <LoadingState />;
  }
  return (
    empty ?? (
      <EmptyState
        icon="cloud-sync-outline"
        title={t('states.missingTitle')}
        message={t('states.missingMessage')}
      />
    )
  );
};
