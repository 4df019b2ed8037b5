import { signUpOwner } from '../../dev/headless/accounts';
import { addTestStock } from '../support/stockFixtures';

import { createSyncedDevice } from './simulatedDevice';

let storeCount = 0;

/** Returns two synced devices of the owner of a new store that has one batch of `quantity`. */
export const createStockedStore = async (server, quantity = 10) => {
  storeCount += 1;
  // Stores that share a GSTIN get different invoice prefixes; with its own, each gets NM.
  const gstin = `27ABCDE${String(storeCount).padStart(4, '0')}F1Z0`;
  const owner = await signUpOwner(server.url, { store: { gstin } });
  const first = await createSyncedDevice(server.url, owner);
  const { batchId, medicineId } = await addTestStock(first.context, { quantity });
  await first.synchronize();
  const second = await createSyncedDevice(server.url, owner);
  return { owner, first, second, devices: [first, second], batchId, medicineId };
};

export const listBillNumbers = async ({ database }) =>
  (await database.all('SELECT number FROM bills ORDER BY number')).map(bill => bill.number);
