import { RouteName } from '../../navigation/routeNames';
import { InvoiceSettingsScreen } from './InvoiceSettingsScreen';
import { PrinterSettingsScreen } from './PrinterSettingsScreen';
import { SettingsScreen } from './SettingsScreen';
import { StoreProfileScreen } from './StoreProfileScreen';

export const SETTINGS_SCREENS = {
  [RouteName.SETTINGS]: SettingsScreen,
  [RouteName.STORE_PROFILE]: StoreProfileScreen,
  [RouteName.INVOICE_SETTINGS]: InvoiceSettingsScreen,
  [RouteName.PRINTER_SETTINGS]: PrinterSettingsScreen,
};
