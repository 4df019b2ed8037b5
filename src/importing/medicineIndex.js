import { deriveId } from '../domain/ids';
import { normalizeSearchText } from '../domain/searchText';
import { normalizeMedicineName } from '../parsing/medicineNames';

// `normalizeMedicineName` drops these, but they tell one product from another.
const DISTINCTIVE_PATTERN = /[%+\u00c0-\u08ff\u0980-\u1fff]/g;

const getNameKey = name =>
  (normalizeMedicineName(name) || name) + (name.match(DISTINCTIVE_PATTERN)?.join('') ?? '');

/** `CIPLA` and `Cipla Ltd.` are one manufacturer. */
const getManufacturerKey = manufacturer =>
  manufacturer ? normalizeSearchText(manufacturer).split(' ')[0] : '';

/** Returns a key that is equal for the rows of one item in the program that wrote the file. */
export const getItemKey = ({ name, manufacturer }, packSizeInName) =>
  `${getNameKey(name)}|${getManufacturerKey(manufacturer)}|${packSizeInName ?? ''}`;

/** The same item gets the same id on every device, so that the server stores it once. */
export const deriveMedicineId = (storeId, itemKey) =>
  deriveId(storeId, 'importedMedicine', itemKey);

/** Finds the store's own medicine for an imported item. */
export const createMedicineIndex = () => {
  const medicinesById = new Map();
  const medicinesByName = new Map();

  return {
    addMedicine(medicine) {
      const nameKey = getNameKey(medicine.name);
      medicinesById.set(medicine.id, medicine);
      medicinesByName.set(nameKey, [...(medicinesByName.get(nameKey) ?? []), medicine]);
    },

    /** Matches an earlier import by id, even if renamed since, and any other medicine by name. */
    findMedicine({ id, name, manufacturer, unitsPerPack }) {
      if (medicinesById.size === 0 || medicinesById.has(id)) {
        return medicinesById.get(id) ?? null;
      }
      const manufacturerKey = getManufacturerKey(manufacturer);
      const candidates = (medicinesByName.get(getNameKey(name)) ?? []).filter(medicine => {
        const storedKey = getManufacturerKey(medicine.manufacturer);
        return storedKey.startsWith(manufacturerKey) || manufacturerKey.startsWith(storedKey);
      });
      const rankMedicine = medicine =>
        2 * Number(medicine.archivedAt !== null) + Number(medicine.unitsPerPack !== unitsPerPack);
      return candidates.sort((left, right) => rankMedicine(left) - rankMedicine(right))[0] ?? null;
    },
  };
};
