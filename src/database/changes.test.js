import { TEST_INSTANT, createTestContext } from '../../test/support/testContext';

import { listUnacknowledgedChanges } from './changeQueue';
import { runWrite } from './changes';
import { getRow } from './rows';

const DOCTOR = { id: 'doctor', name: 'Dr Rao', clinic: 'City Clinic' };

let context;

const commitDoctor = doctor =>
  runWrite(context, write => write.commit('doctor.save', { doctors: [doctor] }));

const takeNumber = series => runWrite(context, write => write.takeDocumentNumber(series));

beforeEach(async () => {
  context = await createTestContext();
});

test('a commit queues its rows under their author', async () => {
  await commitDoctor(DOCTOR);
  expect(await listUnacknowledgedChanges(context.database)).toMatchObject([
    { type: 'doctor.save', authorId: context.user.id, payload: { doctors: [DOCTOR] } },
  ]);
});

test('a record is not saved if its change cannot be queued', async () => {
  await context.database.run('DROP TABLE pendingChanges');
  await expect(commitDoctor(DOCTOR)).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await getRow(context.database, 'doctors', DOCTOR.id)).toBeNull();
});

test('an edit leaves absent fields unchanged', async () => {
  await commitDoctor(DOCTOR);
  await commitDoctor({ id: DOCTOR.id, name: 'Dr Sen', clinic: undefined });
  expect(await getRow(context.database, 'doctors', DOCTOR.id)).toMatchObject({
    name: 'Dr Sen',
    clinic: 'City Clinic',
  });
});

test('edit times increase although the clock is set back', async () => {
  await commitDoctor(DOCTOR);
  context.clock.setTime(TEST_INSTANT - 3_600_000);
  await commitDoctor({ id: DOCTOR.id, name: 'Dr Sen' });
  const [first, second] = await listUnacknowledgedChanges(context.database);
  expect(second.editedAt).toBeGreaterThan(first.editedAt);
});

test('bills and credit notes have separate series', async () => {
  const numbers = [
    await takeNumber('bill'),
    await takeNumber('saleReturn'),
    await takeNumber('bill'),
  ];
  expect(numbers).toEqual(['NM-A1-000001', 'NM-A1-R00001', 'NM-A1-000002']);
});

test('a failed save does not use up a number', async () => {
  const failedSave = runWrite(context, async write => {
    await write.takeDocumentNumber('bill');
    throw new Error('Failed after numbering');
  });
  await expect(failedSave).rejects.toThrow('Failed after numbering');
  expect(await takeNumber('bill')).toBe('NM-A1-000001');
});
