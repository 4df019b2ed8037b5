import fs from 'node:fs';
import path from 'node:path';
import { STORE_LOGO } from '../../dev/demo/settings';
import { loadFontStyles } from '../../src/printing/html/fonts';
import { buildInvoiceModel } from '../../src/printing/invoice/invoiceModel';
import { createSampleBill, SAMPLE_ITEMS } from '../../src/printing/invoice/sampleBill';
import { renderTableDocument } from '../../src/printing/tableDocument';
import { renderInvoice } from '../../src/printing/templates';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const CREATED_AT = Date.parse('2027-01-11T18:48:00+05:30');

const SAMPLE_LOGO_URI = `data:${STORE_LOGO.mimeType};base64,${STORE_LOGO.base64}`;

export const SAMPLE_STORE = {
  name: 'Nirmal Medicals',
  address: '14 Station Road, Pune 411001',
  phone: '9822012345',
  gstin: '27ABCDE1234F1Z0',
  drugLicence: 'MH-PZ1-20-123456',
  stateCode: '27',
  gstScheme: 'regular',
  upiId: 'nirmalmedicals@okbank',
  footerText: 'Get well soon. Returns are accepted within 7 days with this bill.',
  invoicePrefix: 'NM',
};

/** Returns a cash bill. Each of `items` overrides a sample item; `fields` override the bill's. */
export const createTestBill = ({ store, items = [{}, {}, {}], ...fields } = {}) => ({
  ...createSampleBill(
    { ...SAMPLE_STORE, ...store },
    CREATED_AT,
    items.map((item, index) => ({ ...SAMPLE_ITEMS[index % SAMPLE_ITEMS.length], ...item }))
  ),
  number: 'NM-A1-004813',
  ...fields,
});

/** Returns a partly paid prescription bill with three GST rates, a long name and Hindi names. */
export const createDetailedBill = (overrides = {}) =>
  createTestBill({
    items: [
      {},
      { schedule: 'H' },
      {
        name: 'Amoxicillin 875 mg and Potassium Clavulanate 125 mg Dispersible Tablet IP',
        schedule: 'H1',
      },
      { name: 'Insulin Glargine 100 IU', gstRate: 0, mrpPaise: 61000 },
      {
        name: 'डाबर च्यवनप्राश 500 g',
        gstRate: 18,
        unitsPerPack: 1,
        packUnit: 'piece',
        quantity: 2,
        mrpPaise: 23500,
        hsn: '21069099',
      },
    ],
    buyer: {
      name: 'Asha Verma',
      phone: '9890054321',
      address: '7 Lake View, Kothrud, Pune',
      gstin: '27AAACS1234K1Z5',
    },
    prescription: {
      doctorName: 'Dr. Meera Kulkarni',
      doctorAddress: 'Sanjeevani Clinic, FC Road, Pune',
      patientName: 'रमेश कुमार शर्मा',
      patientAddress: 'Kothrud, Pune',
    },
    paidPaise: 70000,
    tenders: [
      { mode: 'cash', amountPaise: 50000 },
      { mode: 'card', amountPaise: 20000 },
    ],
    ...overrides,
  });

export const createLongBill = () =>
  createDetailedBill({
    items: Array.from({ length: 60 }, (_, index) => ({ batchNo: `LOT${1000 + index}` })),
  });

/** Embeds the font as data URLs, as on a phone. */
const loadSampleFontStyles = (font = 'mukta') =>
  loadFontStyles(
    font,
    async fileName =>
      `data:font/ttf;base64,${fs.readFileSync(path.join(FONT_DIRECTORY, fileName), 'base64')}`
  );

export const renderTestInvoice = async (
  bill,
  { templateNo = 1, font, logoUri = SAMPLE_LOGO_URI } = {}
) =>
  renderInvoice(buildInvoiceModel(bill), {
    templateNo,
    logoUri,
    fontStyles: await loadSampleFontStyles(font),
  });

export const SAMPLE_STATEMENT = {
  title: 'Statement of account',
  subtitle: '1 Oct 2026 to 11 Jan 2027',
  details: [
    { label: 'Customer', value: 'Asha Verma' },
    { label: 'Phone', value: '9890054321' },
  ],
  columns: [
    { key: 'date', label: 'Date' },
    { key: 'entry', label: 'Entry' },
    { key: 'amount', label: 'Amount', isNumeric: true },
    { key: 'balance', label: 'Balance', isNumeric: true },
  ],
  rows: Array.from({ length: 45 }, (_, index) => ({
    date: '11 Jan 2027',
    entry: `Bill NM-A1-00${4800 + index}`,
    amount: '20.00',
    balance: `${20 * (index + 1)}.00`,
  })),
  totals: [{ label: 'Pending dues', value: '₹900', isEmphasized: true }],
  upiAmountPaise: 90000,
};

export const renderTestTable = async table =>
  renderTableDocument(table, {
    store: SAMPLE_STORE,
    logoUri: SAMPLE_LOGO_URI,
    fontStyles: await loadSampleFontStyles(),
  });
