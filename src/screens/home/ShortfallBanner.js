import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listShortfalls } from '../../database/syncConflicts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { RouteName } from '../../navigation/routeNames';
import { Banner } from '../../widgets';

/** Leads the owner to the batches that offline devices sold beyond their stock, if any. */
export const ShortfallBanner = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { data: shortfalls = [] } = useLiveQuery(database => listShortfalls(database), []);

  return (
    shortfalls.length > 0 && (
      <Banner
        message={t('shortfalls.banner', { count: shortfalls.length })}
        actionLabel={t('shortfalls.review')}
        onAction={() => navigation.navigate(RouteName.SYNC)}
      />
    )
  );
};
