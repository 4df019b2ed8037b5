import { useTranslation } from 'react-i18next';

import { getRow } from '../../../database/rows';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { AppText, Button } from '../../../widgets';
import { CameraPage } from '../camera/CameraPage';
import { UnreadableBanner } from '../camera/UnreadableBanner';
import { useHasTimedOut } from '../camera/useHasTimedOut';
import { PackScanner } from '../pack/PackScanner';
import { usePackScan } from '../pack/usePackScan';
import { CartButton } from './CartButton';
import { useContinuousScan } from './useContinuousScan';

/** Adds each barcode that the camera sees to the bill. */
export const BarcodeForBill = ({ sale, notice, onClose }) => {
  const { t } = useTranslation('scanning');
  const onCodes = useContinuousScan(sale);
  const hasTimedOut = useHasTimedOut(!notice && !sale.question);
  const idleContent = hasTimedOut ? (
    <UnreadableBanner advice={t('barcode.advice')} />
  ) : (
    <AppText color="secondaryText" align="center">
      {t('barcode.billIntro')}
    </AppText>
  );
  return (
    <CameraPage
      mode="barcode"
      title={t('barcode.title')}
      hint={t('barcode.hint')}
      onCodes={onCodes}
      onEnterManually={onClose}
      actions={<CartButton onPress={onClose} />}
    >
      {notice ?? idleContent}
    </CameraPage>
  );
};

/** An uncertain expiry may be the manufacturing date, which must not refuse a sale. */
const omitUncertainExpiry = pack =>
  pack.lowConfidenceFields.includes('expiry') ? { ...pack, expiry: null } : pack;

/** Reads a pack and adds it to the bill on a tap. */
export const PackForBill = ({ sale, notice, onClose }) => {
  const { t } = useTranslation('scanning');
  const { database } = useStoreContext();
  const scan = usePackScan();
  const medicineId = scan.scannedPack?.medicineId;

  const [sellPack, isSelling] = useAsyncAction(async () => {
    const pack = omitUncertainExpiry(scan.scannedPack);
    if (medicineId) {
      await sale.sellMedicine(await getRow(database, 'medicines', medicineId), pack);
    } else {
      sale.askForMedicine(pack);
    }
    scan.reset();
  });

  return (
    <PackScanner
      scan={scan}
      notice={notice}
      action={
        <Button
          label={t(medicineId ? 'sale.add' : 'sale.findMedicine')}
          isBusy={isSelling}
          onPress={sellPack}
        />
      }
      idleAction={<CartButton onPress={onClose} />}
      onEnterManually={onClose}
    />
  );
};
