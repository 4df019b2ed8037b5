import { RouteName } from '../../navigation/routeNames';
import { SaleReturnScreen } from './SaleReturnScreen';

export const RETURN_SCREENS = { [RouteName.SALE_RETURN]: SaleReturnScreen };
