import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { ACCOUNT_SCREENS } from '../screens/accounts';
import { BILLING_SCREENS } from '../screens/billing';
import { CUSTOMER_SCREENS } from '../screens/customers';
import { DOCTOR_SCREENS } from '../screens/doctors';
import { EXPORT_SCREENS } from '../screens/exports';
import { IMPORT_SCREENS } from '../screens/importing';
import { INVENTORY_SCREENS } from '../screens/inventory';
import { StockAlertScheduler } from '../screens/inventory/StockAlertScheduler';
import { INVOICE_SCREENS } from '../screens/invoices';
import { ORDER_SCREENS } from '../screens/orders';
import { PURCHASE_SCREENS } from '../screens/purchases';
import { REPORT_SCREENS } from '../screens/reports';
import { RETURN_SCREENS } from '../screens/returns';
import { SCANNING_SCREENS } from '../screens/scanning';
import { SETTINGS_SCREENS } from '../screens/settings';
import { SUPPLIER_SCREENS } from '../screens/suppliers';
import { SYNC_SCREENS } from '../screens/sync';
import { selectSyncSummary } from '../slices/syncStatus';
import { SyncIndicatorContext } from '../widgets';

import { AppStack } from './AppStack';
import { navigationRef } from './navigationRef';
import { RouteName } from './routeNames';
import { StoreTabs } from './StoreTabs';

const STORE_SCREENS = {
  [RouteName.TABS]: StoreTabs,
  ...ACCOUNT_SCREENS,
  ...BILLING_SCREENS,
  ...CUSTOMER_SCREENS,
  ...DOCTOR_SCREENS,
  ...EXPORT_SCREENS,
  ...IMPORT_SCREENS,
  ...INVENTORY_SCREENS,
  ...INVOICE_SCREENS,
  ...ORDER_SCREENS,
  ...PURCHASE_SCREENS,
  ...REPORT_SCREENS,
  ...RETURN_SCREENS,
  ...SCANNING_SCREENS,
  ...SETTINGS_SCREENS,
  ...SUPPLIER_SCREENS,
  ...SYNC_SCREENS,
};

const openSyncScreen = () => navigationRef.navigate(RouteName.SYNC);

const SyncIndicatorProvider = ({ children }) => {
  const status = useSelector(selectSyncSummary);
  const unsentCount = useSelector(state => state.syncStatus.unsentCount);
  const failedCount = useSelector(state => state.syncStatus.failedCount);
  const indicator = useMemo(
    () => ({ status, unsentCount, failedCount, onPress: openSyncScreen }),
    [failedCount, status, unsentCount]
  );
  return <SyncIndicatorContext value={indicator}>{children}</SyncIndicatorContext>;
};

/** Every screen of an open store. */
export const StoreStack = () => (
  <SyncIndicatorProvider>
    <AppStack screens={STORE_SCREENS}>
      <StockAlertScheduler />
    </AppStack>
  </SyncIndicatorProvider>
);
