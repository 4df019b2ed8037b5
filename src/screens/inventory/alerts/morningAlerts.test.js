import { addTestStock } from '../../../../test/support/stockFixtures';
import { createTestContext } from '../../../../test/support/testContext';

import { listMorningAlerts } from './morningAlerts';

const STORE_PROFILE = { name: 'Nirmal Medicals', expiryAlertDays: 90 };
const parseIndiaTime = text => Date.parse(`${text}+05:30`);

const listAlerts = async (stockFields, time) => {
  const context = await createTestContext();
  await addTestStock(context, stockFields);
  return listMorningAlerts(context.database, { store: STORE_PROFILE, now: parseIndiaTime(time) });
};

test.each([
  ['2027-01-11T08:59', '2027-01-11T09:00'],
  ['2027-01-11T09:00', '2027-01-12T09:00'],
  ['2027-01-11T23:59', '2027-01-12T09:00'],
])('at %s the first alert is for %s', async (time, expectedTime) => {
  const [{ fireAt }] = await listAlerts({ reorderLevel: 10 }, time);

  expect(fireAt).toBe(parseIndiaTime(expectedTime));
});

test('each morning has the counts of its own date', async () => {
  const alerts = await listAlerts({ reorderLevel: 5, expiry: '2027-01-31' }, '2027-01-30T12:00');

  expect(alerts.slice(0, 2)).toMatchObject([
    { body: '0 low on stock · 1 expiring soon', data: { filter: 'expiring' } },
    { body: '1 low on stock · 0 expiring soon', data: { filter: 'low' } },
  ]);
});

test('a morning with nothing to report has no alert', async () => {
  expect(await listAlerts({}, '2027-01-11T10:00')).toEqual([]);
});
