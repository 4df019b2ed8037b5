import { saveAppointment } from '../../../src/database/appointments';
import { saveCustomer } from '../../../src/database/customers';
import { saveDoctor } from '../../../src/database/doctors';
import { saveMedicine } from '../../../src/database/medicineEdits';
import { generateOrders } from '../../../src/database/orderGeneration';
import { recordPayment } from '../../../src/database/payments';
import { createCashPayout } from '../../../src/database/reports/dayEnd';
import { saveSaleReturn } from '../../../src/database/saleReturns';
import { updateStoreProfile } from '../../../src/database/storeProfile';
import { RouteName } from '../../../src/navigation/routeNames';
import { sellBatches } from '../../../test/support/billing';
import { addTestPurchase, addTestSupplier } from '../../../test/support/purchaseFixtures';
import { addTestStock } from '../../../test/support/stockFixtures';

const HOUR_MS = 60 * 60 * 1000;

const ADDRESS = 'Survey No. 114, behind the Old Octroi Post, Sinhagad Road, Vadgaon, Pune 411041';
const STORE_NAME = 'Shree Siddhivinayak Medical, Surgical and General Stores Private Limited';
const SUPPLIER_NAME = 'Mahalakshmi Pharmaceutical and Surgical Distributors Private Limited';
const HINDI_SUPPLIER_NAME = 'श्री गणेश आयुर्वेदिक एवं एलोपैथिक औषधि वितरक प्राइवेट लिमिटेड';
const CUSTOMER_NAME = 'Shri Venkateswara Multispeciality Hospital and Research Centre';
const HINDI_CUSTOMER_NAME = 'श्रीमती राजलक्ष्मी वेंकटसुब्रमण्यम चट्टोपाध्याय कुलकर्णी';
const MEDICINE_NAME = 'Amoxicillin and Potassium Clavulanate 625 Duo Dispersible Tablet IP';
const HINDI_MEDICINE_NAME = 'महासुदर्शन घनवटी विशेष आयुर्वेदिक ज्वरनाशक गोलियाँ परिवार पैक';
const INJECTION_NAME = 'Pembrolizumab 100 mg/4 ml Concentrate for Solution for Infusion';
const INVOICE_NO = 'MPSD/2026-27/0048213';

const STRIP = { unitsPerPack: 10, packUnit: 'strip', looseUnit: 'tablet' };
const MANUFACTURER = 'Hindustan Antibiotics and Biologicals Laboratories Limited';

const arrangeStock = async context => {
  const supplierId = await addTestSupplier(context, {
    name: SUPPLIER_NAME,
    area: 'Ghorpade Peth Wholesale Medicine Market',
    phone: '9822000101',
    openingBalancePaise: 1_23_45_678_50,
  });
  await addTestSupplier(context, { name: HINDI_SUPPLIER_NAME, openingBalancePaise: -12_34_567_50 });
  const common = { manufacturer: MANUFACTURER, gstRate: 5, supplierId };
  const tablet = await addTestStock(context, {
    ...common,
    ...STRIP,
    name: MEDICINE_NAME,
    rack: 'Back room, upper shelf 14',
    batchNo: 'AMXCLV-2026-00481-B',
    quantity: 123_456,
    mrpPaise: 2_345_50,
    purchaseRatePaise: 1_789_25,
  });
  await saveMedicine(context, {
    id: tablet.medicineId,
    reorderLevel: 20_000,
    preferredSupplierId: supplierId,
  });
  const tonic = await addTestStock(context, {
    ...common,
    ...STRIP,
    name: HINDI_MEDICINE_NAME,
    quantity: 1234,
  });
  await addTestStock(context, {
    supplierId,
    medicineId: tablet.medicineId,
    batchNo: 'AMXCLV-2023-00112-A',
    expiry: '2025-12-31',
    quantity: 12_345,
    mrpPaise: 2_345_50,
    purchaseRatePaise: 1_789_25,
  });
  const { purchaseId, batchIds } = await addTestPurchase(context, {
    supplierId,
    invoiceNo: INVOICE_NO,
    lines: [
      {
        name: INJECTION_NAME,
        batchNo: 'PMB-W038271-IN',
        packCount: 240,
        ratePaise: 1_76_543_25,
        mrpPaise: 2_36_500_50,
      },
    ],
  });
  const items = [
    { batchId: batchIds[0], quantity: 60, discountBasisPoints: 1250 },
    { batchId: tablet.batchId, quantity: 12_344 },
    { batchId: tonic.batchId, quantity: 25 },
  ];
  return { items, purchaseId, tablet };
};

const arrange = async context => {
  await updateStoreProfile(context, { name: STORE_NAME, address: ADDRESS });
  const { items, purchaseId, tablet } = await arrangeStock(context);
  const [customerId, hindiCustomerId] = [
    await saveCustomer(context, { name: CUSTOMER_NAME, address: ADDRESS, phone: '9000000101' }),
    await saveCustomer(context, { name: HINDI_CUSTOMER_NAME, address: ADDRESS }),
  ];
  await sellBatches(context, items, { customerId: hindiCustomerId, paymentMode: 'upi' });
  const billId = await sellBatches(context, items, {
    customerId,
    receivedTenders: [{ mode: 'cash', amountPaise: 1_50_000_00 }],
  });
  await saveSaleReturn(context, {
    billId,
    items: [{ position: 0, quantity: 6, isRestocked: true }],
  });
  await recordPayment(context, { customerId, amountPaise: 12_34_567_50, mode: 'card' });
  await createCashPayout(context, {
    amountPaise: 1_23_456_50,
    note: 'Deposited in the Janata Sahakari Bank current account',
  });
  const { id: doctorId } = await saveDoctor(context, {
    name: 'Dr. Venkatanarasimha Rajuvaripeta Subramaniam',
    specialty: 'Paediatric haemato-oncologist',
    clinic: CUSTOMER_NAME,
    phone: '9000000201',
  });
  await saveAppointment(context, {
    customerId: hindiCustomerId,
    doctorId,
    scheduledAt: context.clock.now() + HOUR_MS,
    status: 'booked',
    note: 'Bring the last three reports and the discharge summary',
  });
  await generateOrders(context);
  return { billId, purchaseId, ...tablet };
};

const createScene = (name, run) => ({ name, start: 'emptyStore', arrange, run });

const pressName = ({ press }, name) => press(new RegExp(`^${name}`));

export const scenes = [
  createScene('counter', async device => {
    const { press, fill, waitForText, navigate, capture, arranged } = device;
    await waitForText(CUSTOMER_NAME);
    await capture('home');
    await press('Bills');
    await capture('bills');
    await navigate(RouteName.INVOICE, { billId: arranged.billId });
    await waitForText('Share PDF');
    await capture('invoice');
    await navigate(RouteName.SALE_RETURN, { billId: arranged.billId });
    await press('Return all');
    await capture('return');
    await navigate(RouteName.NEW_BILL, { repeatBillId: arranged.billId });
    await waitForText('Save bill');
    await capture('cart');
    await fill('Name, batch or maker', 'hindustan');
    await waitForText('Add “hindustan” to stock');
    await capture('search');
    await fill('Name, batch or maker', '');
    await press('Part / split');
    await fill('Cash received', '150000');
  }),
  createScene('stock', async device => {
    const { press, waitForText, navigate, capture, arranged } = device;
    await press('Inventory');
    await waitForText(INJECTION_NAME);
    await capture('list');
    await pressName(device, MEDICINE_NAME);
    await waitForText('AMXCLV-2026');
    await capture('medicine');
    await navigate(RouteName.BATCH, { batchId: arranged.batchId });
    await capture('batch');
    await navigate(RouteName.ADD_STOCK, { medicineId: arranged.medicineId });
  }),
  createScene('customers', async device => {
    const { press, waitForText, navigate, capture } = device;
    await navigate(RouteName.DOCTORS);
    await capture('doctors');
    await press('Back');
    await press('Customers');
    await press('Appointments');
    await waitForText('Bring the last three');
    await capture('appointments');
    await press('Buyers');
    await capture('buyers');
    await pressName(device, CUSTOMER_NAME);
    await waitForText('Record payment');
    await capture('bills');
    await press('Statement');
    await capture('statement');
    await press('Record payment');
  }),
  createScene('buying', async device => {
    const { waitForText, navigate, capture, arranged } = device;
    await navigate(RouteName.PURCHASES);
    await waitForText(INVOICE_NO);
    await capture('purchases');
    await navigate(RouteName.PURCHASE_EDITOR, { purchaseId: arranged.purchaseId });
    await waitForText('Save changes');
    await capture('editor');
    await navigate(RouteName.SUPPLIERS);
    await waitForText('You owe in all');
    await capture('suppliers');
    await pressName(device, SUPPLIER_NAME);
    await waitForText('Record payment');
    await capture('supplier');
    await navigate(RouteName.EXPIRY_RETURNS);
    await waitForText('at MRP');
    await pressName(device, SUPPLIER_NAME);
    await waitForText('in stock');
    await capture('return');
    await navigate(RouteName.ORDERS);
    await waitForText('Generate');
    await pressName(device, SUPPLIER_NAME);
    await waitForText('Send on WhatsApp');
  }),
  createScene('reports', async ({ page, waitForText, navigate, capture }) => {
    await navigate(RouteName.REPORTS);
    await page.locator('svg path').last().waitFor();
    await capture('sales');
    await page.getByRole('tab', { name: 'By item' }).evaluate(element => element.scrollIntoView());
    await capture('items');
    await navigate(RouteName.DAY_END);
    await waitForText('Expected cash');
    await capture('day-end');
    await navigate(RouteName.DASHBOARD);
    await waitForText('This store');
    await capture('dashboard');
    await navigate(RouteName.ACTIVITY);
    await waitForText('Items returned');
    await capture('activity');
    await navigate(RouteName.EXPORTS);
    await capture('exports');
    await navigate(RouteName.SETTINGS);
  }),
];
