import { returnSampleItem } from '../../test/support/invoiceScenarios';
import { createTestContext } from '../../test/support/testContext';
import { getCreditNote, listCreditNotes } from './creditNotes';
import { saveSaleReturn } from './saleReturns';

test("a credit note's lines have the bill's item details and the returned figures", async () => {
  const context = await createTestContext();
  const { saleReturnId } = await returnSampleItem(context);

  const { lines } = await getCreditNote(context.database, { saleReturnId });

  expect(lines).toMatchObject([
    { name: 'Pantoprazole 40 Tablet', batchNo: 'PN0932', quantity: 2, grossPaise: 1860 },
  ]);
});

test("lists a bill's credit notes, oldest first", async () => {
  const context = await createTestContext();
  const { billId } = await returnSampleItem(context);
  await saveSaleReturn(context, {
    billId,
    items: [{ position: 2, quantity: 1, isRestocked: true }],
  });

  expect(await listCreditNotes(context.database, { billId })).toMatchObject([
    { number: 'NM-A1-R00001', totalPaise: 1900 },
    { number: 'NM-A1-R00002' },
  ]);
});

test('an unknown credit note is null', async () => {
  const { database } = await createTestContext();

  expect(await getCreditNote(database, { saleReturnId: 'unknown' })).toBeNull();
});
