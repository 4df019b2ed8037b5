import { generateOrders } from '../../../src/database/orderGeneration';
import { updateOrder } from '../../../src/database/orders';
import { cancelPurchase } from '../../../src/database/purchaseSaving';
import { saveShortage } from '../../../src/database/shortages';
import {
  recordSupplierPayment,
  reverseSupplierPayment,
} from '../../../src/database/supplierLedger';
import { reverseSupplierReturn, saveSupplierReturn } from '../../../src/database/supplierReturns';
import { saveSupplier } from '../../../src/database/suppliers';
import { addTestPurchase, editTestPurchase } from '../../support/purchaseFixtures';
import { pickRow, createRowOperation } from '../pickRow';

const HAS_LINES = "lines != '[]'";

const createRandomLine = async scope => {
  const { random } = scope;
  const quantities = random.pickItem([
    { packCount: random.getInteger(1, 20), freePackCount: random.getInteger(0, 2) },
    { packCount: 2.75, freePackCount: 0.25 },
  ]);
  const batch = random.hasChance(0.6) && (await pickRow(scope, 'batches'));
  if (!batch) {
    return { name: `Purchased ${random.getInteger(1, 9999)}`, ...quantities };
  }
  const { id, medicineId, batchNo, unitsPerPack, purchaseId } = batch;
  const attachedBatchId = purchaseId === null && random.hasChance(0.5) ? id : null;
  return { medicineId, batchNo, unitsPerPack, attachedBatchId, ...quantities };
};

const addRandomPurchase = async scope => {
  const supplier = await pickRow(scope, 'suppliers');
  const lines = [await createRandomLine(scope), await createRandomLine(scope)];
  await addTestPurchase(scope.context, { lines, ...(supplier && { supplierId: supplier.id }) });
};

const editRandomPurchase = createRowOperation(
  'purchases',
  ({ context, random }, { id }) =>
    editTestPurchase(
      context,
      id,
      random.pickItem([
        { packCount: random.getInteger(1, 20), freePackCount: 0 },
        { mrpPaise: random.getInteger(1000, 20000) },
        { unitsPerPack: random.pickItem([1, 10]) },
      ])
    ),
  HAS_LINES
);

const cancelRandomPurchase = createRowOperation('purchases', ({ context }, { id }) =>
  cancelPurchase(context, { purchaseId: id })
);

const renameRandomSupplier = createRowOperation('suppliers', ({ context, random }, { id }) =>
  saveSupplier(context, { id, name: `Supplier ${random.getInteger(1, 9999)}` })
);

const payRandomSupplier = createRowOperation('suppliers', ({ context, random }, { id }) =>
  recordSupplierPayment(context, {
    supplierId: id,
    amountPaise: random.getInteger(1, 99999),
    mode: 'cheque',
  })
);

const reverseRandomPayment = createRowOperation('supplierPayments', ({ context }, { id }) =>
  reverseSupplierPayment(context, { paymentId: id })
);

const returnRandomBatch = createRowOperation(
  'batches',
  ({ context, random }, { id, supplierId }) =>
    saveSupplierReturn(context, {
      supplierId,
      lines: [{ batchId: id, quantity: random.getInteger(1, 3) }],
      totalPaise: random.getInteger(0, 9999),
    }),
  'supplierId IS NOT NULL'
);

const reverseRandomReturn = createRowOperation('supplierReturns', ({ context }, { id }) =>
  reverseSupplierReturn(context, { returnId: id })
);

const saveRandomShortage = ({ context, random }) =>
  saveShortage(context, { name: `Shortage ${random.getInteger(1, 5)}` });

const advanceRandomOrder = createRowOperation('orders', ({ context, random }, { id }) =>
  updateOrder(context, { orderId: id, status: random.pickItem(['sent', 'cancelled']) })
);

export const operations = [
  { run: addRandomPurchase, weight: 5 },
  { run: editRandomPurchase, weight: 5 },
  { run: cancelRandomPurchase, weight: 1 },
  { run: saveRandomShortage, weight: 1 },
  { run: renameRandomSupplier, weight: 1, isOwnerOnly: true },
  { run: payRandomSupplier, weight: 1, isOwnerOnly: true },
  { run: reverseRandomPayment, weight: 1, isOwnerOnly: true },
  { run: returnRandomBatch, weight: 2, isOwnerOnly: true },
  { run: reverseRandomReturn, weight: 1, isOwnerOnly: true },
  { run: ({ context }) => generateOrders(context), weight: 1, isOwnerOnly: true },
  { run: advanceRandomOrder, weight: 1, isOwnerOnly: true },
];
