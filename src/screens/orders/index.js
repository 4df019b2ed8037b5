import { RouteName } from '../../navigation/routeNames';

import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ReorderSuggestionsScreen } from './ReorderSuggestionsScreen';

export const ORDER_SCREENS = {
  [RouteName.ORDERS]: OrdersScreen,
  [RouteName.ORDER]: OrderScreen,
  [RouteName.REORDER_SUGGESTIONS]: ReorderSuggestionsScreen,
};
