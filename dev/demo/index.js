import { createStore, signIn, signUpOwner, signUpStaff } from '../headless/accounts';
import { getContextUser, openHeadlessDevice } from '../headless/headlessDevice';
import { DEMO_LOGINS } from './logins';
import { createRandom } from './random';
import { SEEDERS } from './seeders';

const UNAUTHORIZED = 401;

const MAIN_STORE = { phone: '9000000001' };
const BRANCH_STORE = {
  name: 'Nirmal Medicals, Kothrud',
  drugLicence: '20-654321',
  address: '8 Paud Road, Kothrud, Pune 411038',
  phone: '9000000002',
};

/** Runs every seeder in the store of `owner`. Returns a message for each step that failed. */
const seedStore = async (apiUrl, { owner, staff, isMainStore }) => {
  const device = await openHeadlessDevice(apiUrl, owner, 'Counter 1');
  const now = Date.now();
  let currentTime = now;
  const setTime = instant => {
    currentTime = instant;
  };
  const context = { ...device.context, clock: { now: () => currentTime } };
  const staffContext = { ...context, user: getContextUser(staff ?? owner) };
  const errors = [];
  const recordError = stepName => error => errors.push(`Demo ${stepName} failed: ${error.stack}`);

  for (const seed of SEEDERS) {
    setTime(now);
    const random = createRandom(isMainStore ? 1 : 2);
    await seed(context, { random, setTime, now, isMainStore, staffContext }).catch(
      recordError(seed.name)
    );
  }
  await device.synchronize().catch(recordError('sync'));
  await device.close();
  return errors;
};

export const isDemoLoaded = apiUrl =>
  signIn(apiUrl, DEMO_LOGINS.owner).then(
    () => true,
    error => (error.status === UNAUTHORIZED ? false : Promise.reject(error))
  );

/**
 * Signs up the test logins and fills the owner's two stores. A failed seeder does not stop the
 * others; its message is in `errors`.
 */
export const loadDemo = async apiUrl => {
  const owner = await signUpOwner(apiUrl, { credentials: DEMO_LOGINS.owner, store: MAIN_STORE });
  const staff = await signUpStaff(apiUrl, owner, DEMO_LOGINS.staff);
  const branchOwner = { ...owner, storeId: await createStore(apiUrl, owner, BRANCH_STORE) };
  const errorsByStore = await Promise.all([
    seedStore(apiUrl, { owner, staff, isMainStore: true }),
    seedStore(apiUrl, { owner: branchOwner, isMainStore: false }),
  ]);
  return { owner, staff, errors: errorsByStore.flat() };
};
