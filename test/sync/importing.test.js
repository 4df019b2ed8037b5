import { sellBatches } from '../support/billing';
import { importTestFile, readSample } from '../support/importFiles';
import { setUpTestServer } from '../support/setUpTestServer';

import { checkInvariants } from './invariants';
import { synchronizeDevices } from './simulatedDevice';
import { createStockedStore } from './stockedStore';

const SAMPLE = readSample('stock_export.csv');

const server = setUpTestServer();

const listBatches = ({ database }, batchNo) =>
  database.all('SELECT id, quantity FROM batches WHERE batchNo = ?', [batchNo]);

test('a stock file that two offline devices import counts once', async () => {
  const { second, devices } = await createStockedStore(server);
  for (const { context } of devices) {
    await importTestFile(context, 'stock', SAMPLE);
  }

  await synchronizeDevices(devices);

  expect(await listBatches(second, 'AM2611')).toMatchObject([{ quantity: 180 }]);
  await checkInvariants(devices);
});

test('opening dues that two offline devices import count once', async () => {
  const { second, devices } = await createStockedStore(server);
  for (const { context } of devices) {
    await importTestFile(context, 'customers', 'Name,Dues\nAsha Verma,300');
  }

  await synchronizeDevices(devices);

  expect(await second.database.all('SELECT duesPaise FROM customers')).toEqual([
    { duesPaise: 30000 },
  ]);
  await checkInvariants(devices);
});

test('a bill from imported stock syncs although it uploads before the import', async () => {
  const { first, second, devices } = await createStockedStore(server);
  await importTestFile(
    first.context,
    'stock',
    'Item,Batch,Exp,Qty,MRP,GST\nCofril,C1,03/68,10,132,5'
  );
  const [{ id: batchId }] = await listBatches(first, 'C1');
  await sellBatches(first.context, [{ batchId, quantity: 3 }]);

  await synchronizeDevices(devices);

  expect(await listBatches(second, 'C1')).toMatchObject([{ quantity: 7 }]);
  await checkInvariants(devices);
});
