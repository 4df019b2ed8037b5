import { RouteName } from '../../navigation/routeNames';
import { NewBillScreen } from './NewBillScreen';

export const BILLING_SCREENS = {
  [RouteName.NEW_BILL]: NewBillScreen,
};
