import { RouteName } from '../../navigation/routeNames';

import { ActivityScreen } from './ActivityScreen';
import { DashboardScreen } from './DashboardScreen';
import { DayEndScreen } from './DayEndScreen';
import { ReportListScreen } from './ReportListScreen';
import { ReportsScreen } from './ReportsScreen';

export const REPORT_SCREENS = {
  [RouteName.REPORTS]: ReportsScreen,
  [RouteName.REPORT_LIST]: ReportListScreen,
  [RouteName.DASHBOARD]: DashboardScreen,
  [RouteName.DAY_END]: DayEndScreen,
  [RouteName.ACTIVITY]: ActivityScreen,
};
