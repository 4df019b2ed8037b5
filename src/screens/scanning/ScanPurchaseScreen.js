import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { sumValues } from '../../domain/collections';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { RouteName } from '../../navigation/routeNames';
import { useServices } from '../../services';
import { Button } from '../../widgets';
import { CameraPage } from './camera/CameraPage';
import { UnreadableBanner } from './camera/UnreadableBanner';
import { CaptureControls } from './purchase/CaptureControls';
import { PageStrip } from './purchase/PageStrip';
import { MAX_PAGE_COUNT, useBillPages } from './purchase/useBillPages';

// Enough for the small print of an A4 page, in a file that uploads.
const GALLERY_OPTIONS = { source: 'gallery', maxDimension: 2600 };

const getHintKey = (pageCount, isReading) => {
  if (isReading) {
    return 'bill.hints.reading';
  }
  if (pageCount === 0) {
    return 'bill.hints.start';
  }
  return pageCount < MAX_PAGE_COUNT ? 'bill.hints.nextPage' : 'bill.hints.full';
};

/** Photographs the pages of a supplier's bill and opens their lines in the purchase editor. */
export const ScanPurchaseScreen = ({ navigation }) => {
  const { t } = useTranslation('scanning');
  const { imagePicker } = useServices();
  const cameraRef = useRef(null);
  const { pages, isReading, isUnreadable, addPage, removePage, createBill } = useBillPages();
  const allowLeave = useUnsavedChangesGuard(pages.length > 0);
  const isFull = pages.length >= MAX_PAGE_COUNT;

  const [openBill, isOpening] = useAsyncAction(async () => {
    const parsedBill = await createBill();
    allowLeave();
    navigation.replace(RouteName.PURCHASE_EDITOR, { parsedBill });
  });
  const pickPage = () => addPage(() => imagePicker.pickImage(GALLERY_OPTIONS));
  const enterManually = () => navigation.replace(RouteName.PURCHASE_EDITOR);

  const progress = (
    <>
      {isUnreadable && <UnreadableBanner advice={t('bill.advice')} />}
      {pages.length > 0 && <PageStrip pages={pages} onRemove={removePage} />}
    </>
  );
  const openButton = pages.length > 0 && (
    <Button
      label={t('bill.check', { count: sumValues(pages.map(page => page.reading.lines.length)) })}
      isBusy={isOpening}
      isDisabled={isReading}
      onPress={openBill}
    />
  );

  return (
    <CameraPage
      mode="document"
      title={t('bill.title')}
      hint={t(getHintKey(pages.length, isReading))}
      cameraRef={cameraRef}
      onEnterManually={enterManually}
      actions={
        <>
          <CaptureControls
            isReading={isReading}
            isFull={isFull}
            onCapture={() => addPage(() => cameraRef.current?.takePhoto())}
            onPick={pickPage}
            onEnterManually={enterManually}
          />
          {openButton}
        </>
      }
      fallbackFooter={
        <>
          {progress}
          {openButton}
          <Button
            variant="outline"
            icon="image-outline"
            label={t('bill.choosePhoto')}
            isBusy={isReading}
            isDisabled={isFull}
            onPress={pickPage}
          />
        </>
      }
    >
      {progress}
    </CameraPage>
  );
};
