import { sellSampleItems } from '../../../test/support/invoiceScenarios';
import { createTestContext } from '../../../test/support/testContext';
import { getBill } from '../../database/bills';
import { saveCustomer } from '../../database/customers';
import { saveDoctor } from '../../database/doctors';
import { saveMedicine } from '../../database/medicineEdits';
import { updateRows } from '../../database/rows';
import { updateStoreProfile } from '../../database/storeProfile';
import { createId } from '../../domain/ids';
import { encodeReceipt } from '../receipt/escPos';
import { buildInvoiceReceipt } from '../receipt/invoiceReceipt';
import { renderInvoice } from '../templates';
import { buildInvoiceModel } from './invoiceModel';

const printBill = async ({ database }, billId) => {
  const invoice = buildInvoiceModel(await getBill(database, { billId }));
  return {
    logoFileId: invoice.seller.logoFileId,
    html: renderInvoice(invoice, { templateNo: 1, fontStyles: '' }).html,
    receipt: encodeReceipt(buildInvoiceReceipt(invoice), 58),
  };
};

const EDITS = {
  medicine: (context, { items: [{ medicineId }] }) =>
    saveMedicine(context, {
      id: medicineId,
      name: 'Other',
      manufacturer: 'Other',
      hsn: '2106',
      gstRate: 18,
    }),
  batch: (context, { items: [{ batchId }] }) =>
    context.database.transaction(tx =>
      updateRows(tx, 'batches', [
        { id: batchId, batchNo: 'X1', expiry: '2031-01-31', mrpPaise: 9900 },
      ])
    ),
  store: context =>
    updateStoreProfile(context, {
      name: 'Other',
      gstin: '04ABCDE1234F1Z8',
      stateCode: '04',
      gstScheme: 'composition',
      upiId: 'other@okbank',
      footerText: 'Other',
      logoFileId: createId(),
    }),
  customer: (context, { customerId }) => saveCustomer(context, { id: customerId, name: 'Other' }),
  doctor: (context, { doctorId }) => saveDoctor(context, { id: doctorId, name: 'Other' }),
};

test.each(Object.keys(EDITS))('a reprint is unchanged after its %s is edited', async record => {
  const context = await createTestContext({ store: { upiId: 'nirmal@okbank' } });
  const { id: doctorId, name: doctorName } = await saveDoctor(context, { name: 'Dr. Anil Rao' });
  const sale = await sellSampleItems(context, {
    paymentMode: 'credit',
    prescription: { doctorId, doctorName, patientName: 'Asha Verma' },
  });
  const expected = await printBill(context, sale.billId);

  await EDITS[record](context, { ...sale, doctorId });

  expect(await printBill(context, sale.billId)).toEqual(expected);
});
