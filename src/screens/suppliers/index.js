import { RouteName } from '../../navigation/routeNames';

import { ExpiryReturnsScreen } from './ExpiryReturnsScreen';
import { SupplierFormScreen } from './SupplierFormScreen';
import { SupplierScreen } from './SupplierScreen';
import { SuppliersScreen } from './SuppliersScreen';

export const SUPPLIER_SCREENS = {
  [RouteName.SUPPLIERS]: SuppliersScreen,
  [RouteName.SUPPLIER]: SupplierScreen,
  [RouteName.SUPPLIER_FORM]: SupplierFormScreen,
  [RouteName.EXPIRY_RETURNS]: ExpiryReturnsScreen,
};
