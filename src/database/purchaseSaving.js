import { RuleError } from '../domain/errors';
import { createMedicineRow } from '../domain/medicines';
import { calculatePurchaseRates } from '../domain/purchaseTotals';
import { hasOwnerRole } from '../domain/roles';
import { normalizeSearchText } from '../domain/searchText';
import { parsePack } from '../parsing/packs';
import { calculateDraftTotals, findDraftErrors } from '../purchasing/draftReview';
import { listLineErrors } from '../purchasing/lineReview';

import { runWrite } from './changes';
import { commitColumnMapping } from './columnMappings';
import { findMedicinesByName } from './medicines';
import {
  listDetachedBatchRows,
  prepareBatchRows,
  prepareMovements,
  preparePurchaseLines,
} from './purchaseBatches';
import { prepareAliasRows } from './purchaseMatching';
import { getRow, listRowsById, pickChangedFields } from './rows';
import { getStoreProfile } from './storeProfile';

const assertValidDraft = (draft, totals, today) => {
  const [errorKey] = [
    ...draft.lines.flatMap(listLineErrors).map(error => error.key),
    ...Object.values(findDraftErrors(draft, totals, today)),
  ];
  if (errorKey) {
    throw new RuleError(errorKey);
  }
};

const createLineMedicine = ({ medicine, medicineEdits, unitsPerPack, gstRate }) => {
  const name = medicine.name.trim();
  const { packUnit, looseUnit } = parsePack(unitsPerPack, name);
  const { manufacturer, hsn } = medicine;
  const fields = { name, manufacturer, hsn, gstRate, unitsPerPack, packUnit, looseUnit };
  return createMedicineRow({ ...fields, ...medicineEdits });
};

/**
 * Returns each line's medicine, and the payload rows that create or change them. A new item whose
 * name exists, in the catalogue or on an earlier line, is that medicine.
 */
const prepareMedicines = async (tx, lines) => {
  const knownIds = lines.map(line => line.medicine.id).filter(Boolean);
  const knownRows = await listRowsById(tx, 'medicines', knownIds);
  const newRowsByName = new Map();
  const editsById = new Map();
  const medicines = [];
  for (const line of lines) {
    const storedRow =
      knownRows.find(row => row.id === line.medicine.id) ??
      (await findMedicinesByName(tx, line.medicine.name))[0];
    if (storedRow) {
      // New stock restores an archived medicine, and gives a rate to one that cannot be sold yet.
      const defaults = line.original
        ? {}
        : { gstRate: storedRow.gstRate ?? line.gstRate, archivedAt: null };
      const edit = pickChangedFields(storedRow, { ...defaults, ...line.medicineEdits });
      if (edit) {
        editsById.set(edit.id, { ...editsById.get(edit.id), ...edit });
      }
      medicines.push(storedRow);
    } else {
      const nameKey = normalizeSearchText(line.medicine.name);
      newRowsByName.set(nameKey, newRowsByName.get(nameKey) ?? createLineMedicine(line));
      medicines.push(newRowsByName.get(nameKey));
    }
  }
  return { medicines, medicineRows: [...newRowsByName.values(), ...editsById.values()] };
};

const commitPurchase = async (write, draft, stored) => {
  const totals = calculateDraftTotals(draft);
  assertValidDraft(draft, totals, write.today);
  const storedLines = stored?.lines ?? [];
  const { medicines, medicineRows } = await prepareMedicines(write.tx, draft.lines);
  const purchase = {
    id: draft.id,
    supplierId: draft.supplierId,
    invoiceNo: draft.invoiceNo.trim(),
    invoiceDate: draft.invoiceDate,
    lines: await preparePurchaseLines(write.tx, { draft, medicines, storedLines }),
    footerDiscountPaise: draft.footerDiscountPaise ?? 0,
    taxablePaise: totals.taxablePaise,
    taxPaise: totals.taxPaise,
    totalPaise: totals.totalPaise,
    printedTotalPaise: draft.printedTotalPaise,
    photoFileIds: draft.photoFileIds,
    ...(stored ? { createdAt: stored.createdAt, createdBy: stored.createdBy } : write.stamp),
  };
  const { gstScheme } = await getStoreProfile(write.tx);
  const storedRates = stored ? calculatePurchaseRates(stored, gstScheme) : [];
  const { batches, priceChanges } = await prepareBatchRows(write, {
    draft,
    medicines,
    purchase,
    rates: calculatePurchaseRates(purchase, gstScheme),
    storedRates: new Map(storedLines.map((line, index) => [line.batchId, storedRates[index]])),
    storedSupplierId: stored?.supplierId,
  });
  await write.commit('purchase.save', {
    purchases: [purchase],
    medicines: medicineRows,
    batches: [...batches, ...listDetachedBatchRows(storedLines, purchase.lines)],
    priceChanges,
    stockMovements: await prepareMovements(write, purchase, storedLines),
    supplierItemAliases: await prepareAliasRows(write.tx, { ...draft, medicines }),
  });
};

/**
 * Creates or replaces the purchase `draft.id` and moves stock by the difference. The draft of a new
 * purchase is saved once; a second call does nothing.
 */
export const savePurchase = (context, draft) =>
  runWrite(context, async write => {
    const stored = await getRow(write.tx, 'purchases', draft.id);
    if (stored && draft.source !== 'saved') {
      return;
    }
    await commitPurchase(write, draft, stored);
    if (draft.columnMapping) {
      await commitColumnMapping(write, draft.supplierId, draft.columnMapping);
    }
    // The server refuses orders from staff, who may finish a draft that the owner began.
    if (draft.orderId && hasOwnerRole(context.user)) {
      await write.commit('order.save', {
        orders: [{ id: draft.orderId, status: 'received', purchaseId: draft.id }],
      });
    }
  });

/** Takes a purchase's stock back. It stays in the list, without lines or amounts. */
export const cancelPurchase = (context, { purchaseId }) =>
  runWrite(context, async write => {
    const stored = await getRow(write.tx, 'purchases', purchaseId);
    const amounts = { footerDiscountPaise: 0, taxablePaise: 0, taxPaise: 0, totalPaise: 0 };
    const purchase = { ...stored, ...amounts, printedTotalPaise: null, lines: [] };
    await write.commit('purchase.save', {
      purchases: [purchase],
      batches: listDetachedBatchRows(stored.lines, []),
      stockMovements: await prepareMovements(write, purchase, stored.lines),
    });
  });
