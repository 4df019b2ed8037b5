import { RouteName } from '../../navigation/routeNames';

import { ImportPurchaseScreen } from './ImportPurchaseScreen';
import { ImportScreen } from './ImportScreen';

export const IMPORT_SCREENS = {
  [RouteName.IMPORT]: ImportScreen,
  [RouteName.IMPORT_PURCHASE]: ImportPurchaseScreen,
};
