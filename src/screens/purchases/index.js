import { RouteName } from '../../navigation/routeNames';

import { PurchaseEditorScreen } from './PurchaseEditorScreen';
import { PurchasesScreen } from './PurchasesScreen';

export const PURCHASE_SCREENS = {
  [RouteName.PURCHASES]: PurchasesScreen,
  [RouteName.PURCHASE_EDITOR]: PurchaseEditorScreen,
};
