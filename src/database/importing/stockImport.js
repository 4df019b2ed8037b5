import { getBusinessDate } from '../../domain/dates';
import { assertHasRecords, planSkippedRow } from '../../importing/importPlan';
import { createMedicineIndex } from '../../importing/medicineIndex';
import { createRowReader, listRowIndexes } from '../../importing/records';
import { runInSteps } from '../../importing/steps';
import { createItemCollector } from '../../importing/stockItems';
import { parseStockLine } from '../../importing/stockLines';
import { createBatchIdSource, getBatchNo, planStockRow } from '../../importing/stockPlan';
import { createBarcodeRow } from '../barcodes';

import { scanTable, stageImport } from './staging';

export const loadMedicineIndex = async (database, finishStep) => {
  const medicineIndex = createMedicineIndex();
  const columns =
    'id, name, manufacturer, unitsPerPack, packUnit, looseUnit, hasExpiry, archivedAt';
  await scanTable(database, { table: 'medicines', columns, finishStep }, medicineIndex.addMedicine);
  return medicineIndex;
};

/** Returns a function from a row index to a row for `planStockRow`, or to a skipped row. */
const createStockRowReader = (layout, { storeId, medicineIndex }) => {
  const readRow = createRowReader(layout, parseStockLine);
  const collectItem = createItemCollector({ storeId, medicineIndex });
  const takeBatchId = createBatchIdSource(storeId);
  const seenItems = new Set();

  return rowIndex => {
    const row = readRow(rowIndex);
    if (!row?.record) {
      return row;
    }
    const { rowNumber, record: line } = row;
    if (line.name === null) {
      return { rowNumber, skipReason: 'missingName', text: line.batchNo ?? '' };
    }
    const item = collectItem(line);
    const isFirstRow = !seenItems.has(item);
    seenItems.add(item);
    return { rowNumber, line, item, isFirstRow, batchId: takeBatchId(item, line) };
  };
};

/** A batch is stored if it was imported before, or if its medicine has that batch number. */
const markStoredBatches = async (database, rows) => {
  const batches = await database.all(
    `SELECT id, medicineId, batchNo FROM batches WHERE id IN (SELECT value FROM json_each(?))
    UNION SELECT id, medicineId, batchNo FROM batches
    WHERE medicineId IN (SELECT value FROM json_each(?))`,
    [
      JSON.stringify(rows.map(row => row.batchId)),
      JSON.stringify(rows.map(row => row.item.storedMedicine?.id ?? null)),
    ]
  );
  const keys = new Set(
    batches.flatMap(({ id, medicineId, batchNo }) => [id, medicineId + batchNo])
  );
  for (const row of rows) {
    const { batchId, item, line } = row;
    row.isStored = keys.has(batchId) || keys.has(item.storedMedicine?.id + getBatchNo(line));
  }
};

const planRow = (row, { storeId, today }) => {
  if (row.skipReason) {
    return planSkippedRow(row);
  }
  const plannedRow = planStockRow(row, today);
  const { id, barcode } = row.item.fields;
  if (barcode && plannedRow.outcome === 'created') {
    plannedRow.payload.barcodes = [createBarcodeRow(storeId, id, barcode)];
  }
  return plannedRow;
};

/**
 * Stages a stock file. It reads every row before it plans any, because a medicine takes its fields
 * from all of its rows.
 *
 * @param {import('../../importing/layout').Layout} layout
 * @param {import('../../importing/steps').StepOptions} [stepOptions]
 */
export const stageStockImport = (context, layout, stepOptions) =>
  stageImport(context, { changeType: 'import.stock', ...stepOptions }, async tools => {
    const { database, storeId, clock } = context;
    const { stageRows, finishStep } = tools;
    const medicineIndex = await loadMedicineIndex(database, finishStep);
    const readRow = createStockRowReader(layout, { storeId, medicineIndex });
    const rows = [];
    await runInSteps(listRowIndexes(layout), { finishStep, end: 0.6 }, rowIndexes => {
      rows.push(...rowIndexes.map(readRow).filter(Boolean));
    });
    assertHasRecords(rows.filter(row => row.item).length);

    const today = getBusinessDate(clock.now());
    await runInSteps(rows, { finishStep, start: 0.6 }, async stepRows => {
      await markStoredBatches(
        database,
        stepRows.filter(row => row.item)
      );
      await stageRows(stepRows.map(row => planRow(row, { storeId, today })));
    });
  });
