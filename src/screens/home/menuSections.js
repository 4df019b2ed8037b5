import { RouteName } from '../../navigation/routeNames';

// `key` selects the texts `home:menu.sections.<key>` and `home:menu.<key>.{title,description}`.
const MENU_SECTIONS = [
  {
    key: 'buying',
    items: [
      { key: 'purchases', route: RouteName.PURCHASES, icon: 'file-document-outline' },
      { key: 'orders', route: RouteName.ORDERS, icon: 'clipboard-list-outline', isOwnerOnly: true },
      { key: 'suppliers', route: RouteName.SUPPLIERS, icon: 'truck-outline' },
    ],
  },
  {
    key: 'counter',
    items: [
      { key: 'dayEnd', route: RouteName.DAY_END, icon: 'cash-register' },
      { key: 'doctors', route: RouteName.DOCTORS, icon: 'stethoscope' },
    ],
  },
  {
    key: 'business',
    items: [
      { key: 'reports', route: RouteName.REPORTS, icon: 'chart-box-outline', isOwnerOnly: true },
      { key: 'dashboard', route: RouteName.DASHBOARD, icon: 'store-outline', isOwnerOnly: true },
      { key: 'activity', route: RouteName.ACTIVITY, icon: 'history', isOwnerOnly: true },
      { key: 'exports', route: RouteName.EXPORTS, icon: 'tray-arrow-up', isOwnerOnly: true },
    ],
  },
  {
    key: 'setup',
    items: [
      { key: 'import', route: RouteName.IMPORT, icon: 'file-import-outline', isOwnerOnly: true },
      { key: 'sync', route: RouteName.SYNC, icon: 'cloud-sync-outline' },
      { key: 'settings', route: RouteName.SETTINGS, icon: 'cog-outline' },
      { key: 'account', route: RouteName.ACCOUNT, icon: 'account-circle-outline' },
    ],
  },
];

/** Returns the sections that have at least one item for the role. */
export const listMenuSections = ({ isOwner }) =>
  MENU_SECTIONS.map(section => ({
    ...section,
    items: section.items.filter(item => isOwner || !item.isOwnerOnly),
  })).filter(section => section.items.length > 0);
