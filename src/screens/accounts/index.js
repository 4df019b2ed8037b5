import { RouteName } from '../../navigation/routeNames';

import { AccountScreen } from './account/AccountScreen';
import { ResetPasswordScreen } from './signIn/ResetPasswordScreen';
import { SignInScreen } from './signIn/SignInScreen';
import { SignUpScreen } from './signIn/SignUpScreen';
import { StaffScreen } from './staff/StaffScreen';
import { CreateStoreScreen } from './stores/CreateStoreScreen';
import { JoinStoreScreen } from './stores/JoinStoreScreen';

export const SIGNED_OUT_SCREENS = {
  [RouteName.SIGN_IN]: SignInScreen,
  [RouteName.SIGN_UP]: SignUpScreen,
  [RouteName.RESET_PASSWORD]: ResetPasswordScreen,
};

export const STORE_SETUP_SCREENS = {
  [RouteName.CREATE_STORE]: CreateStoreScreen,
  [RouteName.JOIN_STORE]: JoinStoreScreen,
  [RouteName.ACCOUNT]: AccountScreen,
};

export const ACCOUNT_SCREENS = { ...STORE_SETUP_SCREENS, [RouteName.STAFF]: StaffScreen };
