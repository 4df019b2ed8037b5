import { saveCustomer } from '../../src/database/customers';
import { saveSaleReturn } from '../../src/database/saleReturns';
import { getMonthEnd } from '../../src/domain/dates';
import { SAMPLE_ITEMS } from '../../src/printing/invoice/sampleBill';
import { sellBatches } from './billing';
import { addTestStock } from './stockFixtures';

/** Stocks the three sample items and sells them to Asha Verma for ₹221. */
export const sellSampleItems = async (context, cartFields) => {
  const expiry = getMonthEnd(new Date(context.clock.now()).getFullYear() + 1, 2);
  const items = [];
  for (const { quantity, discountBasisPoints, ...fields } of SAMPLE_ITEMS) {
    const stock = await addTestStock(context, {
      ...fields,
      quantity: 150,
      hsn: '3004',
      gstRate: 5,
      expiry,
    });
    items.push({ ...stock, quantity, discountBasisPoints });
  }
  const customerId = await saveCustomer(context, { name: 'Asha Verma' });
  const billId = await sellBatches(context, items, { customerId, ...cartFields });
  return { billId, customerId, items };
};

/** Sells the sample items, then takes back 2 of the 6 Pantoprazole tablets for ₹19. */
export const returnSampleItem = async context => {
  const { billId } = await sellSampleItems(context);
  const items = [{ position: 1, quantity: 2, isRestocked: true }];
  return {
    billId,
    saleReturnId: await saveSaleReturn(context, { billId, items, reason: 'Dose changed' }),
  };
};
