import {
  createCashPayout,
  reverseCashPayout,
  saveDayClosing,
} from '../../../src/database/reports/dayEnd';
import { getBusinessDate } from '../../../src/domain/dates';
import { createRowOperation } from '../pickRow';

const addPayout = ({ context, random }) =>
  createCashPayout(context, { amountPaise: random.getInteger(1, 500) * 100, note: 'Tea' });

const reversePayout = createRowOperation('cashPayouts', ({ context }, { id }) =>
  reverseCashPayout(context, { payoutId: id })
);

const closeDay = ({ context, random }) =>
  saveDayClosing(context, {
    date: getBusinessDate(context.clock.now()),
    openingCashPaise: 2000_00,
    countedCashPaise: random.getInteger(0, 9999) * 100,
  });

export const operations = [
  { run: addPayout, weight: 1 },
  { run: reversePayout, weight: 1, isOwnerOnly: true },
  { run: closeDay, weight: 2 },
];
