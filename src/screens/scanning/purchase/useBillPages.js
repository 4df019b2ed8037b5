import { useState } from 'react';

import { saveFile } from '../../../database/files';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useStoreProfile } from '../../../hooks/useStoreProfile';
import { mergeBillPages, parseBillPage } from '../../../scanning/bill/parseBill';
import { useServices } from '../../../services';

export const MAX_PAGE_COUNT = 20;

/**
 * Collects the photographed pages of one bill. `addPage(getPhoto)` reads the `{uri, mimeType}` that
 * `getPhoto` resolves to, if any; `createBill` stores the photos and resolves to a ParsedBill.
 */
export const useBillPages = () => {
  const context = useStoreContext();
  const store = useStoreProfile();
  const { files, haptics, scanReader } = useServices();
  const [pages, setPages] = useState([]);
  const [isUnreadable, setIsUnreadable] = useState(false);

  const reportUnreadable = () => {
    haptics.signalError();
    setIsUnreadable(true);
  };

  const [addPage, isReading] = useAsyncAction(
    async getPhoto => {
      const photo = await getPhoto();
      if (!photo) {
        return;
      }
      setIsUnreadable(false);
      const reading = parseBillPage(await scanReader.readPhoto(photo.uri), store);
      // The last page of a long bill may hold only the totals.
      if (reading.lines.length === 0 && !(pages.length > 0 && reading.printedTotalPaise)) {
        reportUnreadable();
        return;
      }
      const page = { uri: photo.uri, mimeType: photo.mimeType ?? 'image/jpeg', reading };
      haptics.signalSuccess();
      setPages(current => [...current, page]);
    },
    { onError: reportUnreadable }
  );

  const createBill = async () => {
    const photoFileIds = [];
    for (const { uri, mimeType } of pages) {
      photoFileIds.push(await saveFile(context, { mimeType, base64: await files.readBase64(uri) }));
    }
    return { ...mergeBillPages(pages.map(page => page.reading)), photoFileIds };
  };

  const removePage = page => setPages(current => current.filter(other => other !== page));

  return { pages, isReading, isUnreadable, addPage, removePage, createBill };
};
