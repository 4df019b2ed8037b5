import { signUpOwner } from '../../dev/headless/accounts';
import { getStoreProfile, updateStoreProfile } from '../../src/database/storeProfile';
import { sellBatches } from '../support/billing';
import { setUpTestServer } from '../support/setUpTestServer';

import { createSyncedDevice } from './simulatedDevice';
import { createStockedStore, listBillNumbers } from './stockedStore';

const server = setUpTestServer();

test('bills never take the prefix of a sister store, before or after its refusal', async () => {
  const { first, batchId } = await createStockedStore(server);
  const { gstin } = await getStoreProfile(first.database);
  const sisterOwner = await signUpOwner(server.url, { store: { gstin } });
  const sister = await createSyncedDevice(server.url, sisterOwner);
  const { invoicePrefix } = await getStoreProfile(sister.database);

  await updateStoreProfile(first.context, { invoicePrefix });
  await sellBatches(first.context, [{ batchId }]);
  await first.synchronize();
  await sellBatches(first.context, [{ batchId }]);

  expect(await listBillNumbers(first)).toEqual(['NM-A1-000001', 'NM-A1-000002']);
});

test('bills take a new prefix once the server has accepted it', async () => {
  const { first, batchId } = await createStockedStore(server);
  await updateStoreProfile(first.context, { invoicePrefix: 'NEW' });
  await first.synchronize();

  await sellBatches(first.context, [{ batchId }]);

  expect(await listBillNumbers(first)).toEqual(['NEW-A1-000001']);
});
