import { RuleError } from '../domain/errors';
import {
  acceptWarnings,
  createDraft,
  createDraftLine,
  getPurchaseVersion,
} from '../purchasing/draft';
import { listLineWarnings } from '../purchasing/lineReview';
import {
  convertParsedBill,
  findPrintedSupplier,
  getDefaultPackSize,
} from '../purchasing/parsedDraft';

import { matchDraftLines } from './purchaseMatching';
import { getLastPurchaseTerms, getPurchase } from './purchases';
import { getRow } from './rows';

/** Returns a line for `medicine`, prefilled from its last purchase. A new one has only a name. */
export const createPrefilledLine = async (database, medicine, fields) =>
  createDraftLine(medicine, {
    ...(medicine.id
      ? await getLastPurchaseTerms(database, medicine)
      : { unitsPerPack: getDefaultPackSize(medicine.name) }),
    ...fields,
  });

const convertStoredLine = ({ batch, medicine, batchId, attachedQuantity, ...figures }, today) => {
  const { id, medicineId, batchNo, expiry, mrpPaise } = batch;
  const line = createDraftLine(medicine, {
    ...figures,
    freePackCount: figures.freePackCount || null,
    discountBasisPoints: figures.discountBasisPoints || null,
    batchNo,
    expiry,
    mrpPaise,
    original: { id, medicineId, batchNo, expiry, mrpPaise, unitsPerPack: batch.unitsPerPack },
  });
  // The warnings of a saved line were accepted when it was saved.
  return acceptWarnings(line, listLineWarnings(line, today));
};

export const createEditDraft = async (database, { purchaseId, today }) => {
  const purchase = await getPurchase(database, { purchaseId });
  if (purchase === null) {
    throw new RuleError('purchases:errors.missingPurchase');
  }
  return createDraft({
    id: purchase.id,
    source: 'saved',
    baseVersion: getPurchaseVersion(purchase),
    supplierId: purchase.supplierId,
    invoiceNo: purchase.invoiceNo,
    invoiceDate: purchase.invoiceDate,
    footerDiscountPaise: purchase.footerDiscountPaise || null,
    printedTotalPaise: purchase.printedTotalPaise,
    photoFileIds: purchase.photoFileIds,
    lines: purchase.lines.map(line => convertStoredLine(line, today)),
  });
};

/** True if another device has changed the purchase since `draft` was opened from it. */
export const isDraftOutdated = async (database, draft) =>
  draft.source === 'saved' &&
  getPurchaseVersion(await getRow(database, 'purchases', draft.id)) !== draft.baseVersion;

export const createOrderDraft = async (database, { orderId, today }) => {
  const order = await getRow(database, 'orders', orderId);
  const lines = [];
  for (const { medicineId, name, packCount } of order.lines) {
    const medicine = medicineId && (await getRow(database, 'medicines', medicineId));
    lines.push(await createPrefilledLine(database, medicine ?? { name }, { packCount }));
  }
  return createDraft({ orderId, supplierId: order.supplierId, invoiceDate: today, lines });
};

export const createParsedDraft = async (database, { parsedBill, today }) => {
  const draft = convertParsedBill(parsedBill);
  const suppliers = await database.all('SELECT * FROM suppliers WHERE archivedAt IS NULL');
  const supplierId =
    findPrintedSupplier(suppliers, draft.printedSupplier)?.id ?? parsedBill.supplierId ?? null;
  const lines = await matchDraftLines(database, { lines: draft.lines, supplierId, today });
  return { ...draft, supplierId, lines };
};
