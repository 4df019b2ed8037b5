import { cancelBill } from '../../../src/database/billCancellation';
import { saveCustomer } from '../../../src/database/customers';
import { saveSaleReturn } from '../../../src/database/saleReturns';
import { RouteName } from '../../../src/navigation/routeNames';
import { sellBatches } from '../../../test/support/billing';
import { addTestStock } from '../../../test/support/stockFixtures';

const STRIP = { packUnit: 'strip', looseUnit: 'tablet', unitsPerPack: 15 };
const SALES = [
  { ...STRIP, name: 'Pantoprazole 40 Tablet', batchNo: 'PN0932', mrpPaise: 15500, quantity: 45 },
  { ...STRIP, name: 'Paracetamol 650 Tablet', batchNo: 'PC2417', mrpPaise: 3360, quantity: 15 },
  { name: 'Cough Syrup 100 ml', batchNo: 'CS118A', mrpPaise: 13200, quantity: 1 },
];

const returnLine = (context, billId, position) =>
  saveSaleReturn(context, {
    billId,
    items: [{ position, quantity: SALES[position].quantity, isRestocked: true }],
  });

/** A partly paid bill whose last line has already come back. */
const arrangeBill = async context => {
  const items = [];
  for (const sale of SALES) {
    const { batchId } = await addTestStock(context, { ...sale, gstRate: 5 });
    items.push({ batchId, quantity: sale.quantity });
  }
  const billId = await sellBatches(context, items, {
    customerId: await saveCustomer(context, { name: 'Asha Verma' }),
    receivedTenders: [{ mode: 'cash', amountPaise: 40000 }],
  });
  await returnLine(context, billId, 2);
  return billId;
};

const createScene = (name, changeBill, run) => ({
  name,
  start: 'emptyStore',
  async arrange(context) {
    const billId = await arrangeBill(context);
    await changeBill?.(context, billId);
    return { billId };
  },
  async run(device) {
    await device.navigate(RouteName.SALE_RETURN, device.arranged);
    await run(device);
  },
});

export const scenes = [
  createScene('form', null, async ({ press, fill, waitForText, capture }) => {
    await waitForText('Choose what the customer is returning');
    await capture('unchosen');
    await fill('Quantity of Pantoprazole 40 Tablet to return', '19');
    await waitForText('Refund in cash');
    await capture('chosen');
    await press(/^Save return/);
    await waitForText('Share PDF');
  }),
  createScene(
    'complete',
    async (context, billId) => {
      await returnLine(context, billId, 0);
      await returnLine(context, billId, 1);
    },
    ({ waitForText }) => waitForText('Everything is returned')
  ),
  createScene(
    'cancelled',
    (context, billId) => cancelBill(context, { billId }),
    ({ waitForText }) => waitForText('This bill is cancelled')
  ),
];
