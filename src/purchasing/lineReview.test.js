import { createTestLine } from '../../test/support/purchaseFixtures';
import { checkLineArithmetic } from '../parsing/lineArithmetic';
import { createParsedBill, createParsedLine, flagField } from '../parsing/parsedBill';

import { acceptWarnings, changeCells, editMedicine } from './draft';
import { listLineWarnings, listLineErrors } from './lineReview';
import { convertParsedBill } from './parsedDraft';

const TODAY = '2027-01-11';

const listErrorFields = line => listLineErrors(line).flatMap(error => error.fields);
const listWarningFields = line => listLineWarnings(line, TODAY).flatMap(warning => warning.fields);

const convertLine = (fields, transform = checkLineArithmetic) => {
  const parsedLine = createParsedLine({
    name: 'Face Wash',
    batchNo: 'PN1140',
    expiry: '2029-02-28',
    quantity: 3,
    ratePaise: 11810,
    mrpPaise: 15500,
    gstRate: 5,
    printedAmountPaise: 35430,
    ...fields,
  });
  return convertParsedBill(createParsedBill({ lines: [transform(parsedLine)] })).lines[0];
};

test('a complete line has nothing to check', () => {
  const line = convertLine();
  expect([...listErrorFields(line), ...listWarningFields(line)]).toEqual([]);
});

test.each([
  ['packCount', { packCount: 0 }],
  ['packCount', { packCount: 2.5 }],
  ['expiry', { expiry: null }],
  ['mrpPaise', { mrpPaise: 0 }],
  ['ratePaise', { ratePaise: -1 }],
  ['gstRate', { gstRate: 7 }],
  ['discountBasisPoints', { discountBasisPoints: 10001 }],
  ['discountBasisPoints', { invalidTexts: { discountBasisPoints: '5..' } }],
])('%s is an error in %j', (field, cells) => {
  expect(listErrorFields(createTestLine(cells))).toEqual([field]);
});

test('a line of free packs alone is valid', () => {
  expect(listErrorFields(createTestLine({ packCount: 0, freePackCount: 2 }))).toEqual([]);
});

test('an item that is marked as having no expiry needs none', () => {
  const line = editMedicine(createTestLine({ expiry: null }), { hasExpiry: false });
  expect(listErrorFields(line)).toEqual([]);
});

test('a GST rate that the bill does not give is not assumed', () => {
  expect(listErrorFields(convertLine({ gstRate: null }))).toEqual(['gstRate']);
});

test("a new strip's size is not assumed", () => {
  expect(listErrorFields(convertLine({ name: 'DOLO 650 TAB' }))).toEqual(['unitsPerPack']);
});

test('a cost above the MRP once GST is added is uncertain', () => {
  const line = createTestLine({ ratePaise: 11000, mrpPaise: 11200 });
  expect(listWarningFields(line)).toEqual(['ratePaise', 'mrpPaise']);
});

test('a past expiry is uncertain', () => {
  expect(listWarningFields(createTestLine({ expiry: '2026-12-31' }))).toEqual(['expiry']);
});

test('an accepted warning returns when its values change', () => {
  const line = createTestLine({ ratePaise: 12000 });
  const acceptedLine = acceptWarnings(line, listLineWarnings(line, TODAY));
  expect(listWarningFields(acceptedLine)).toEqual([]);
  expect(listWarningFields(changeCells(acceptedLine, { ratePaise: 120000 }))).toContain(
    'ratePaise'
  );
});

test('a misread quantity stays uncertain until it gives the printed amount', () => {
  const line = convertLine({ quantity: 8 });
  expect(listWarningFields(changeCells(line, { packCount: 7 }))).toEqual(['packCount']);
  expect(listWarningFields(changeCells(line, { packCount: 3 }))).toEqual([]);
});

test('correcting the rate ends the warning about the quantity too', () => {
  const line = convertLine({ ratePaise: 11010 });
  expect(listWarningFields(line)).toEqual(['packCount', 'ratePaise']);
  expect(listWarningFields(changeCells(line, { ratePaise: 11810 }))).toEqual([]);
});

test('editing one cell leaves the warning about another', () => {
  const line = convertLine({}, parsedLine => flagField(parsedLine, 'batchNo', 'unclear'));
  expect(listWarningFields(changeCells(line, { mrpPaise: 16000 }))).toEqual(['batchNo']);
});
