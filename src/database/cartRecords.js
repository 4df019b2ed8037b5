import { getCustomer } from './customers';
import { listStockedMedicines } from './medicines';

/** Returns the current state of the records that a cart references, as `reviewCart` takes them. */
export const getCartRecords = async (database, { medicineIds, customerId, today }) => {
  const medicines = await listStockedMedicines(database, { medicineIds, today });
  return {
    medicinesById: Object.fromEntries(medicines.map(medicine => [medicine.id, medicine])),
    customer: customerId ? await getCustomer(database, { customerId }) : null,
  };
};
