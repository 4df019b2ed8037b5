import { parseCustomerLine } from '../../importing/customerLines';
import { createCustomerPlanner } from '../../importing/customerPlan';
import { assertHasRecords, planSkippedRow } from '../../importing/importPlan';
import { createRowReader, listRowIndexes } from '../../importing/records';
import { runInSteps } from '../../importing/steps';

import { scanTable, stageImport } from './staging';

/**
 * Stages a list of customers with their opening dues.
 *
 * @param {import('../../importing/layout').Layout} layout
 * @param {import('../../importing/steps').StepOptions} [stepOptions]
 */
export const stageCustomerImport = (context, layout, stepOptions) =>
  stageImport(context, { changeType: 'import.customers', ...stepOptions }, async tools => {
    const { stageRows, finishStep } = tools;
    const planner = createCustomerPlanner(context.storeId);
    await scanTable(
      context.database,
      { table: 'customers', columns: 'id, name, phone, openingDuesPaise', finishStep },
      planner.addStoredCustomer
    );

    let recordCount = 0;
    const planRow = row => {
      if (!row.record?.name) {
        return planSkippedRow({ skipReason: 'missingName', text: row.record?.phone ?? '', ...row });
      }
      recordCount += 1;
      return planner.planRow(row.rowNumber, row.record);
    };
    const readRow = createRowReader(layout, parseCustomerLine);
    await runInSteps(listRowIndexes(layout), { finishStep }, rowIndexes =>
      stageRows(rowIndexes.map(readRow).filter(Boolean).map(planRow))
    );
    assertHasRecords(recordCount);
  });
