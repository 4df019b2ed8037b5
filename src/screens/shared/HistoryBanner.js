import { useTranslation } from 'react-i18next';

import { useIsHistoryDownloading } from '../../hooks/useIsHistoryDownloading';
import { Banner } from '../../widgets';

/** Warns that the figures are incomplete while history is downloading. */
export const HistoryBanner = () => {
  const { t } = useTranslation('reports');
  return useIsHistoryDownloading() ? (
    <Banner isFullBleed icon="cloud-download-outline" message={t('historyDownloading')} />
  ) : null;
};
