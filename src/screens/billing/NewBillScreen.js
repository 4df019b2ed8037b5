import { useTranslation } from 'react-i18next';

import { useIsTablet } from '../../hooks/useIsTablet';
import { Banner } from '../../widgets';
import { PhoneBillLayout } from './PhoneBillLayout';
import { TabletBillLayout } from './TabletBillLayout';
import { CartEnvironmentProvider } from './cart/CartEnvironmentProvider';
import { CartSheetProvider } from './cart/CartSheetProvider';
import { useBillRouteParams } from './useBillRouteParams';

/** Builds and saves a bill. The cart lives in Redux, so leaving the screen loses nothing. */
export const NewBillScreen = ({ navigation, route }) => {
  const { t } = useTranslation('billing');
  const Layout = useIsTablet() ? TabletBillLayout : PhoneBillLayout;
  const { shortNames, dismissShortNames } = useBillRouteParams(navigation, route.params);

  const notice = shortNames.length > 0 && (
    <Banner
      isFullBleed
      title={t('repeat.short')}
      message={shortNames.join(', ')}
      actionLabel={t('common:actions.close')}
      onAction={dismissShortNames}
    />
  );

  return (
    <CartEnvironmentProvider>
      <CartSheetProvider>
        <Layout notice={notice} isRepeat={Boolean(route.params?.repeatBillId)} />
      </CartSheetProvider>
    </CartEnvironmentProvider>
  );
};
