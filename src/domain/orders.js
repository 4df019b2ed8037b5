import { normalizeSearchText } from './searchText';

/** An item on an order with one of these statuses is not ordered again. */
export const OPEN_STATUSES = ['draft', 'sent'];

export const MAX_ORDER_LINE_COUNT = 1000;

export const isOrderOpen = order => OPEN_STATUSES.includes(order.status);

/** An item outside the catalogue is known by its name. */
export const getItemKey = ({ medicineId, name }) => medicineId ?? normalizeSearchText(name);

/** Returns `line` without the fields that reading an order adds. */
export const pickOrderLine = ({ medicineId, name, packCount }) => ({ medicineId, name, packCount });

/** Returns the packs of `line` that `purchaseLines`, each with its `medicine`, did not deliver. */
export const countUndeliveredPacks = (line, purchaseLines) => {
  const isSameItem = ({ medicine }) =>
    line.medicineId
      ? medicine.id === line.medicineId
      : normalizeSearchText(medicine.name) === normalizeSearchText(line.name);
  const deliveredCount = purchaseLines
    .filter(isSameItem)
    .reduce((sum, { packCount, freePackCount }) => sum + packCount + freePackCount, 0);
  return Math.max(0, line.packCount - Math.round(deliveredCount));
};

/** Returns the message key of what keeps `order` from being sent, or null. */
export const findSendingProblem = ({ supplierId, lines }) => {
  if (lines.length === 0) {
    return 'orders:errors.missingLines';
  }
  return supplierId ? null : 'orders:errors.missingSupplier';
};
