import { createEditDraft } from '../../src/database/purchaseDrafts';
import { savePurchase } from '../../src/database/purchaseSaving';
import { getRow } from '../../src/database/rows';
import { saveSupplier } from '../../src/database/suppliers';
import { getBusinessDate } from '../../src/domain/dates';
import { changeCells, createDraft, createDraftLine } from '../../src/purchasing/draft';

const DEFAULT_CELLS = {
  batchNo: 'B1',
  expiry: '2099-12-31',
  packCount: 10,
  unitsPerPack: 1,
  ratePaise: 8000,
  mrpPaise: 11200,
  gstRate: 5,
};

export const getContextDate = context => getBusinessDate(context.clock.now());

export const addTestSupplier = async (context, fields) =>
  (await saveSupplier(context, { name: 'Lotus Distributors', ...fields })).id;

export const createTestLine = ({ name = 'Paracetamol 650 Tablet', medicineId, ...cells } = {}) =>
  createDraftLine({ id: medicineId, name }, { ...DEFAULT_CELLS, ...cells });

/** Saves a purchase. Each of `lines` has a `name` or a `medicineId`, and any cells. */
export const addTestPurchase = async (context, { lines = [{}], ...fields } = {}) => {
  const draft = createDraft({
    supplierId: fields.supplierId ?? (await addTestSupplier(context)),
    invoiceNo: 'LD/4471',
    invoiceDate: getContextDate(context),
    lines: lines.map(createTestLine),
    ...fields,
  });
  await savePurchase(context, draft);
  const purchase = await getRow(context.database, 'purchases', draft.id);
  const batchIds = purchase.lines.map(line => line.batchId);
  return { purchaseId: draft.id, supplierId: draft.supplierId, batchIds };
};

export const openTestPurchase = (context, purchaseId) =>
  createEditDraft(context.database, { purchaseId, today: getContextDate(context) });

/** Changes `cells` on the first line of a purchase and saves it. */
export const editTestPurchase = async (context, purchaseId, cells) => {
  const draft = await openTestPurchase(context, purchaseId);
  const [firstLine, ...otherLines] = draft.lines;
  await savePurchase(context, { ...draft, lines: [changeCells(firstLine, cells), ...otherLines] });
};
