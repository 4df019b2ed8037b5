import { listPurchases } from '../../../src/database/purchases';
import { RouteName } from '../../../src/navigation/routeNames';
import { checkLineArithmetic } from '../../../src/parsing/lineArithmetic';
import { createParsedBill, createParsedLine } from '../../../src/parsing/parsedBill';
import { addTestStock } from '../../../test/support/stockFixtures';
import { saveFile } from '../../../src/database/files';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const createLine = (name, batchNo, quantity, ratePaise, mrpPaise, fields) =>
  checkLineArithmetic(
    createParsedLine({
      ...{ name, batchNo, quantity, ratePaise, mrpPaise },
      expiry: '2029-02-28',
      gstRate: 5,
      printedAmountPaise: quantity * ratePaise,
      ...fields,
    })
  );

const SCANNED_BILL = createParsedBill({
  source: 'scan',
  supplierName: 'M/S LOTUS DISTRIBUTORS',
  invoiceNo: 'LD/4471',
  invoiceDate: '2027-01-08',
  printedTotalPaise: 103400,
  lines: [
    createLine('Amlodipine 5 Tablet', 'AM2611', 10, 1939, 2545, { freeQuantity: 1 }),
    createLine('PANTOPRAZOLE 40 TAB', 'PN1140', 8, 11810, 15500, { printedAmountPaise: 35430 }),
    createLine('Neem Face Wash 60 ml', 'FW1300', 1, 38847, 57300, { gstRate: 18 }),
  ],
});

const UNCERTAIN_BILL = createParsedBill({
  supplierName: 'Godavari Medical Agency',
  lines: [
    createLine('ATORVASTATN 10 TAB', 'AT88213B', 120, 123450, 123000, { gstRate: 12 }),
    createLine(
      'Amoxicillin and Potassium Clavulanate 625 Duo Dispersible Tablet',
      'X1',
      2,
      900,
      1500,
      {
        expiry: null,
        gstRate: null,
      }
    ),
    createLine('Hand Rub 500 ml', 'HR77', 4, 9000, 15000, { gstRate: null }),
  ],
});

const scrollToEnd = async page => {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 5000);
  await page.waitForTimeout(400);
};

export const scenes = [
  {
    name: 'new-store',
    start: 'emptyStore',
    async run({ press, fill, waitForText, navigate, capture }) {
      await navigate(RouteName.PURCHASES);
      await waitForText('No purchases yet');
      await capture('list');
      await press('Add purchase');
      await waitForText('New purchase');
      await capture('editor');
      await press('Add a line');
      await fill('Name, batch or maker', 'Dolo 650 Tablet');
      await press(/Dolo 650 Tablet/);
      await fill('Batch, Dolo', 'D4417');
      await capture('typing');
      await press(/^Confirm/);
      await waitForText('Enter the bill number');
    },
  },
  {
    name: 'check',
    start: 'owner',
    arrange: context =>
      saveFile(context, {
        mimeType: 'image/png',
        base64: readFileSync(path.join(__dirname, '../../demo/storeLogo.png'), 'base64'),
      }),
    async run({ page, press, waitForText, navigate, capture, arranged }) {
      await navigate(RouteName.PURCHASES);
      const parsedBill = { ...SCANNED_BILL, photoFileIds: [arranged] };
      await navigate(RouteName.PURCHASE_EDITOR, { parsedBill });
      await waitForText('1 to check');
      await capture('top');
      await press('Photo of the bill');
      await waitForText('Whole page');
      await capture('photo');
      await press('Close');
      await press(/^Make it 3/);
      await scrollToEnd(page);
      await capture('totals');
      await press('Back');
      await waitForText('Draft');
    },
  },
  {
    name: 'warnings',
    start: 'owner',
    async run({ page, waitForText, navigate, capture }) {
      await navigate(RouteName.PURCHASE_EDITOR, { parsedBill: UNCERTAIN_BILL });
      await waitForText('3 to check');
      await capture('top');
      await scrollToEnd(page);
    },
  },
  {
    name: 'attach',
    start: 'emptyStore',
    arrange: context =>
      addTestStock(context, { name: 'Amlodipine 5 Tablet', batchNo: 'AM2611', gstRate: 5 }),
    async run({ waitForText, navigate }) {
      await navigate(RouteName.PURCHASE_EDITOR, { parsedBill: SCANNED_BILL });
      await waitForText('Is this the same stock?');
    },
  },
  {
    name: 'saved',
    start: 'owner',
    arrange: async ({ database }) => (await listPurchases(database, { limit: 1 }))[0],
    async run({ page, press, navigate, arranged }) {
      await navigate(RouteName.PURCHASES);
      await press(new RegExp(arranged.invoiceNo));
      await page.waitForTimeout(500);
    },
  },
];
