import { RouteName } from '../../../src/navigation/routeNames';
import {
  createPickedFile,
  encodeWorkbook,
  joinLines,
  readSample,
} from '../../../test/support/importFiles';

const STOCK_FILE = createPickedFile(
  'Stock report 10-01-2027.csv',
  readSample('stock_export.csv').replace(
    ',TOTAL',
    joinLines(
      'P220,PANTORIN 40 TAB   15 S,STRIP,30,119.40,158.00,NEEL PHARMA,PN 1207,01-Jul-29',
      'M140,METFORIN SR 500 TAB   20 S,STRIP,1840,21.80,31.20,TARA REMEDIES,MF0931,01-Oct-26',
      'V018,VITORA D3 60K CAP,STRIP,14,82.00,118.00,OJAS,VD771,13/28',
      ',TOTAL'
    )
  )
);
const LONG_STOCK_FILE = createPickedFile(
  'Stock.xlsx',
  encodeWorkbook({
    Stock: [
      ['Item', 'Batch', 'Exp', 'Qty', 'MRP'],
      ...Array.from({ length: 20_000 }, (_, index) => [`Item ${index}`, 'B1', '03/68', 4, 25]),
    ],
  })
);
const UNCERTAIN_FILE = createPickedFile(
  'Stock.csv',
  joinLines(
    'Dawa,Batch,Expiry,Qty,MRP',
    'Amlorin 5,AM2611,03/01/2028,12,25.45',
    'Cofril,CS118A,08/01/2027,3,132'
  )
);
const CUSTOMER_FILE = createPickedFile(
  'Outstanding.csv',
  joinLines(
    'Party Name,Mobile,Address,Balance',
    'Asha Verma,98765 43210,Station Road,"1,250.50 Dr"',
    'Ravi Kulkarni,98220,Shivaji Nagar,480 Dr',
    'Farida Shaikh,9890012345,Camp,200 Cr'
  )
);
const MARG_SAMPLE = readSample('purchase_marg.csv');

/** A scene that picks `file` on the import screen of `kind`, and then calls `continueScene`. */
const createFileScene = ({ name, kind, file }, continueScene) => ({
  name,
  start: 'emptyStore',
  async run(device) {
    await device.navigate(kind === 'purchase' ? RouteName.IMPORT_PURCHASE : RouteName.IMPORT, {
      kind,
    });
    await device.waitForText('Choose file');
    await device.controls.update({ nextPickedFile: file });
    await continueScene(device);
  },
});

export const scenes = [
  {
    name: 'kinds',
    start: 'owner',
    async run({ navigate, waitForText, capture, press }) {
      await navigate(RouteName.IMPORT);
      await waitForText('Move in without typing');
      await capture('list');
      await press('Copy from another store');
      await waitForText('Choose a store to copy');
    },
  },
  createFileScene(
    { name: 'stock', kind: 'stock', file: STOCK_FILE },
    async ({ press, waitForText, capture }) => {
      await capture('start');
      await press('Choose file');
      await waitForText('Match the columns');
      await capture('columns');
      await press('See the preview');
      await waitForText('COFRIL SYRUP');
      await capture('preview');
      await press(/^New/);
      await waitForText('AMLORIN');
      await capture('new');
      await press(/^Import \d/);
      await waitForText('Set GST for');
    }
  ),
  createFileScene(
    { name: 'progress', kind: 'stock', file: LONG_STOCK_FILE },
    async ({ press, waitForText }) => {
      await press('Choose file');
      await press('See the preview');
      await waitForText(/^[1-9]\d%$/);
    }
  ),
  createFileScene(
    { name: 'warnings', kind: 'stock', file: UNCERTAIN_FILE },
    async ({ press, waitForText, capture }) => {
      await press('Choose file');
      await waitForText('Choose a column');
      await capture('columns');
      await press('Name, Choose a column');
      await waitForText('Dawa');
    }
  ),
  createFileScene(
    { name: 'customers', kind: 'customers', file: CUSTOMER_FILE },
    async ({ press, waitForText }) => {
      await press('Choose file');
      await press('See the preview');
      await waitForText('Farida Shaikh');
    }
  ),
  createFileScene(
    { name: 'refused', kind: 'purchase', file: createPickedFile('Bill.pdf', '%PDF-1.7') },
    async ({ press, waitForText }) => {
      await press('Choose file');
      await waitForText('This is a PDF');
    }
  ),
  createFileScene(
    {
      name: 'unknown-order',
      kind: 'purchase',
      file: createPickedFile('LD4471.csv', MARG_SAMPLE.replace(/,,,,(\d+),(\d),0/g, ',,,,$2,$1,0')),
    },
    async ({ press, waitForText }) => {
      await press('Choose file');
      await waitForText('The figures do not add up');
    }
  ),
  createFileScene(
    {
      name: 'bills',
      kind: 'purchase',
      file: createPickedFile('January.csv', MARG_SAMPLE + MARG_SAMPLE.replace('4471', '4502')),
    },
    async ({ press, waitForText }) => {
      await press('Choose file');
      await waitForText('LD-26-4502');
    }
  ),
];
