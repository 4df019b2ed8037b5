import { RouteName } from '../../navigation/routeNames';
import { DoctorFormScreen } from './DoctorFormScreen';
import { DoctorsScreen } from './DoctorsScreen';

export const DOCTOR_SCREENS = {
  [RouteName.DOCTORS]: DoctorsScreen,
  [RouteName.DOCTOR_FORM]: DoctorFormScreen,
};
