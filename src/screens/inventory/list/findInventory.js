import { listInventory } from '../../../database/inventory';
import { searchMedicines } from '../../../database/medicineSearch';

/** Returns the medicines that match `searchText`, or all of them while it is blank. */
export const findInventory = (database, { searchText, ...options }) =>
  searchText.trim() === ''
    ? listInventory(database, options)
    : searchMedicines(database, { query: searchText, ...options });
