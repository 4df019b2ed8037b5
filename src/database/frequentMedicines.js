import { listStockedMedicines } from './medicines';

const RECENT_BILL_COUNT = 200;

/** Returns the saleable medicines that appear most often on recent bills. */
export const listFrequentMedicines = async (database, { today, limit }) => {
  const rows = await database.all(
    `SELECT medicineId FROM billLines
     WHERE billId IN (SELECT id FROM bills ORDER BY createdAt DESC LIMIT ?)
     GROUP BY medicineId ORDER BY count(*) DESC, medicineId LIMIT ?`,
    [RECENT_BILL_COUNT, limit]
  );
  const medicineIds = rows.map(row => row.medicineId);
  const medicines = await listStockedMedicines(database, { medicineIds, today });
  return medicines.filter(medicine => medicine.quantity > 0 && medicine.archivedAt === null);
};
