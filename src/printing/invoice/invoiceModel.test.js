import { createDetailedBill, createTestBill } from '../../../test/support/invoiceSamples';
import { i18n } from '../../localization';
import { buildCreditNoteModel, buildInvoiceModel } from './invoiceModel';

const buildModel = overrides => buildInvoiceModel(createTestBill(overrides));
const toPairs = rows => rows.map(({ label, value }) => [label, value]);

const CANCELLATION = {
  status: 'cancelled',
  cancelledAt: Date.parse('2027-01-12T09:05:00+05:30'),
  cancelReason: 'Billed twice',
};

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [[5, 18], 'Tax Invoice'],
  [[0, 0], 'Bill of Supply'],
  [[0, 5], 'Invoice-cum-Bill of Supply'],
])('GST rates %j give the title %s', (gstRates, expectedTitle) => {
  expect(buildModel({ items: gstRates.map(gstRate => ({ gstRate })) }).title).toBe(expectedTitle);
});

test("a composition dealer's bill of supply has the statutory note and no tax", () => {
  const invoice = buildModel({ store: { gstScheme: 'composition' } });

  expect(invoice).toMatchObject({
    title: 'Bill of Supply',
    notes: ['Composition taxable person, not eligible to collect tax on supplies'],
    taxRows: [],
  });
  expect(toPairs(invoice.summaryRows)).toEqual([
    ['Items', '221.40'],
    ['Round off', '−0.40'],
  ]);
});

test('the summary of a single-rate bill names the component rate', () => {
  expect(toPairs(buildModel().summaryRows)).toEqual([
    ['Taxable', '210.85'],
    ['CGST 2.5%', '5.27'],
    ['SGST 2.5%', '5.27'],
    ['Round off', '−0.39'],
  ]);
});

test('a store in Chandigarh charges UTGST', () => {
  expect(buildModel({ store: { stateCode: '04' } }).summaryRows[2].label).toBe('UTGST 2.5%');
});

test('sums tax by rate, lowest rate first', () => {
  expect(buildInvoiceModel(createDetailedBill()).taxRows).toMatchObject([
    { rate: 'Nil', taxable: '610.00', cgst: '0.00', sgst: '0.00' },
    { rate: '5%', taxable: '210.85', cgst: '5.27', sgst: '5.27' },
    { rate: '18%', taxable: '358.47', cgst: '32.26', sgst: '32.26' },
  ]);
});

test('lines that share a position print as one', () => {
  const invoice = buildModel({ items: [{ position: 0 }, {}, {}, { position: 0, quantity: 4 }] });

  expect(invoice.lines).toHaveLength(3);
  expect(invoice.lines[0]).toMatchObject({ quantity: '1 strip + 4', amount: '42.56' });
});

test('a quantity of pieces names its unit', () => {
  const item = { unitsPerPack: 1, packUnit: 'piece', quantity: 3 };

  expect(buildModel({ items: [item] }).lines[0].quantity).toBe('3 pcs');
});

test('lists each tender and the balance due', () => {
  expect(toPairs(buildInvoiceModel(createDetailedBill()).paymentRows)).toEqual([
    ['Paid in cash', '500.00'],
    ['Paid by card', '200.00'],
    ['Balance due', '554.00'],
  ]);
});

test('an unpaid bill requests its balance by UPI', () => {
  expect(buildInvoiceModel(createDetailedBill()).upi.link).toContain('&am=554.00&');
});

test('a paid bill has no UPI request', () => {
  expect(buildModel().upi).toBeNull();
});

test('a cancelled bill states when and why', () => {
  expect(buildModel(CANCELLATION).cancellation).toBe('12 Jan 2027, 9:05 am · Billed twice');
});

test('a cancelled credit bill asks for no payment', () => {
  const invoice = buildModel({ ...CANCELLATION, paidPaise: 0, tenders: [] });

  expect(invoice).toMatchObject({ upi: null, paymentRows: [] });
});

test('the text is the same when the app is in Hindi', async () => {
  const englishInvoice = buildInvoiceModel(createDetailedBill());
  await i18n.changeLanguage('hi');

  expect(buildInvoiceModel(createDetailedBill())).toEqual(englishInvoice);
});

test('a credit note has its own number and cites the invoice', () => {
  const creditNote = {
    ...createTestBill({ items: [{}], number: 'NM-A1-R00042' }),
    bill: createTestBill(),
    creditedPaise: 1400,
    refundPaise: 2000,
  };

  expect(buildCreditNoteModel(creditNote)).toMatchObject({
    title: 'Credit Note',
    number: 'NM-A1-R00042',
    reference: 'Against invoice NM-A1-004813 of 11 Jan 2027',
    total: '₹34',
    paymentRows: [
      { label: 'Credited to dues', value: '14.00' },
      { label: 'Refunded in cash', value: '20.00' },
    ],
  });
});
