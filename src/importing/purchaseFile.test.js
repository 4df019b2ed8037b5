import Papa from 'papaparse';

import { encodeWorkbook, joinLines, readSample } from '../../test/support/importFiles';

import { readPurchaseFile } from './fileLines';

const HEADER_ROW_SAMPLE = readSample('purchase_header_row.csv');
const HDF_SAMPLE = readSample('purchase_hdf.csv');
const MARG_SAMPLE = readSample('purchase_marg.csv');

const LINE_FIELDS = [
  'batchNo',
  'expiry',
  'quantity',
  'freeQuantity',
  'ratePaise',
  'mrpPaise',
  'gstRate',
  'unitsPerPack',
  'hsn',
  'lowConfidenceFields',
];
const EXPECTED_FIGURES = [
  ['AM2611', '2028-03-31', 10, 1, 1939, 2545, 5, 15, '30049079', []],
  ['PN 1140', '2029-02-28', 3, 0, 11810, 15500, 5, 15, '30049039', []],
  ['FW1300', '2027-10-31', 1, 0, 38847, 57300, 18, 1, '34013011', []],
];

const readBills = content => readPurchaseFile(Buffer.from(content));

const readLines = async content => (await readBills(content))[0].lines;

const listFigures = lines => lines.map(line => LINE_FIELDS.map(field => line[field]));

/** Types the cells as a spreadsheet does when it opens `text`, which drops leading zeros. */
const saveAsWorkbook = (text, bookType) =>
  encodeWorkbook({ Bill: Papa.parse(text, { dynamicTyping: true }).data }, bookType);

const createMargRow = cellsByIndex =>
  Array.from({ length: 40 }, (_, index) => cellsByIndex[index] ?? '').join();

describe.each([
  ['header row', HEADER_ROW_SAMPLE],
  ['H/D/F', HDF_SAMPLE],
  ['Marg', MARG_SAMPLE],
])('the %s sample', (family, sample) => {
  test('gives its three lines', async () => {
    expect(listFigures(await readLines(sample))).toEqual(EXPECTED_FIGURES);
  });

  test('gives its number, date and total', async () => {
    expect(await readBills(sample)).toMatchObject([
      { invoiceNo: 'LD-26-4471', invoiceDate: '2027-01-09', printedTotalPaise: 103400 },
    ]);
  });

  test.each(['biff2', 'xlsx'])('gives the same lines as %s', async bookType => {
    expect(listFigures(await readLines(saveAsWorkbook(sample, bookType)))).toEqual(
      EXPECTED_FIGURES
    );
  });

  test('gives the same lines in lower case', async () => {
    expect(listFigures(await readLines(sample.toLowerCase()))).toEqual(EXPECTED_FIGURES);
  });
});

test('takes the supplier from an H row', async () => {
  expect((await readBills(HDF_SAMPLE))[0].supplierName).toBe('LOTUS DISTRIBUTORS');
});

test('takes the invoice from title rows, and leaves out summary rows', async () => {
  const bills = await readBills(
    joinLines(
      'Invoice No: 77,Invoice Date: 9-Jan-27',
      'Product,Qty,Rate,MRP,Amount',
      'Cofril,2,88,132,176',
      'Round off,,,,0.20',
      'Total,2,,,176'
    )
  );

  expect(bills).toMatchObject([
    { invoiceNo: '77', invoiceDate: '2027-01-09', lines: [{ name: 'Cofril' }] },
  ]);
});

test.each([
  ['a name', HEADER_ROW_SAMPLE.replace(/"/g, ''), { name: 'PANTORIN 40, TAB', pack: '15`S' }],
  ['a pack', HDF_SAMPLE, { name: 'PANTORIN 40 TAB', pack: '15,S' }],
  [
    "Marg's pack",
    MARG_SAMPLE.replace('TAB,15 S', 'TAB,6,S'),
    { name: 'PANTORIN 40 TAB', unitsPerPack: 6 },
  ],
  [
    "Marg's manufacturer",
    MARG_SAMPLE.replace('NEEL PHARMA', 'NEEL, PHARMA'),
    { name: 'PANTORIN 40 TAB' },
  ],
  [
    'both name and pack',
    HDF_SAMPLE.replace('40 TAB', '40, TAB'),
    { name: 'PANTORIN 40, TAB', pack: '15,S' },
  ],
])('rejoins a row that an unquoted comma in %s has shifted', async (description, text, fields) => {
  expect((await readLines(text))[1]).toMatchObject({
    ...fields,
    quantity: 3,
    mrpPaise: 15500,
    lowConfidenceFields: [],
  });
});

test('takes a blank GST rate without tax for nil', async () => {
  const lines = await readLines(HDF_SAMPLE.replace('18.00,   69.92', ','));

  expect(lines[2].gstRate).toBe(0);
});

test('leaves a blank GST rate open if tax was charged', async () => {
  expect((await readLines(HDF_SAMPLE.replace('18.00', '')))[2].gstRate).toBeNull();
});

test('compounds a scheme with a discount', async () => {
  const lines = await readLines(
    'itemname,invqty,salerate,itemmrp,schper,invdisc\nCofril,2,88,132,10,5'
  );

  expect(lines[0].discountBasisPoints).toBe(1450);
});

test('splits a quantity such as 2.750+.250', async () => {
  const lines = await readLines('Product,Qty+Free,Rate,MRP\nCofril,2.750+.250,88,132');

  expect(lines).toMatchObject([{ quantity: 2.75, freeQuantity: 0.25 }]);
});

test("reads Marg's 00000000 as no expiry", async () => {
  const lines = await readLines(MARG_SAMPLE.replace('01102027', '00000000'));

  expect(lines[2]).toMatchObject({ expiry: null, lowConfidenceFields: [] });
});

test('flags a line whose quantity and rate do not give its amount', async () => {
  const lines = await readLines(MARG_SAMPLE.replace(',,,,3,0', ',,,,8,0'));

  expect(lines[1].reasons.quantity.values.suggestedQuantity).toBe(3);
});

test("recognises another of Marg's column orders by its arithmetic", async () => {
  const row = {
    0: 'T',
    5: 'COFRIL',
    8: 'C1',
    9: '01022029',
    11: 88,
    12: 132,
    15: 5,
    16: 1,
    17: 10,
    21: 396,
    22: 2.5,
    26: 2.5,
  };

  const lines = await readLines(joinLines('H,1,A77,09012027', createMargRow(row), 'F,416'));

  expect(lines).toMatchObject([
    { quantity: 5, freeQuantity: 1, ratePaise: 8800, mrpPaise: 13200, gstRate: 5 },
  ]);
});

test('asks about a Marg file whose arithmetic fails in every known order', async () => {
  const row = { 0: 'T', 5: 'COFRIL', 9: '01022029', 12: 5, 14: 88, 16: 132, 20: 1, 21: 5, 25: 440 };

  await expect(
    readBills(joinLines('H,1,A77,09012027', createMargRow(row), 'F,462'))
  ).rejects.toMatchObject({
    code: 'importing:errors.unknownColumnOrder',
  });
});

test.each([
  ['Marg', MARG_SAMPLE + MARG_SAMPLE.replace('4471', '4472')],
  ['H/D/F', HDF_SAMPLE + HDF_SAMPLE.replace('4471', '4472')],
  ['header row', HEADER_ROW_SAMPLE.replace('4471,09-01-2027,1034.00,F', '4472,09-01-2027,458,F')],
])('separates the bills of a %s file that has two', async (family, text) => {
  expect((await readBills(text)).map(bill => bill.invoiceNo)).toEqual(['LD-26-4471', 'LD-26-4472']);
});
