import { allocateBatchRows } from './batches';
import { sliceLineFigures } from './billTotals';
import { findLineBatch, sumBatchQuantity } from './cart';
import { createId } from './ids';

// A bill keeps copies of its seller, buyer and items, so that a reprint never changes.
const SELLER_FIELDS = [
  'name',
  'address',
  'phone',
  'gstin',
  'drugLicence',
  'stateCode',
  'gstScheme',
  'upiId',
  'footerText',
  'logoFileId',
];
const BUYER_FIELDS = ['name', 'phone', 'address', 'gstin'];
const PRESCRIPTION_FIELDS = ['doctorName', 'doctorAddress', 'patientName', 'patientAddress'];

const copyFields = (record, fields) =>
  record ? Object.fromEntries(fields.map(field => [field, record[field] ?? null])) : null;

/** Returns the columns of a `bills` row that follow from a cart and its `reviewCart` result. */
export const createBillFields = (cart, { totals, payment }, { store, customer }) => {
  const { lines, ...figures } = totals;
  return {
    id: cart.billId,
    customerId: customer?.id ?? null,
    doctorId: cart.prescription?.doctorId ?? null,
    seller: copyFields(store, SELLER_FIELDS),
    buyer: copyFields(customer, BUYER_FIELDS),
    prescription: copyFields(cart.prescription, PRESCRIPTION_FIELDS),
    ...figures,
    paidPaise: payment.paidPaise,
    changePaise: payment.changePaise,
    mode: payment.mode,
    tenders: payment.tenders,
  };
};

/** Returns the batch rows that supply `line`, after `earlierLines` have taken their units. */
const allocateLine = (line, earlierLines, batch) => {
  const takenRows = allocateBatchRows(batch, sumBatchQuantity(earlierLines, batch));
  const rows = batch.rows.map(row => ({
    ...row,
    quantity: row.quantity - (takenRows.find(({ id }) => id === row.id)?.quantity ?? 0),
  }));
  return allocateBatchRows({ rows }, line.quantity);
};

/** Returns a reviewed cart's `billLines` rows: one for each batch row that a line spans. */
export const createBillLines = (billId, { lines, totals }, { medicinesById }) =>
  lines.flatMap((line, position) => {
    const medicine = medicinesById[line.medicineId];
    const batch = findLineBatch(medicine.batches, line);
    const lineFigures = { ...totals.lines[position], quantity: line.quantity };
    let slicedQuantity = 0;
    return allocateLine(line, lines.slice(0, position), batch).map(row => {
      const figures = sliceLineFigures(lineFigures, slicedQuantity, row.quantity);
      slicedQuantity += row.quantity;
      return {
        id: createId(),
        billId,
        position,
        medicineId: medicine.id,
        batchId: row.id,
        name: medicine.name,
        manufacturer: medicine.manufacturer,
        hsn: medicine.hsn,
        schedule: medicine.schedule,
        batchNo: batch.batchNo,
        expiry: batch.expiry,
        unitsPerPack: batch.unitsPerPack,
        packUnit: medicine.packUnit,
        looseUnit: medicine.looseUnit,
        quantity: row.quantity,
        mrpPaise: batch.mrpPaise,
        discountBasisPoints: line.discountBasisPoints,
        gstRate: line.gstRate,
        ...figures,
        costAtSalePaise: row.purchaseRatePaise,
      };
    });
  });
