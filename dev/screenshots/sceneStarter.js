import { RouteName } from '../../src/navigation/routeNames';
import { loadDemo } from '../demo';
import { signUpOwner } from '../headless/accounts';
import { arrangeStore } from '../headless/headlessDevice';

const START_STATES = ['signedOut', 'emptyStore', 'owner', 'staff'];

/** Returns a function that opens a device in a scene's `start` state. The demo loads on first use. */
export const createSceneStarter = ({ server, openDevice }, size) => {
  let demoPromise;

  const getAccounts = async start => {
    if (start === 'emptyStore') {
      return { owner: await signUpOwner(server.url), errors: [] };
    }
    demoPromise ??= loadDemo(server.url);
    return demoPromise;
  };

  return async ({ start, controls, arrange }) => {
    if (!START_STATES.includes(start)) {
      throw new Error(`start must be one of ${START_STATES.join(', ')}, but is "${start}"`);
    }
    if (start === 'signedOut') {
      const device = await openDevice({ size, controls });
      return { device, server, waitUntilReady: () => device.waitForRoute(RouteName.SIGN_IN) };
    }

    const { owner, staff, errors } = await getAccounts(start);
    const arranged = arrange && (await arrangeStore(server.url, owner, arrange));
    const account = start === 'staff' ? staff : owner;
    // The first download needs the network, so `isOnline` applies after it.
    const { isOnline = true, ...initialControls } = controls ?? {};
    const device = await openDevice({ size, account, controls: initialControls });
    // Only the first scene in the demo store reports the seeders' errors.
    device.errors.push(...errors.splice(0));

    const waitUntilReady = async () => {
      await device.waitForRoute(RouteName.HOME);
      await device.waitForSync();
      await device.controls.update({ isOnline });
    };
    return { device, server, arranged, waitUntilReady };
  };
};
