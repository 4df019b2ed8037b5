import { saveCustomer } from '../../../src/database/customers';
import { saveDoctor } from '../../../src/database/doctors';
import { updateStoreProfile } from '../../../src/database/storeProfile';
import { createRowOperation } from '../pickRow';

const addCustomer = ({ context, random }) =>
  saveCustomer(context, { name: `Customer ${random.getInteger(1, 9999)}` });

const editCustomer = createRowOperation('customers', ({ context, random }, { id }) =>
  saveCustomer(context, { id, address: `${random.getInteger(1, 99)} Station Road` })
);

const addDoctor = ({ context, random }) =>
  saveDoctor(context, { name: `Dr ${random.getInteger(1, 9999)}` });

const editStore = ({ context, random }) =>
  updateStoreProfile(context, { templateNo: random.getInteger(1, 7) });

export const operations = [
  { run: addCustomer, weight: 2 },
  { run: editCustomer, weight: 2 },
  { run: addDoctor, weight: 1 },
  { run: editStore, weight: 1, isOwnerOnly: true },
];
