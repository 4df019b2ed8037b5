import { act, screen, waitFor } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { createRandom } from '../../dev/demo/random';
import { SEEDERS } from '../../dev/demo/seeders';
import { generateOrders } from '../../src/database/orderGeneration';
import { addDays, getBusinessDate } from '../../src/domain/dates';
import { i18n } from '../../src/localization';
import { navigationRef } from '../../src/navigation/navigationRef';
import { RouteName } from '../../src/navigation/routeNames';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { renderFreshApp, renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const TEST_TIMEOUT_MS = 300_000;
// A route in one of these states shows none of its own controls.
const FAILURE_TITLE_KEYS = ['states.errorTitle', 'states.missingTitle', 'shell:crash.title'];

const server = setUpTestServer();

const SIGNED_OUT_ROUTES = [RouteName.SIGN_IN, RouteName.SIGN_UP, RouteName.RESET_PASSWORD];
const TAB_ROUTES = [
  RouteName.HOME,
  RouteName.BILLS,
  RouteName.INVENTORY,
  RouteName.CUSTOMERS,
  RouteName.MENU,
];
const STACK_ROUTES = Object.values(RouteName).filter(
  name => ![RouteName.TABS, ...SIGNED_OUT_ROUTES, ...TAB_ROUTES].includes(name)
);

const seedDemoStore = async deviceContext => {
  const now = Date.now();
  let currentTime;
  const setTime = instant => {
    currentTime = instant;
  };
  const context = { ...deviceContext, clock: { now: () => currentTime } };
  for (const seed of SEEDERS) {
    setTime(now);
    await seed(context, {
      random: createRandom(1),
      setTime,
      now,
      isMainStore: true,
      staffContext: context,
    });
  }
  await generateOrders(deviceContext);
};

/** Returns the parameters of each route that shows a record. Other routes open without any. */
const loadParamsByRoute = async database => {
  const getFirstId = async source => (await database.get(`SELECT id FROM ${source} LIMIT 1`)).id;
  const billId = await getFirstId("bills WHERE status = 'active'");
  const medicineId = await getFirstId('medicines');
  const today = getBusinessDate(Date.now());
  return {
    [RouteName.NEW_BILL]: { repeatBillId: billId },
    [RouteName.INVOICE]: { billId },
    [RouteName.SALE_RETURN]: { billId },
    [RouteName.CREDIT_NOTE]: { saleReturnId: await getFirstId('saleReturns') },
    [RouteName.MEDICINE]: { medicineId },
    [RouteName.MEDICINE_FORM]: { medicineId },
    [RouteName.BATCH]: { batchId: await getFirstId('batches WHERE quantity > 0') },
    [RouteName.PURCHASE_EDITOR]: { purchaseId: await getFirstId('purchases') },
    [RouteName.SUPPLIER]: { supplierId: await getFirstId('suppliers') },
    [RouteName.ORDER]: { orderId: await getFirstId("orders WHERE status = 'draft'") },
    [RouteName.CUSTOMER]: { customerId: await getFirstId('customers WHERE duesPaise > 0') },
    [RouteName.REPORT_LIST]: {
      list: 'bills',
      options: { range: { startDate: addDays(today, -30), endDate: today } },
    },
  };
};

const waitForLoadedRoute = routeName =>
  waitFor(() => {
    expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
    expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(0);
  });

const listVisibleFailures = () =>
  FAILURE_TITLE_KEYS.map(key => i18n.t(key)).filter(title => screen.queryByText(title));

/** Returns `<route>: <finding>` for each unlabelled control and each route that did not open. */
const auditRoutes = async (routeNames, openRoute) => {
  const findings = [];
  for (const routeName of routeNames) {
    await openRoute(routeName);
    await waitForLoadedRoute(routeName);
    const routeFindings = [...listVisibleFailures(), ...findUnlabelledControls(screen.root)];
    findings.push(...routeFindings.map(finding => `${routeName}: ${finding}`));
  }
  return findings;
};

test('every control of the signed-out routes has a role and a label', async () => {
  const app = await renderFreshApp(server);

  expect(await auditRoutes(SIGNED_OUT_ROUTES, app.navigate)).toEqual([]);
});

// A route that is added to `RouteName` is visited too, and fails if it needs parameters.
test(
  'every control of every other route has a role and a label',
  async () => {
    const app = await renderOwnerApp(server, { arrange: seedDemoStore });
    const paramsByRoute = await loadParamsByRoute(app.context.database);
    const openTab = routeName => app.navigate(RouteName.TABS, { screen: routeName });
    const openAboveTabs = name =>
      act(async () =>
        navigationRef.reset({
          routes: [
            { name: RouteName.TABS, params: { screen: RouteName.MENU } },
            { name, params: paramsByRoute[name] },
          ],
        })
      );

    const findings = [
      ...(await auditRoutes(TAB_ROUTES, openTab)),
      ...(await auditRoutes(STACK_ROUTES, openAboveTabs)),
    ];

    expect(findings).toEqual([]);
  },
  TEST_TIMEOUT_MS
);
