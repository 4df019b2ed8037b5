import { openOrderDraft, updateOrder } from '../../src/database/orders';
import { savePurchase } from '../../src/database/purchaseSaving';
import { saveShortage } from '../../src/database/shortages';
import { recordSupplierPayment } from '../../src/database/supplierLedger';
import { saveSupplierReturn } from '../../src/database/supplierReturns';
import { getSupplier, saveSupplier } from '../../src/database/suppliers';
import { addMonths, getBusinessDate, getMonthEnd } from '../../src/domain/dates';
import { pickOrderLine } from '../../src/domain/orders';
import { createDraft, createDraftLine } from '../../src/purchasing/draft';

const DAY_MS = 24 * 60 * 60 * 1000;
const OPENING_BILL_AGE_DAYS = 99;
const RESTOCK_AGES_DAYS = [38, 17, 4];
// A restock never lifts an item that the demo shows as low or expiring.
const MIN_RESTOCKED_PACK_COUNT = 20;

// Items of other manufacturers have no supplier, so Generate also shows an unassigned order.
const DEMO_SUPPLIERS = [
  {
    name: 'Lotus Distributors',
    area: 'Sadashiv Peth',
    phone: '9822000101',
    gstin: '27AAAPL1234C1ZE',
    drugLicence: 'MH-PZ2-204417',
    openingBalancePaise: 1250000,
    invoicePrefix: 'LD/',
    manufacturers: ['Arka Labs', 'Neel Pharma'],
  },
  {
    name: 'Sahyadri Pharma Agencies',
    area: 'Market Yard',
    phone: '9822000102',
    invoicePrefix: 'SPA-',
    manufacturers: ['Tara Remedies'],
  },
  {
    name: 'Deccan Surgical and General',
    area: 'Budhwar Peth',
    phone: '9822000103',
    invoicePrefix: 'DS',
    manufacturers: ['Ojas Healthcare', 'Surya Surgicals'],
  },
];

const listSuppliedBatches = (database, manufacturers) =>
  database.all(
    `SELECT medicines.*, batches.id AS batchId, batchNo, expiry, mrpPaise, purchaseRatePaise,
      quantity / batches.unitsPerPack AS packCount
    FROM batches JOIN medicines ON medicines.id = medicineId
    WHERE quantity > 0 AND manufacturer IN (SELECT value FROM json_each(?)) ORDER BY name`,
    [JSON.stringify(manufacturers)]
  );

const createLine = (row, fields) => {
  const { batchNo, expiry, mrpPaise, packCount, purchaseRatePaise: ratePaise } = row;
  return createDraftLine(row, { batchNo, expiry, mrpPaise, packCount, ratePaise, ...fields });
};

const createRestockLines = (rows, { random, now }) => {
  const [year, month] = addMonths(getBusinessDate(now), 32).split('-').map(Number);
  return rows
    .filter(row => row.packCount >= MIN_RESTOCKED_PACK_COUNT && !row.name.startsWith('Pa'))
    .filter((row, index, others) => others[index - 1]?.id !== row.id && random.hasChance(0.3))
    .map(row =>
      createLine(row, {
        batchNo: row.batchNo.slice(0, 2) + random.getInteger(2700, 2999),
        expiry: row.expiry && getMonthEnd(year, month),
        packCount: random.pickItem([5, 10, 10, 20]),
        freePackCount: random.pickItem([null, null, 1]),
        discountBasisPoints: random.pickItem([null, 300, 500]),
      })
    );
};

const createOrder = async (context, supplierId, lines, fields) => {
  const orderId = await openOrderDraft(context, { supplierId });
  const orderLines = lines.map(({ medicine, packCount }) =>
    pickOrderLine({ medicineId: medicine.id, name: medicine.name, packCount })
  );
  await updateOrder(context, { orderId, lines: orderLines, status: 'sent' });
  await updateOrder(context, { orderId, ...fields });
};

const seedSupplier = async (context, demo, { invoicePrefix, manufacturers, ...fields }) => {
  const { random, setTime, now } = demo;
  const { id: supplierId } = await saveSupplier(context, fields);
  const rows = await listSuppliedBatches(context.database, manufacturers);
  const addPurchase = async (ageDays, lines) => {
    setTime(now - ageDays * DAY_MS);
    const invoiceNo = `${invoicePrefix}${4400 - ageDays * 7}`;
    const invoiceDate = getBusinessDate(context.clock.now());
    const draft = createDraft({ supplierId, invoiceNo, invoiceDate, lines });
    await savePurchase(context, draft);
    return draft;
  };
  const payBalance = async (ageDays, mode, note) => {
    setTime(now - ageDays * DAY_MS);
    const { balancePaise: amountPaise } = await getSupplier(context.database, { supplierId });
    await recordSupplierPayment(context, { supplierId, amountPaise, mode, note });
  };

  const openingLines = rows.map(row => createLine(row, { attachedBatchId: row.batchId }));
  let purchase = await addPurchase(OPENING_BILL_AGE_DAYS, openingLines);
  await payBalance(70, 'cheque', `Cheque 00${random.getInteger(1000, 9999)}`);
  for (const ageDays of RESTOCK_AGES_DAYS) {
    const lines = createRestockLines(rows, demo);
    purchase = lines.length > 0 ? await addPurchase(ageDays, lines) : purchase;
    if (ageDays === RESTOCK_AGES_DAYS[0] && lines.length > 0) {
      await payBalance(ageDays - 12, 'upi', null);
    }
  }
  return { supplierId, purchase, openingLines };
};

/** Bills the opening stock to its suppliers, then adds restocks, payments and orders. */
export const seedPurchases = async (context, demo) => {
  const accounts = [];
  for (const supplier of DEMO_SUPPLIERS) {
    accounts.push(await seedSupplier(context, demo, supplier));
  }
  const [first, , last] = accounts;

  demo.setTime(demo.now - 3 * DAY_MS);
  const { purchase, supplierId } = first;
  const undeliveredLine = first.openingLines.find(line =>
    purchase.lines.every(({ medicine }) => medicine.id !== line.medicine.id)
  );
  await createOrder(context, supplierId, [...purchase.lines, undeliveredLine].filter(Boolean), {
    status: 'received',
    purchaseId: purchase.id,
  });
  await saveSupplierReturn(context, { supplierId, totalPaise: 34000, note: 'Rate difference' });

  demo.setTime(demo.now - DAY_MS);
  await createOrder(context, last.supplierId, last.purchase.lines.slice(0, 5));
  await saveShortage(demo.staffContext, { name: 'Knee Cap Large' });
};
