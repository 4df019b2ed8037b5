import { RouteName } from '../../navigation/routeNames';

import { ExportsScreen } from './ExportsScreen';

export const EXPORT_SCREENS = { [RouteName.EXPORTS]: ExportsScreen };
