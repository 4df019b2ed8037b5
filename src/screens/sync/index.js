import { RouteName } from '../../navigation/routeNames';

import { SyncScreen } from './SyncScreen';

export const SYNC_SCREENS = { [RouteName.SYNC]: SyncScreen };
