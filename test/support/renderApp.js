import { act, configure, render, waitFor } from '@testing-library/react-native';
import { signUpOwner, signUpStaff } from '../../dev/headless/accounts';
import { arrangeStore, getContextUser } from '../../dev/headless/headlessDevice';
import { saveSession } from '../../dev/headless/storedSession';
import { createControls } from '../../dev/standIns/controls';
import { App, getRuntime } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { RouteName } from '../../src/navigation/routeNames';
import { createStoreContext } from '../../src/sync/storeFiles';
import { startNetworkProxy } from './networkProxy';
import { createTestServices } from './testServices';

const ASYNC_TIMEOUT_MS = 15_000;

const proxies = [];

configure({ asyncUtilTimeout: ASYNC_TIMEOUT_MS });

// Sync and live queries update the screens in the background, outside `act`.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => Promise.all(proxies.splice(0).map(proxy => proxy.close())));

const waitForRoute = routeName =>
  waitFor(() =>
    expect(navigationRef.isReady() && navigationRef.getCurrentRoute()?.name).toBe(routeName)
  );

/** Returns a device whose requests pass through a proxy that follows `controls.isOnline`. */
const installApp = async (server, initialControls) => {
  const controls = createControls(initialControls);
  const proxy = await startNetworkProxy(server.url, controls);
  proxies.push(proxy);

  const app = {
    ...createTestServices({ apiUrl: proxy.url, controls }),

    /** Navigates in the app that was opened last. */
    navigate: (routeName, params) => act(async () => navigationRef.navigate(routeName, params)),

    /** Waits until the server has every change of this device and no sync is running. */
    waitForSync: () =>
      waitFor(() =>
        expect(getRuntime(app.services).reduxStore.getState().syncStatus).toMatchObject({
          isSyncing: false,
          unsentCount: 0,
          errorCode: null,
        })
      ),

    /** Starts the app on what the device has stored, and waits for its first screen. */
    async launch() {
      const previousNavigation = navigationRef.current;
      app.view = render(<App services={app.services} />);
      await waitFor(() => {
        expect(navigationRef.current === previousNavigation).toBe(false);
        expect(navigationRef.isReady()).toBe(true);
      });
      if (app.account) {
        const storeFile = await getRuntime(app.services).storeFiles.open(app.account.storeId);
        app.context = createStoreContext(storeFile, getContextUser(app.account));
      }
    },

    /** Ends the app and launches it again. Only storage, keychain and SQLite files remain. */
    async restart() {
      await getRuntime(app.services).persistor.flush();
      app.view.unmount();
      app.services = { ...app.services };
      await app.launch();
    },
  };
  return app;
};

const renderSignedInApp = async (server, account, { isOnline = true, ...initialControls } = {}) => {
  const app = Object.assign(await installApp(server, initialControls), { account });
  await saveSession(server.url, account, app.services);
  await app.launch();
  await waitForRoute(RouteName.HOME);
  await app.waitForSync();
  // The first download needs the network.
  await act(async () => app.controls.update({ isOnline }));
  return app;
};

const renderNewStore = async (server, { store, arrange, controls } = {}, getAccount) => {
  const owner = await signUpOwner(server.url, { store });
  const account = await getAccount(owner);
  const arranged = arrange && (await arrangeStore(server.url, owner, arrange));
  return Object.assign(await renderSignedInApp(server, account, controls), { owner, arranged });
};

/** Opens a new installation, signed out. */
export const renderFreshApp = async (server, { controls } = {}) => {
  const app = await installApp(server, controls);
  await app.launch();
  return app;
};

/**
 * Opens Home as the owner of a new store.
 *
 * @param {{store?: object, arrange?: Function, controls?: object}} [options] `arrange(context)`
 *   writes as the owner on another device, which syncs before the app opens.
 */
export const renderOwnerApp = (server, options) => renderNewStore(server, options, owner => owner);

/** Opens Home as a staff member of a new store. Takes the options of `renderOwnerApp`. */
export const renderStaffApp = (server, options) =>
  renderNewStore(server, options, owner => signUpStaff(server.url, owner));

/** Opens Home on another installation, as `account`. `screen` then refers to that one. */
export const renderSecondDevice = (server, { account }, { controls } = {}) =>
  renderSignedInApp(server, account, controls);
