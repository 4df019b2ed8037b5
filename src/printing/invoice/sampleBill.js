import { calculateBillTotals } from '../../domain/billTotals';
import { addMonths, getBusinessDate } from '../../domain/dates';

const STRIP = { unitsPerPack: 15, packUnit: 'strip', looseUnit: 'tablet' };
const BOTTLE = { unitsPerPack: 1, packUnit: 'bottle', looseUnit: 'piece' };
const SHELF_LIFE_MONTHS = 13;

export const SAMPLE_ITEMS = [
  {
    ...STRIP,
    name: 'Paracetamol 650 Tablet',
    manufacturer: 'Arka Labs',
    batchNo: 'PC2417',
    quantity: 15,
    mrpPaise: 3360,
  },
  {
    ...STRIP,
    name: 'Pantoprazole 40 Tablet',
    manufacturer: 'Neel Pharma',
    batchNo: 'PN0932',
    quantity: 6,
    mrpPaise: 15500,
    discountBasisPoints: 1000,
  },
  {
    ...BOTTLE,
    name: 'Cough Syrup 100 ml',
    manufacturer: 'Tara Remedies',
    batchNo: 'CS118A',
    quantity: 1,
    mrpPaise: 13200,
  },
];

/** Returns an unsaved cash bill of `items` from `store`, to preview the invoice settings. */
export const createSampleBill = (store, createdAt, items = SAMPLE_ITEMS) => {
  const businessDate = getBusinessDate(createdAt);
  const lines = items.map((item, position) => ({
    position,
    hsn: '3004',
    schedule: 'none',
    expiry: addMonths(businessDate, SHELF_LIFE_MONTHS),
    discountBasisPoints: 0,
    ...item,
    gstRate: store.gstScheme === 'composition' ? 0 : (item.gstRate ?? 5),
  }));
  const totals = calculateBillTotals(lines, 0);
  return {
    ...totals,
    number: `${store.invoicePrefix}-SAMPLE`,
    createdAt,
    businessDate,
    seller: store,
    buyer: { name: 'Asha Verma' },
    prescription: null,
    paidPaise: totals.totalPaise,
    changePaise: 0,
    tenders: [{ mode: 'cash', amountPaise: totals.totalPaise }],
    status: 'active',
    lines: lines.map((line, index) => ({ ...line, ...totals.lines[index] })),
  };
};
