import { APPOINTMENT_STATUSES, saveAppointment } from '../../../src/database/appointments';
import { saveCustomer } from '../../../src/database/customers';
import { recordPayment, reversePayment } from '../../../src/database/payments';
import { getReturnableBill, saveSaleReturn } from '../../../src/database/saleReturns';
import { countReturnableUnits, mergeReturnableLines } from '../../../src/domain/saleReturn';
import { TENDER_MODES } from '../../../src/domain/tenders';
import { createRowOperation } from '../pickRow';

const addCustomerWithDues = ({ context, random }) =>
  saveCustomer(context, { name: 'Old account', openingDuesPaise: random.getInteger(1, 90000) });

const editOpeningDues = createRowOperation('customers', ({ context, random }, { id }) =>
  saveCustomer(context, { id, openingDuesPaise: random.getInteger(-5000, 90000) })
);

const payDues = createRowOperation('customers', ({ context, random }, { id }) =>
  recordPayment(context, {
    customerId: id,
    amountPaise: random.getInteger(1, 50000),
    mode: random.pickItem(TENDER_MODES),
  })
);

const reverseRandomPayment = createRowOperation('payments', ({ context }, { id }) =>
  reversePayment(context, { paymentId: id })
);

const returnItems = createRowOperation('bills', async ({ context, random }, { id: billId }) => {
  const bill = await getReturnableBill(context.database, { billId });
  const items = mergeReturnableLines(bill.lines).map(line => ({
    position: line.position,
    quantity: random.getInteger(0, countReturnableUnits(line)),
    isRestocked: random.hasChance(0.8),
  }));
  await saveSaleReturn(context, { billId, items });
});

const bookAppointment = createRowOperation('customers', ({ context }, { id }) =>
  saveAppointment(context, { customerId: id, scheduledAt: context.clock.now() })
);

const changeAppointmentStatus = createRowOperation('appointments', ({ context, random }, { id }) =>
  saveAppointment(context, { id, status: random.pickItem(APPOINTMENT_STATUSES) })
);

export const operations = [
  { run: addCustomerWithDues, weight: 1 },
  { run: editOpeningDues, weight: 2, isOwnerOnly: true },
  { run: payDues, weight: 4 },
  { run: reverseRandomPayment, weight: 2, isOwnerOnly: true },
  { run: returnItems, weight: 10 },
  { run: bookAppointment, weight: 1 },
  { run: changeAppointmentStatus, weight: 1 },
];
