import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { useServices } from '../../services';
import { AppText, Banner, Button } from '../../widgets';
import { CameraPage } from './camera/CameraPage';
import { UnreadableBanner } from './camera/UnreadableBanner';
import { useHasTimedOut } from './camera/useHasTimedOut';
import { useStableHandler } from './camera/useStableHandler';
import { PackScanner } from './pack/PackScanner';
import { usePackScan } from './pack/usePackScan';

/** Hands the first code that it reads to `onRead`, with no tap. */
const BarcodeForStock = ({ scan: { scannedPack, error, onCodes }, onRead, onEnterManually }) => {
  const { t } = useTranslation('scanning');
  const { haptics } = useServices();
  const isRead = scannedPack !== null;
  const hasTimedOut = useHasTimedOut(!isRead);

  useEffect(() => {
    if (isRead) {
      haptics.signalSuccess();
      onRead();
    }
  }, [haptics, isRead, onRead]);

  return (
    <CameraPage
      mode="barcode"
      title={t('barcode.title')}
      hint={t('barcode.hint')}
      onCodes={onCodes}
      onEnterManually={onEnterManually}
      actions={
        <Button
          variant="outline"
          icon="keyboard-outline"
          label={t('enterManually')}
          onPress={onEnterManually}
        />
      }
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {hasTimedOut ? (
        <UnreadableBanner advice={t('barcode.advice')} />
      ) : (
        <AppText color="secondaryText" align="center">
          {t('barcode.stockIntro')}
        </AppText>
      )}
    </CameraPage>
  );
};

/** Reads a barcode or a pack, and returns to Add Stock with it. */
export const ScanForStockScreen = ({ navigation, route }) => {
  const { t } = useTranslation('scanning');
  const scan = usePackScan();
  const returnPack = useStableHandler(() =>
    navigation.popTo(RouteName.ADD_STOCK, { scannedPack: scan.scannedPack }, { merge: true })
  );
  const goBack = () => navigation.goBack();

  return route.params?.mode === 'barcode' ? (
    <BarcodeForStock scan={scan} onRead={returnPack} onEnterManually={goBack} />
  ) : (
    <PackScanner
      scan={scan}
      action={<Button label={t('pack.use')} onPress={returnPack} />}
      onEnterManually={goBack}
    />
  );
};
