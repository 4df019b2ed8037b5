import { RouteName } from '../../navigation/routeNames';

import { AddStockScreen } from './AddStockScreen';
import { AlertSettingsScreen } from './AlertSettingsScreen';
import { BatchScreen } from './BatchScreen';
import { BulkTaxScreen } from './BulkTaxScreen';
import { MedicineFormScreen } from './MedicineFormScreen';
import { MedicineScreen } from './MedicineScreen';

export const INVENTORY_SCREENS = {
  [RouteName.ADD_STOCK]: AddStockScreen,
  [RouteName.MEDICINE]: MedicineScreen,
  [RouteName.MEDICINE_FORM]: MedicineFormScreen,
  [RouteName.BATCH]: BatchScreen,
  [RouteName.BULK_TAX]: BulkTaxScreen,
  [RouteName.ALERT_SETTINGS]: AlertSettingsScreen,
};
