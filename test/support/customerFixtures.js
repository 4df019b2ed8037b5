import { getCustomer, saveCustomer } from '../../src/database/customers';
import { saveSaleReturn } from '../../src/database/saleReturns';
import { sellBatches } from './billing';
import { addTestStock } from './stockFixtures';

export const addTestCustomer = (context, fields) =>
  saveCustomer(context, { name: 'Asha Verma', phone: '9000000101', ...fields });

export const getDues = async ({ database }, customerId) =>
  (await getCustomer(database, { customerId })).duesPaise;

/** Sells a new customer 5 of a batch of 10 at ₹100 each, of which `paidPaise` is paid in cash. */
export const addCreditSale = async (context, { paidPaise = 0 } = {}) => {
  const customerId = await addTestCustomer(context);
  const { batchId } = await addTestStock(context, { mrpPaise: 10000 });
  const billId = await sellBatches(context, [{ batchId, quantity: 5 }], {
    customerId,
    receivedTenders: [{ mode: 'cash', amountPaise: paidPaise }],
  });
  return { customerId, batchId, billId };
};

/** Returns `quantity` units of one line of a bill, and resolves to the credit note's id. */
export const returnUnits = (context, billId, quantity, itemFields) =>
  saveSaleReturn(context, {
    billId,
    items: [{ position: 0, quantity, isRestocked: true, ...itemFields }],
  });
