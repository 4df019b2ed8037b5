import { RouteName } from '../../navigation/routeNames';
import { AppointmentFormScreen } from './AppointmentFormScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerScreen } from './CustomerScreen';

export const CUSTOMER_SCREENS = {
  [RouteName.CUSTOMER]: CustomerScreen,
  [RouteName.CUSTOMER_FORM]: CustomerFormScreen,
  [RouteName.APPOINTMENT_FORM]: AppointmentFormScreen,
};
