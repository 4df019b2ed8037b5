import { BILLING_STATEMENTS } from './billingTables';
import { CUSTOMER_STATEMENTS } from './customerTables';
import { IMPORT_STATEMENTS } from './importTables';
import { ORDER_STATEMENTS } from './orderTables';
import { PURCHASE_STATEMENTS } from './purchaseTables';
import { REPORT_STATEMENTS } from './reportTables';
import { SEARCH_STATEMENTS } from './searchTables';
import { STOCK_STATEMENTS } from './stockTables';
import { STORE_STATEMENTS } from './storeTables';
import { SYNC_STATEMENTS } from './syncTables';

// No table declares a foreign key: a download delivers rows in any order, and the server has
// already checked their references.
export const INITIAL_STATEMENTS = [
  ...SYNC_STATEMENTS,
  ...STORE_STATEMENTS,
  ...STOCK_STATEMENTS,
  ...SEARCH_STATEMENTS,
  ...BILLING_STATEMENTS,
  ...CUSTOMER_STATEMENTS,
  ...PURCHASE_STATEMENTS,
  ...ORDER_STATEMENTS,
  ...REPORT_STATEMENTS,
  ...IMPORT_STATEMENTS,
];
