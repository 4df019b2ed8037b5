import { RuleError } from '../domain/errors';
import {
  MAX_ORDER_LINE_COUNT,
  OPEN_STATUSES,
  countUndeliveredPacks,
  findSendingProblem,
  getItemKey,
  isOrderOpen,
  pickOrderLine,
} from '../domain/orders';
import { assertIsOwner } from '../domain/roles';
import { assertValidQuantity } from '../domain/stockRules';

import { runWrite } from './changes';
import { listStockedMedicines } from './medicines';
import { createOrderRow, getOrderedItemKeys, prepareDraftRows } from './orderDrafts';
import { getPurchase } from './purchases';
import { getRow, pickChangedFields } from './rows';

/** `filter` is open, received or cancelled. Drafts come first, and an empty order is left out. */
export const listOrders = (database, { filter = 'open', limit = -1, offset = 0 } = {}) =>
  database.all(
    `SELECT orders.*, suppliers.name AS supplierName
    FROM orders LEFT JOIN suppliers ON suppliers.id = supplierId
    WHERE status IN (SELECT value FROM json_each(?)) AND lines != '[]'
    ORDER BY status, supplierId IS NULL, createdAt DESC, supplierName LIMIT ? OFFSET ?`,
    [JSON.stringify(filter === 'open' ? OPEN_STATUSES : [filter]), limit, offset]
  );

/** Adds its `medicine`, with stock, to each of `lines`; null for an item outside the catalogue. */
const joinStockedMedicines = async (database, { lines, today }) => {
  const medicineIds = lines.map(line => line.medicineId);
  const medicines = await listStockedMedicines(database, { medicineIds, today });
  const medicinesById = new Map(medicines.map(medicine => [medicine.id, medicine]));
  return lines.map(line => ({ ...line, medicine: medicinesById.get(line.medicineId) ?? null }));
};

/**
 * Returns an order with its `supplier` and `purchase`, or null. Each line has its `medicine`,
 * `undeliveredCount`, and `isReorderable`: the order is closed and no open one lists the item.
 */
export const getOrder = async (database, { orderId, today }) => {
  const order = await getRow(database, 'orders', orderId);
  if (order === null) {
    return null;
  }
  const purchase =
    order.purchaseId && (await getPurchase(database, { purchaseId: order.purchaseId }));
  const orderedKeys = isOrderOpen(order) ? null : await getOrderedItemKeys(database);
  const lines = await joinStockedMedicines(database, { lines: order.lines, today });
  return {
    ...order,
    supplier: await getRow(database, 'suppliers', order.supplierId),
    purchase,
    lines: lines.map(line => {
      const undeliveredCount = countUndeliveredPacks(line, purchase?.lines ?? []);
      const isUnordered = orderedKeys !== null && !orderedKeys.has(getItemKey(line));
      return { ...line, undeliveredCount, isReorderable: undeliveredCount > 0 && isUnordered };
    }),
  };
};

const runOrderWrite = (context, performWrite) =>
  runWrite(context, write => {
    assertIsOwner(context.user);
    return performWrite(write);
  });

/** Resolves to the id of the supplier's draft, which is created if there is none. */
export const openOrderDraft = (context, { supplierId }) =>
  runOrderWrite(context, async write => {
    const draft = await write.tx.get(
      "SELECT id FROM orders WHERE status = 'draft' AND supplierId = ?",
      [supplierId]
    );
    if (draft) {
      return draft.id;
    }
    const order = createOrderRow(write, { supplierId });
    await write.commit('order.save', { orders: [order] });
    return order.id;
  });

const prepareOrderEdit = async (write, { orderId, lines, ...fields }) => {
  const stored = await getRow(write.tx, 'orders', orderId);
  if (!isOrderOpen(stored)) {
    throw new RuleError('orders:errors.closed');
  }
  if (lines?.length > MAX_ORDER_LINE_COUNT) {
    throw new RuleError('orders:errors.tooManyLines', { maximum: MAX_ORDER_LINE_COUNT });
  }
  lines?.forEach(line => assertValidQuantity(line.packCount));
  const edit = pickChangedFields(stored, { ...fields, lines: lines?.map(pickOrderLine) });
  if (edit?.status !== 'sent') {
    return edit;
  }
  const problemKey = findSendingProblem({ ...stored, ...edit });
  if (problemKey) {
    throw new RuleError(problemKey);
  }
  return { ...edit, sentAt: write.now };
};

/** Changes the `lines`, `supplierId`, `status` or `purchaseId` of an open order. */
export const updateOrder = (context, changes) =>
  runOrderWrite(context, async write => {
    const edit = await prepareOrderEdit(write, changes);
    if (edit) {
      await write.commit('order.save', { orders: [edit] });
    }
  });

/**
 * Saves `lines` without `movedLine`, which goes to the draft for `supplierId`. That supplier
 * becomes the medicine's preferred one.
 */
export const moveOrderLine = (context, { orderId, lines, movedLine, supplierId }) =>
  runOrderWrite(context, async write => {
    const otherLines = lines.filter(line => getItemKey(line) !== getItemKey(movedLine));
    const edit = await prepareOrderEdit(write, { orderId, lines: otherLines });
    if (edit) {
      await write.commit('order.save', { orders: [edit] });
    }
    const orders = await prepareDraftRows(write, [{ ...movedLine, supplierId }]);
    if (orders.length > 0) {
      await write.commit('order.save', { orders });
    }
    if (movedLine.medicineId) {
      await write.commit('medicine.save', {
        medicines: [{ id: movedLine.medicineId, preferredSupplierId: supplierId }],
      });
    }
  });

/** Adds what a closed order did not deliver to the supplier's draft, and resolves to its id. */
export const reorderUndelivered = (context, { orderId }) =>
  runOrderWrite(context, async write => {
    const { supplierId, lines } = await getOrder(write.tx, { orderId, today: write.today });
    const items = lines
      .filter(line => line.isReorderable)
      .map(line => ({ ...line, packCount: line.undeliveredCount, supplierId }));
    const orders = await prepareDraftRows(write, items);
    if (orders.length > 0) {
      await write.commit('order.save', { orders });
    }
    return orders[0]?.id ?? null;
  });
