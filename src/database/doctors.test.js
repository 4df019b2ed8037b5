import { createTestContext } from '../../test/support/testContext';
import { getDoctor, listDoctors, saveDoctor, setDoctorArchived } from './doctors';

let context;
let meera;

const listNames = async options =>
  (await listDoctors(context.database, options)).map(({ name }) => name);

beforeEach(async () => {
  context = await createTestContext();
  meera = await saveDoctor(context, {
    name: 'Dr. Meera Kulkarni',
    specialty: 'Cardiologist',
    clinic: 'Sanjeevani Clinic',
    phone: '9000000201',
  });
  await saveDoctor(context, { name: 'Farid Khan' });
  await saveDoctor(context, { name: 'Dr Anil Rao' });
});

test('sorts by name without the title', async () => {
  expect(await listNames()).toEqual(['Dr Anil Rao', 'Farid Khan', 'Dr. Meera Kulkarni']);
});

test.each(['MEERA', 'cardio', 'sanjeev', '0201', ' kulkarni  meera '])(
  'finds a doctor by %j',
  async query => {
    expect(await listNames({ query })).toEqual(['Dr. Meera Kulkarni']);
  }
);

test('a percent sign is not a wildcard', async () => {
  expect(await listNames({ query: '%' })).toEqual([]);
});

test('an edit keeps the other fields', async () => {
  await saveDoctor(context, { id: meera.id, clinic: null });

  expect(await getDoctor(context.database, { doctorId: meera.id })).toEqual({
    ...meera,
    clinic: null,
  });
});

test('refuses a blank name', async () => {
  await expect(saveDoctor(context, { name: ' ' })).rejects.toMatchObject({
    code: 'doctors:errors.nameRequired',
  });
});

test('an archived doctor is listed only among the archived', async () => {
  await setDoctorArchived(context, { doctorId: meera.id, isArchived: true });

  expect(await listNames({ query: 'meera' })).toEqual([]);
  expect(await listNames({ isArchived: true })).toEqual(['Dr. Meera Kulkarni']);
});

test('a restored doctor is listed again', async () => {
  await setDoctorArchived(context, { doctorId: meera.id, isArchived: true });
  await setDoctorArchived(context, { doctorId: meera.id, isArchived: false });

  expect(await listNames({ query: 'meera' })).toEqual(['Dr. Meera Kulkarni']);
});
