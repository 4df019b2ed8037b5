import { deriveId } from '../domain/ids';

import { getRow, pickChangedFields } from './rows';

/** Returns the mapping that each supplier's files with `layoutKey` were last confirmed with. */
export const listColumnMappings = (database, { layoutKey }) =>
  database.all(
    `SELECT supplierId, name AS supplierName, gstin AS supplierGstin, columnIndexes
    FROM supplierColumnMappings JOIN suppliers ON suppliers.id = supplierId
    WHERE layoutKey = ? ORDER BY name`,
    [layoutKey]
  );

export const commitColumnMapping = async (write, supplierId, { layoutKey, columnIndexes }) => {
  const id = deriveId(supplierId, 'columnMapping', layoutKey);
  const storedRow = await getRow(write.tx, 'supplierColumnMappings', id);
  if (!storedRow || pickChangedFields(storedRow, { columnIndexes })) {
    await write.commit('column_mapping.save', {
      supplierColumnMappings: [{ id, supplierId, layoutKey, columnIndexes }],
    });
  }
};
