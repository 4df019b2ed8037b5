import { RouteName } from '../../navigation/routeNames';
import { ScanForBillScreen } from './ScanForBillScreen';
import { ScanForStockScreen } from './ScanForStockScreen';
import { ScanPurchaseScreen } from './ScanPurchaseScreen';

export const SCANNING_SCREENS = {
  [RouteName.SCAN_FOR_BILL]: ScanForBillScreen,
  [RouteName.SCAN_FOR_STOCK]: ScanForStockScreen,
  [RouteName.SCAN_PURCHASE]: ScanPurchaseScreen,
};
