import { findMedicinesByName, getStockedMedicine } from '../../../src/database/medicines';
import { countBatch, writeOffStock } from '../../../src/database/stockAdjustments';
import { getBusinessDate } from '../../../src/domain/dates';
import { RouteName } from '../../../src/navigation/routeNames';
import { sellBatches } from '../../../test/support/billing';
import { addTestStock } from '../../../test/support/stockFixtures';

const openInventory = (navigate, params) =>
  navigate(RouteName.TABS, { screen: RouteName.INVENTORY, params });

const findDemoMedicine = async ({ database, clock }, name) => {
  const [{ id }] = await findMedicinesByName(database, name);
  return getStockedMedicine(database, { medicineId: id, today: getBusinessDate(clock.now()) });
};

export const scenes = [
  {
    name: 'inventory',
    start: 'owner',
    async run({ press, fill, waitForText, navigate, capture }) {
      await openInventory(navigate);
      await waitForText('Amlodipine 5 Tablet');
      await capture('all');
      await press(/^Low stock \d/);
      await waitForText('Order these from your distributors.');
      await capture('low');
      await press(/^Expired \d/);
      await waitForText('Paracare 650 Tablet');
      await capture('expired');
      await press(/^90 days/);
      await waitForText('Nasal Spray 10 ml');
      await capture('expiring');
      await press(/^All \d/);
      await fill('Name, batch or maker', 'parasetamol');
      await waitForText('Paracetamol 650 Tablet');
      await capture('typo');
      await fill('Name, batch or maker', 'Zincovit');
      await waitForText('Nothing found');
      await capture('no-results');
      await press('More actions');
      await press('Stock value');
      await waitForText('At purchase rate');
    },
  },
  {
    name: 'empty',
    start: 'emptyStore',
    async run({ press, waitForText, navigate, capture }) {
      await openInventory(navigate);
      await waitForText('No medicines yet');
      await capture('all');
      await press(/^Low stock \d/);
      await waitForText('Nothing is running low');
    },
  },
  {
    name: 'add',
    start: 'owner',
    async run({ press, fill, waitForText, navigate, capture }) {
      await navigate(RouteName.ADD_STOCK);
      await waitForText('Sold as');
      await capture('blank');
      await press('Save stock');
      await waitForText('Enter the quantity');
      await capture('errors');
      await fill('Medicine name', 'Panto');
      await waitForText('Pantoprazole 40 Tablet');
      await capture('suggestions');
      await press(/^Pantoprazole 40 Tablet/);
      await waitForText('Change');
      await fill('Batch number', 'PN1140');
      await fill('Expiry', '0229');
      await fill('Quantity', '10');
      await capture('known');
      await fill('Expiry', '0125');
      await press('Save stock');
      await waitForText('Save anyway');
    },
  },
  {
    name: 'add-scanned',
    start: 'owner',
    async run({ page, waitForText, navigate, capture }) {
      const scannedPack = {
        name: 'Zinc 20 Tablet',
        batchNo: 'ZN0S41',
        expiry: '2029-02-28',
        mrpPaise: 4220,
        unitsPerPack: 10,
        lowConfidenceFields: ['batchNo', 'mrpPaise'],
      };
      await navigate(RouteName.ADD_STOCK, { scannedPack, isForBill: true });
      await waitForText('Check on the pack');
      await capture('top');
      await page.getByLabel('Composition').evaluate(input => input.scrollIntoView());
    },
  },
  {
    name: 'medicine',
    start: 'owner',
    async run({ page, press, fill, waitForText, navigate, capture }) {
      await openInventory(navigate);
      await fill('Name, batch or maker', 'multi');
      await press(/^Multivitamin Syrup/);
      await waitForText('Next expiry');
      await capture('detail');
      await press('Edit');
      await waitForText('Save medicine');
      await capture('form');
      await page.getByLabel('Add a barcode').evaluate(input => input.scrollIntoView());
    },
  },
  {
    name: 'batch',
    start: 'owner',
    async arrange(context) {
      const { batches } = await findDemoMedicine(context, 'Atorvastatin 10 Tablet');
      const [{ id: batchId, quantity }] = batches.slice(-1);
      await writeOffStock(context, { batchId, quantity: 4, reason: 'Damaged' });
      await countBatch(context, { batchId, countedQuantity: quantity, reason: 'Monthly check' });
      await sellBatches(context, [{ batchId, quantity: 10 }]);
      return { batchId };
    },
    async run({ press, fill, waitForText, navigate, capture, arranged }) {
      await navigate(RouteName.BATCH, arranged);
      await waitForText('Written off');
      await capture('history');
      await press('Correct count');
      await fill('Quantity', '18');
      await capture('count');
      await press('Save count');
      await waitForText('Stock is now');
      await press('Write off');
      await capture('write-off');
      await press('Close');
      await press('Edit batch');
      await capture('edit');
      await press('Close');
      await press('More actions');
      await press('Correct pack size');
      await fill('Tablets per strip', '10');
    },
  },
  {
    name: 'tax',
    start: 'emptyStore',
    async arrange(context) {
      const name = 'Amoxycillin and Potassium Clavulanate 625 mg Extended Release Tablet';
      await addTestStock(context, { name, gstRate: null, unitsPerPack: 10, quantity: 123456 });
      await addTestStock(context, { name: 'Pain Balm 25 g', hsn: '3004' });
      await addTestStock(context, { name: 'Cefixime 200 Tablet', gstRate: 5, schedule: 'H1' });
    },
    async run({ press, waitForText, navigate, capture }) {
      await openInventory(navigate);
      await waitForText('Set GST');
      await capture('notice');
      await navigate(RouteName.BULK_TAX);
      await press(/^Pain Balm 25 g, HSN/);
      await capture('list');
      await press('Change 1 medicine');
      await waitForText('Choose a GST rate or a schedule');
    },
  },
  {
    name: 'alerts',
    start: 'owner',
    controls: { notificationsPermission: 'denied' },
    async run({ waitForText, navigate, capture }) {
      await openInventory(navigate, { filter: 'low' });
      await waitForText('Get these counts every morning');
      await capture('offer');
      await navigate(RouteName.ALERT_SETTINGS);
      await waitForText('Notifications are off');
    },
  },
];
