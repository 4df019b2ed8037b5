import { formatDateTime, joinDetails } from '../../localization';
import { RouteName } from '../../navigation/routeNames';

// The screen that edits each table's records. The first table found in a payload is its subject.
const EDITORS = [
  { table: 'purchases', routeName: RouteName.PURCHASE_EDITOR, parameter: 'purchaseId' },
  { table: 'batches', routeName: RouteName.BATCH, parameter: 'batchId' },
  { table: 'medicines', routeName: RouteName.MEDICINE_FORM, parameter: 'medicineId' },
  { table: 'customers', routeName: RouteName.CUSTOMER_FORM, parameter: 'customerId' },
  { table: 'suppliers', routeName: RouteName.SUPPLIER_FORM, parameter: 'supplierId' },
  { table: 'doctors', routeName: RouteName.DOCTOR_FORM, parameter: 'doctorId' },
  { table: 'appointments', routeName: RouteName.APPOINTMENT_FORM, parameter: 'appointmentId' },
  { table: 'orders', routeName: RouteName.ORDER, parameter: 'orderId' },
  { table: 'stores', routeName: RouteName.STORE_PROFILE, parameter: 'storeId' },
];

// An invalid value is reported as `payload.<table>.<row index>.<field>: ...`.
const REFUSED_ROW_PATTERN = /^payload\.(\w+)\.(\d+)/;

/** Returns a title such as "Bill NM-A1-004813" or "Customer Asha Verma". */
export const getChangeTitle = ({ type, payload }, t) => {
  const [recordName] = type.split('.');
  const kind = t([type.replace('.', '_'), recordName, 'other'].map(key => `sync:records.${key}`));
  const [row] = Object.values(payload).find(rows => rows.length === 1) ?? [];
  const name = row?.number ?? row?.invoiceNo ?? row?.name;
  return name ? `${kind} ${name}` : kind;
};

export const getChangeSubtitle = change =>
  joinDetails(formatDateTime(change.editedAt), change.authorName);

export const getReasonMessage = (reasonCode, t) =>
  t([`sync:reasons.${reasonCode}`, 'sync:reasons.unknown']);

/** Returns the `navigate` arguments of the screen that corrects a refused change, or null. */
export const getCorrectionRoute = ({ payload, reasonCode, reasonDetail }) => {
  if (reasonCode === 'invoice_prefix_taken') {
    return [RouteName.INVOICE_SETTINGS];
  }
  const [, refusedTable, refusedIndex = 0] = REFUSED_ROW_PATTERN.exec(reasonDetail ?? '') ?? [];
  const editor = EDITORS.find(({ table }) =>
    refusedTable ? table === refusedTable : table in payload
  );
  const row = editor && payload[editor.table]?.[refusedIndex];
  return row ? [editor.routeName, { [editor.parameter]: row.id }] : null;
};
