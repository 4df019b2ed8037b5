import { useTranslation } from 'react-i18next';

import { Banner } from '../../../widgets';

/** Says that a scan gave nothing, with `advice` for the next attempt. */
export const UnreadableBanner = ({ advice }) => {
  const { t } = useTranslation('scanning');
  return <Banner title={t('unreadable')} message={advice} />;
};
