import fc from 'fast-check';
import Papa from 'papaparse';

import { encodeWorkbook, joinLines, readSample } from '../../test/support/importFiles';

import { readStockFile } from './fileLines';
import { listUnreadableNotes } from './importPlan';

const SAMPLE = readSample('stock_export.csv');
const SAMPLE_ROWS = Papa.parse(SAMPLE).data;
const HEADERS = ['Item', 'Batch', 'Expiry', 'Qty', 'MRP'];

const readLines = content => readStockFile(Buffer.from(content));

const createRow = cells => {
  const {
    name = 'Amlorin 10 S',
    batch = 'B1',
    expiry = '03/28',
    quantity = '2',
    mrp = '25',
  } = cells;
  return [name, batch, expiry, quantity, mrp];
};

const readCsvRows = (...rows) => readLines(Papa.unparse([HEADERS, ...rows.map(createRow)]));

const readWorkbookRow = async cells =>
  (await readLines(encodeWorkbook({ Stock: [HEADERS, createRow(cells)] })))[0];

const createNumberCell = (value, format) => ({ t: 'n', v: value, z: format });

test('reads the sample as the file states it, without its titles and total', async () => {
  const lines = await readLines(SAMPLE);

  expect(
    lines.map(line => [line.batchNo, line.expiry, line.quantity, line.ratePaise, line.mrpPaise])
  ).toEqual([
    ['AM2611', '2028-03-31', 12, 1939, 2545],
    ['AM2502', '2027-06-30', 0, 1890, 2480],
    ['PN 1140', '2029-02-28', 2.4, 11810, 15500],
    ['CS118A', '2027-08-31', -3, 8800, 13200],
    [null, null, 35, 104000, 145000],
  ]);
});

test.each([
  ['semicolons', () => Papa.unparse(SAMPLE_ROWS, { delimiter: ';' })],
  ['tabs', () => Papa.unparse(SAMPLE_ROWS, { delimiter: '\t' })],
  ['a byte-order mark', () => `\ufeff${SAMPLE}`],
  ['mixed line endings', () => SAMPLE.replace('\n', '\r\n').replace('\nP220', '\rP220')],
  [
    'a space after each comma',
    () => SAMPLE_ROWS.map(cells => cells.map(cell => `"${cell}"`).join(', ')).join('\n'),
  ],
  ['empty rows', () => SAMPLE.replace(/\n/g, '\n\n')],
  [
    'a header on every page',
    () => SAMPLE.replace('P220', `${SAMPLE_ROWS[0]}\n${SAMPLE_ROWS[3]}\nP220`),
  ],
  [
    'UTF-16',
    () => Buffer.from(`\ufeff${Papa.unparse(SAMPLE_ROWS, { delimiter: '\t' })}`, 'utf16le'),
  ],
  ['XLSX', () => encodeWorkbook({ Stock: SAMPLE_ROWS })],
  ['XLS', () => encodeWorkbook({ Stock: SAMPLE_ROWS }, 'biff8')],
  ['an HTML table', () => encodeWorkbook({ Stock: SAMPLE_ROWS }, 'html')],
  ['a cover sheet', () => encodeWorkbook({ Cover: [['Nirmal Medicals']], Stock: SAMPLE_ROWS })],
])('gives the same lines with %s', async (description, createContent) => {
  expect(await readLines(createContent())).toEqual(await readLines(SAMPLE));
});

test.each([
  ['00123', '00123'],
  ['12E4', '12E4'],
  ['="00123"', '00123'],
  [' pn  1140 ', 'PN 1140'],
  ['-', null],
])('keeps the batch %s as text', async (batch, batchNo) => {
  expect(await readCsvRows({ batch })).toMatchObject([{ batchNo, lowConfidenceFields: [] }]);
});

test('flags a batch that a spreadsheet has turned into a number with an exponent', async () => {
  const line = await readWorkbookRow({ batch: createNumberCell(120000, '0.00E+00') });

  expect(line.lowConfidenceFields).toEqual(['batchNo']);
});

test('keeps the leading zeros that a number format gives a batch', async () => {
  expect((await readWorkbookRow({ batch: createNumberCell(123, '00000') })).batchNo).toBe('00123');
});

test.each([
  ['a date cell', createNumberCell(46813, 'm/d/yy'), '2028-03-31'],
  ['a month cell', createNumberCell(46813, 'mmm-yy'), '2028-03-31'],
  ['a serial number', 46813, '2028-03-31'],
  ['03/28 taken for 28 March', createNumberCell(46474, 'd-mmm'), '2028-03-31'],
  ['01/30 taken for 1930', createNumberCell(10959, 'mmm-yy'), '2030-01-31'],
  ['DDMMYYYY as a number', 1032028, '2028-03-31'],
  ['MMYYYY as a number', 42028, '2028-04-30'],
  ['MMYY as a number', 328, '2028-03-31'],
])('reads an expiry from %s', async (description, expiry, expected) => {
  expect((await readWorkbookRow({ expiry })).expiry).toBe(expected);
});

test.each([
  ['(3)', -3],
  ['3-', -3],
  ['1,23,456', 123456],
  ['1.2E+01', 12],
  ['१२', 12],
  ['2:6', 2.6],
])('reads the quantity %s', async (quantity, expected) => {
  expect(await readCsvRows({ quantity })).toMatchObject([{ quantity: expected }]);
});

test('reads dates month first when one of them can only be so', async () => {
  const lines = await readCsvRows({ expiry: '03/05/2028' }, { expiry: '06/30/2028' });

  expect(lines.map(line => line.expiry)).toEqual(['2028-03-31', '2028-06-30']);
});

test.each([
  ['contradict each other', ['30/06/2028', '06/30/2028']],
  ['would all fall in January', ['03/01/2028', '07/01/2028']],
])('asks about dates that %s', async (description, expiries) => {
  await expect(readCsvRows(...expiries.map(expiry => ({ expiry })))).rejects.toMatchObject({
    code: 'importing:errors.uncertainDates',
  });
});

test('takes an item whose name begins with Total for an item', async () => {
  const lines = await readCsvRows({ name: 'TOTAL CARE PASTE', batch: '', expiry: '' });

  expect(lines).toHaveLength(1);
});

test('reads a Vyapar item list', async () => {
  const lines = await readLines(
    joinLines(
      'Item name*,Item code,HSN,Default Mrp,Sale price,Purchase price,Opening stock quantity,Current stock quantity,Minimum stock quantity,Tax Rate',
      'Cofril Syrup,8901234567890,3004,132,125,88,20,7,3,GST@5%'
    )
  );

  expect(lines).toMatchObject([
    {
      mrpPaise: 13200,
      ratePaise: 8800,
      quantity: 7,
      reorderLevel: 3,
      gstRate: 5,
      barcode: '08901234567890',
    },
  ]);
});

test("reads Marg's wide report, where MFG heads dates and a second header row follows", async () => {
  const lines = await readLines(
    joinLines(
      'Code,Product Name,Current Stock,Sales Scheme,,Cost Price,M.R.P.,Purchase Price,Company,Manufacturer,Batch,MFG,EXP',
      ',,,Deal,Free,,,,,,,,',
      'A1,AMLORIN 5 TAB  15TAB,12,10,1,17.63,25.45,19.39,ARKA LABS,,AM2611,01-Apr-26,01-Mar-28'
    )
  );

  expect(lines).toMatchObject([
    { quantity: 12, freeQuantity: 0, ratePaise: 1763, manufacturer: 'ARKA LABS', unitsPerPack: 15 },
  ]);
});

test('reads a header that is split over two rows', async () => {
  const lines = await readLines(
    joinLines('Product,Batch,Current,MRP', 'Name,No.,Stock,(Rs)', 'Cofril,C1,4,132')
  );

  expect(lines).toMatchObject([{ name: 'Cofril', quantity: 4 }]);
});

test('rejoins prices that unquoted digit grouping has split', async () => {
  const lines = await readLines(SAMPLE.replace(/"/g, ''));

  expect(lines[4]).toMatchObject({ quantity: 35, ratePaise: 104000, mrpPaise: 145000 });
});

test('keeps an unescaped inch mark inside a quoted name', async () => {
  const lines = await readLines(joinLines('Item,Qty', '"CREPE 4" ROLL",3', '"Cofril",4'));

  expect(lines.map(line => line.name)).toEqual(['CREPE 4" ROLL', 'Cofril']);
});

test('takes a dot for digit grouping only in a file with decimal commas', async () => {
  const commaLines = await readCsvRows({ mrp: '1.550' }, { mrp: '1 181,1' });
  const pointLines = await readCsvRows({ mrp: '1.550' }, { mrp: '1,181.1' });

  expect(commaLines.map(line => line.mrpPaise)).toEqual([155000, 118110]);
  expect(pointLines.map(line => line.mrpPaise)).toEqual([155, 118110]);
});

test('ignores a note in a column without a header', async () => {
  const lines = await readLines(joinLines('Item,Batch,Qty,MRP', 'Cofril,C1,4,132,check shelf'));

  expect(lines).toMatchObject([{ name: 'Cofril', batchNo: 'C1', quantity: 4, mrpPaise: 13200 }]);
});

test('flags a mistyped cell and does not take it for a shifted row', async () => {
  const lines = await readLines(joinLines('Item,Qty,MRP,Rate,', 'Cofril,ten,132,88,'));

  expect(lines).toMatchObject([
    { name: 'Cofril', mrpPaise: 13200, lowConfidenceFields: ['quantity'] },
  ]);
});

test.each([
  ['emptyFile', () => '\n,,\n'],
  ['noRecords', () => HEADERS.join()],
  ['missingColumn', () => 'Batch,Qty\nB1,2'],
  ['repeatedHeader', () => 'Item,Qty,Qty\nCofril,2,3'],
  ['severalSheets', () => encodeWorkbook({ Shop: SAMPLE_ROWS, Godown: SAMPLE_ROWS })],
  ['unclosedQuote', () => 'Item,Qty\n"Cofril,2\nAmlorin,3'],
  ['notATable', () => '%PDF-1.7'],
  ['damagedFile', () => encodeWorkbook({ Stock: SAMPLE_ROWS }).subarray(0, 900)],
  ['tooManyRows', () => 'Cofril,2\n'.repeat(100_001)],
  ['fileTooLarge', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
])('refuses a file with the message %s', async (key, createContent) => {
  await expect(readLines(createContent())).rejects.toMatchObject({
    code: `importing:errors.${key}`,
  });
});

test('reads back any item with any delimiter', async () => {
  const itemArbitrary = fc.record({
    name: fc.stringMatching(/^ZY[A-Z]{2,8}[,;"]? [A-Z0-9]{1,5}$/),
    batch: fc.stringMatching(/^[0-9][0-9E]{2,6}$/),
    quantity: fc.integer({ min: -50, max: 5000 }),
    mrpPaise: fc.integer({ min: 1, max: 99_999_999 }),
  });
  const property = fc.asyncProperty(
    fc.array(itemArbitrary, { minLength: 1, maxLength: 5 }),
    fc.constantFrom(',', ';', '\t', '|'),
    async (items, delimiter) => {
      const rows = items.map(item =>
        createRow({ ...item, mrp: (item.mrpPaise / 100).toLocaleString('en-IN') })
      );

      const lines = await readLines(Papa.unparse([HEADERS, ...rows], { delimiter }));

      expect(lines).toMatchObject(items.map(({ batch, ...item }) => ({ ...item, batchNo: batch })));
    }
  );
  await fc.assert(property, { seed: 9, numRuns: 100 });
});

test.each([
  ['GST@5%', 'Y', 10000],
  ['GST@5%', 'N', 10500],
  ['Exempted', 'Y', 10500],
  ['', 'Y', null],
])(
  '105 rupees with tax rate "%s" and Inclusive Of Tax %s cost %s paise',
  async (taxRate, flag, expected) => {
    const [line] = await readLines(
      joinLines(
        'Item name*,Purchase price,Tax Rate,Inclusive Of Tax',
        `Amlorin,105,${taxRate},${flag}`
      )
    );

    expect(line.ratePaise).toBe(expected);
  }
);

test('skips a final row that counts the items', async () => {
  const lines = await readCsvRows({}, { name: '1 Items', batch: '', expiry: '', mrp: '' });

  expect(lines.map(line => line.name)).toEqual(['Amlorin 10 S']);
});

test('does not take a CGST amount of 9.00 for a rate', async () => {
  const lines = await readLines(
    joinLines('Item,Qty,GST%,CGST,SGST', 'Amlorin,1,5,9.00,9.00', 'Pantorin,1,5,4.85,4.85')
  );

  expect(lines.map(line => line.gstRate)).toEqual([5, 5]);
});

test('reads a UTF-16 file whose title is in Hindi', async () => {
  const content = Buffer.from(`\ufeffनिर्मलमेडिकल्स\n${SAMPLE}`, 'utf16le');

  expect(await readLines(content)).toEqual(await readLines(SAMPLE));
});

test('refuses big-endian UTF-16', async () => {
  const content = Buffer.from(`\ufeff${SAMPLE}`, 'utf16le').swap16();

  await expect(readLines(content)).rejects.toThrow('importing:errors.notUtf8');
});

test('names the encoding as the cause of an unreadable Windows-1252 letter', async () => {
  const [line] = await readLines(Buffer.from(joinLines('Item,Qty', 'NESTLÉ NAN,1'), 'latin1'));

  expect(listUnreadableNotes(line)).toMatchObject([{ key: 'notUtf8', field: 'name' }]);
});
