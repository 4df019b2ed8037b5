import { seedBilling } from './billing';
import { seedCustomers } from './customers';
import { seedDoctors } from './doctors';
import { seedPurchases } from './purchases';
import { seedReports } from './reports';
import { seedSettings } from './settings';
import { seedStock } from './stock';

/** The seeders of the demo pharmacy. Each may use the records of those before it. */
export const SEEDERS = [
  seedSettings,
  seedDoctors,
  seedStock,
  seedPurchases,
  seedBilling,
  seedCustomers,
  seedReports,
];
