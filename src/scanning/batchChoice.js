import { isExpired } from '../domain/dates';
import { foldLookalikes, keepAlphanumerics } from '../parsing/confusables';

/** Returns the `batches` numbered `batchNo`; lookalike characters count only if none is exact. */
export const filterBatchesByNumber = (batches, batchNo) => {
  const filterByKey = getKey => batches.filter(batch => getKey(batch.batchNo) === getKey(batchNo));
  const exactBatches = filterByKey(keepAlphanumerics);
  return exactBatches.length > 0 ? exactBatches : filterByKey(foldLookalikes);
};

const hasOnePrice = batches =>
  new Set(batches.map(batch => `${batch.mrpPaise}/${batch.unitsPerPack}`)).size === 1;

const preferMatching = (batches, field, value) => {
  const matchingBatches = batches.filter(batch => batch[field] === value);
  return matchingBatches.length > 0 ? matchingBatches : batches;
};

/**
 * Decides which of one medicine's `batches` a scan sells.
 *
 * @returns {{status: string, batch?: object, batches?: object[]}} `status` is
 *   `chosen` (the scan names `batch`), `default` (any batch has the same price),
 *   `ambiguous` (`batches` differ in price), `unknownBatch` (the scanned number is none of
 *   `batches`), `expired` (`batch` is the expired record) or `outOfStock`.
 */
export const chooseScannedBatch = (batches, { batchNo, expiry, mrpPaise }, today) => {
  const stockedBatches = batches.filter(batch => batch.quantity > 0);
  const sellableBatches = stockedBatches.filter(batch => !isExpired(batch.expiry, today));
  const namedBatches = batchNo ? filterBatchesByNumber(batches, batchNo) : [];
  if (expiry && isExpired(expiry, today)) {
    return { status: 'expired', batch: { ...namedBatches[0], batchNo, expiry } };
  }

  const namedSellableBatches = namedBatches.filter(batch => sellableBatches.includes(batch));
  if (namedSellableBatches.length > 0) {
    const candidates = preferMatching(
      preferMatching(namedSellableBatches, 'expiry', expiry),
      'mrpPaise',
      mrpPaise
    );
    return hasOnePrice(candidates)
      ? { status: 'chosen', batch: candidates[0] }
      : { status: 'ambiguous', batches: candidates };
  }

  const expiredBatch = [
    ...namedBatches,
    ...(sellableBatches.length > 0 ? [] : stockedBatches),
  ].find(batch => isExpired(batch.expiry, today));
  if (expiredBatch) {
    return { status: 'expired', batch: expiredBatch };
  }
  if (sellableBatches.length === 0) {
    return { status: 'outOfStock' };
  }
  if (batchNo) {
    return { status: 'unknownBatch', batches: sellableBatches };
  }
  return hasOnePrice(sellableBatches)
    ? { status: 'default' }
    : { status: 'ambiguous', batches: sellableBatches };
};
