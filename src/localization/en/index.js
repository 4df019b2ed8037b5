import accounts from './accounts.json';
import billing from './billing.json';
import common from './common.json';
import customers from './customers.json';
import doctors from './doctors.json';
import exportTexts from './exports.json';
import home from './home.json';
import importing from './importing.json';
import inventory from './inventory.json';
import invoices from './invoices.json';
import orders from './orders.json';
import purchases from './purchases.json';
import reports from './reports.json';
import returns from './returns.json';
import scanning from './scanning.json';
import settings from './settings.json';
import shell from './shell.json';
import suppliers from './suppliers.json';
import sync from './sync.json';

export const englishResources = {
  accounts,
  billing,
  common,
  customers,
  doctors,
  exports: exportTexts,
  home,
  importing,
  inventory,
  invoices,
  orders,
  purchases,
  reports,
  returns,
  scanning,
  settings,
  shell,
  suppliers,
  sync,
};
