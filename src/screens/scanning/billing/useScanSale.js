import { useState } from 'react';

import { linkBarcode } from '../../../database/barcodes';
import { listBatchesForScan } from '../../../database/scanLookup';
import { RuleError } from '../../../domain/errors';
import { useAddToCart } from '../../../hooks/useAddToCart';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { chooseScannedBatch } from '../../../scanning/batchChoice';
import { useServices } from '../../../services';

const QUESTION_STATUSES = ['ambiguous', 'unknownBatch'];

/**
 * Puts scanned items in the cart. A `scan` is `{name, batchNo, expiry, mrpPaise, barcode}`, any of
 * which may be missing.
 *
 * `outcome` describes the last scan: `{type: 'added', line}`, `{type: 'unknown', scan}` or
 * `{type: 'refused', error, medicine?, scan?}`. `question` is the open sheet:
 * `{type: 'medicine', scan}` or `{type: 'batch', medicine, scan, status, batches}`.
 */
export const useScanSale = () => {
  const context = useStoreContext();
  const today = useToday();
  const { haptics } = useServices();
  const addToCart = useAddToCart();
  const [outcome, setOutcome] = useState(null);
  const [question, setQuestion] = useState(null);

  const reportFailure = failure => {
    haptics.signalError();
    setOutcome(failure);
  };

  const sellBatch = async (medicine, batch, scan) => {
    setQuestion(null);
    try {
      const { line } = await addToCart({ medicineId: medicine.id, batchId: batch?.id });
      haptics.signalSuccess();
      setOutcome({ type: 'added', line });
    } catch (error) {
      reportFailure({ type: 'refused', error, medicine, scan });
    }
  };

  const sellMedicine = async (medicine, scan) => {
    const allBatches = await listBatchesForScan(context.database, {
      medicineId: medicine.id,
      today,
    });
    const { status, batch, batches } = chooseScannedBatch(allBatches, scan, today);
    if (status === 'expired') {
      reportFailure({
        type: 'refused',
        error: new RuleError('billing:errors.expiredBatch', { name: medicine.name }),
      });
    } else if (QUESTION_STATUSES.includes(status)) {
      haptics.signalError();
      setQuestion({ type: 'batch', medicine, scan, status, batches });
    } else {
      await sellBatch(medicine, batch, scan);
    }
  };

  const reportError = error => reportFailure({ type: 'refused', error });

  const linkAndSell = async (medicine, scan) => {
    setQuestion(null);
    if (scan.barcode) {
      await linkBarcode(context, { medicineId: medicine.id, payload: scan.barcode });
    }
    await sellMedicine(medicine, scan);
  };

  return {
    outcome,
    question,
    sellBatch,
    sellMedicine,
    linkAndSell,
    reportError,
    reportUnknown: scan => reportFailure({ type: 'unknown', scan }),
    askForMedicine: scan => setQuestion({ type: 'medicine', scan }),
    closeQuestion: () => setQuestion(null),
  };
};
