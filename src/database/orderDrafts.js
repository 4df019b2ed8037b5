import { createId } from '../domain/ids';
import { MAX_ORDER_LINE_COUNT, getItemKey, pickOrderLine } from '../domain/orders';

export const createOrderRow = (write, fields) => ({
  id: createId(),
  supplierId: null,
  status: 'draft',
  lines: [],
  purchaseId: null,
  createdAt: write.now,
  sentAt: null,
  ...fields,
});

const listOpenOrders = database =>
  database.all("SELECT * FROM orders WHERE status IN ('draft', 'sent') ORDER BY createdAt");

/** Returns the `getItemKey` of every item on an open order. */
export const getOrderedItemKeys = async database =>
  new Set((await listOpenOrders(database)).flatMap(order => order.lines.map(getItemKey)));

/**
 * Returns the `orders` rows that add each of `items`, an order line with a `supplierId`, to that
 * supplier's draft. A supplier without a draft that has room gets a new one.
 */
export const prepareDraftRows = async (write, items) => {
  const storedDrafts = (await listOpenOrders(write.tx)).filter(({ status }) => status === 'draft');
  const drafts = [...storedDrafts];
  const changedDrafts = new Set();
  for (const item of items) {
    let draft = drafts.find(
      ({ supplierId, lines }) =>
        supplierId === item.supplierId && lines.length < MAX_ORDER_LINE_COUNT
    );
    if (!draft) {
      draft = createOrderRow(write, { supplierId: item.supplierId });
      drafts.push(draft);
    }
    if (!draft.lines.some(line => line.medicineId === item.medicineId && line.name === item.name)) {
      draft.lines.push(pickOrderLine(item));
      changedDrafts.add(draft);
    }
  }
  return Array.from(changedDrafts, draft =>
    storedDrafts.includes(draft) ? { id: draft.id, lines: draft.lines } : draft
  );
};
