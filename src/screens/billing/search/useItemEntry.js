import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { findMedicineByBarcode } from '../../../database/barcodes';
import { searchMedicines } from '../../../database/medicineSearch';
import { getStockedMedicine } from '../../../database/medicines';
import { normalizeBatchNo } from '../../../domain/batches';
import { RuleError } from '../../../domain/errors';
import { useAddToCart } from '../../../hooks/useAddToCart';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { isBarcodeLike, parseBarcode } from '../../../scanning/barcode';
import { chooseScannedBatch } from '../../../scanning/batchChoice';
import { useServices } from '../../../services';
import { useToast } from '../../../widgets';
import { useOpenCartSheet } from '../cart/cartContext';

const UNCERTAIN_SCAN_STATUSES = ['ambiguous', 'unknownBatch'];

/** A search by batch number sells that batch, not the one that expires first. */
const findSearchedBatch = (medicine, searchText) =>
  medicine.matchedBy === 'batch'
    ? medicine.batches.find(batch => batch.batchNo.startsWith(normalizeBatchNo(searchText)))
    : undefined;

/**
 * Returns the two ways from the search field into the cart. `addMedicine` takes a search result.
 * `addEnteredText` handles Enter: a keyboard scanner's barcode, or else the first result.
 */
export const useItemEntry = () => {
  const { t } = useTranslation('billing');
  const { database } = useStoreContext();
  const { haptics } = useServices();
  const today = useToday();
  const addToCart = useAddToCart();
  const openSheet = useOpenCartSheet();
  const { showError } = useToast();

  const reportError = useCallback(
    error => {
      haptics.signalError();
      showError(error);
    },
    [haptics, showError]
  );

  const addMedicine = useCallback(
    (medicine, searchText) => {
      if (medicine.quantity === 0) {
        openSheet('unavailableItem', { medicine });
        return;
      }
      const batchId = findSearchedBatch(medicine, searchText)?.id;
      addToCart({ medicineId: medicine.id, batchId }).catch(reportError);
    },
    [addToCart, openSheet, reportError]
  );

  const addScannedMedicine = async (medicineId, payload) => {
    const { name, batches } = await getStockedMedicine(database, { medicineId, today });
    const { status, batch } = chooseScannedBatch(batches, parseBarcode(payload), today);
    if (status === 'expired') {
      throw new RuleError('billing:errors.expiredBatch', { name });
    }
    const { line } = await addToCart({ medicineId, batchId: batch?.id });
    haptics.signalSuccess();
    if (UNCERTAIN_SCAN_STATUSES.includes(status)) {
      openSheet('batch', { line, notice: t('batch.checkPack') });
    }
  };

  /** Resolves to false if `text` is a name without an exact match, which stays in the field. */
  const addText = async text => {
    const isBarcode = isBarcodeLike(text);
    const scannedMedicine = isBarcode && (await findMedicineByBarcode(database, text));
    if (scannedMedicine) {
      await addScannedMedicine(scannedMedicine.id, text);
      return true;
    }
    const [medicine] = await searchMedicines(database, { query: text, today });
    if (medicine && medicine.matchedBy !== 'typo') {
      addMedicine(medicine, text);
      return true;
    }
    if (isBarcode) {
      throw new RuleError('billing:errors.unknownBarcode');
    }
    return false;
  };

  const addEnteredText = text =>
    addText(text).catch(error => {
      reportError(error);
      return true;
    });

  return { addMedicine, addEnteredText };
};
