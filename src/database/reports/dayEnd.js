import { calculateExpectedCash } from '../../domain/dayEnd';
import { RuleError } from '../../domain/errors';
import { createId, deriveId } from '../../domain/ids';
import { isIntegerInRange } from '../../domain/integers';
import { MAX_AMOUNT_PAISE } from '../../domain/money';
import { getRangeTimes } from '../../domain/reportPeriods';
import { assertIsOwner } from '../../domain/roles';
import { runWrite } from '../changes';
import { getRow } from '../rows';

import { IS_ACTIVE_BILL } from './salesFormula';

const isDuringDay = column => `${column} >= startTime AND ${column} < endTime`;

// Only the owner can reverse a payment, but it corrects the drawer of the user who recorded it.
const selectPaymentFlows = (table, kind, sign, mode = 'mode') => `
  SELECT createdBy, '${kind}', ${mode}, ${sign} * amountPaise
  FROM day CROSS JOIN ${table} ON businessDate = date
  UNION ALL
  SELECT createdBy, '${kind}', ${mode}, ${-sign} * amountPaise
  FROM day CROSS JOIN ${table} ON ${isDuringDay('reversedAt')}`;

// Money counts on the day that it moved, for the user who moved it. A bill keeps its tenders after
// a cancellation, whose refund is a flow of its own. The mode `credit` is the unpaid part of bills.
const MONEY_FLOWS_SQL = `
  WITH day (date, startTime, endTime) AS (VALUES (?, ?, ?)),
  flows (userId, kind, mode, amountPaise) AS (
    SELECT createdBy, 'sale', value ->> 'mode', value ->> 'amountPaise'
    FROM day CROSS JOIN bills ON ${isDuringDay('createdAt')} CROSS JOIN json_each(tenders)
    UNION ALL
    SELECT createdBy, 'sale', 'credit', totalPaise - paidPaise
    FROM day CROSS JOIN bills ON ${isDuringDay('createdAt')} AND ${IS_ACTIVE_BILL}
    UNION ALL
    SELECT cancelledBy, 'refund', 'cash', -cancelRefundPaise
    FROM day CROSS JOIN bills ON ${isDuringDay('cancelledAt')}
    UNION ALL
    SELECT createdBy, 'refund', 'cash', -refundPaise
    FROM day CROSS JOIN saleReturns ON ${isDuringDay('createdAt')}
    UNION ALL ${selectPaymentFlows('payments', 'dues', 1)}
    UNION ALL ${selectPaymentFlows('supplierPayments', 'supplierPayment', -1)}
    UNION ALL ${selectPaymentFlows('cashPayouts', 'payout', -1, "'cash'")})
  SELECT userId, kind, mode, sum(amountPaise) AS amountPaise FROM flows
  GROUP BY userId, kind, mode`;

/** @returns {Promise<import('../../domain/dayEnd').MoneyFlow[]>} */
const listMoneyFlows = (database, date) => {
  const { startTime, endTime } = getRangeTimes({ startDate: date, endDate: date });
  return database.all(MONEY_FLOWS_SQL, [date, startTime, endTime]);
};

/**
 * Returns the `flows`, `payouts` and `closing` of `date` for the viewer, who comes first. An owner
 * also gets every other user with any of them. `openingCashPaise` defaults to the user's last one.
 */
export const listUserDays = async (database, { date, viewer }) => {
  const flows = await listMoneyFlows(database, date);
  const closings = await database.all('SELECT * FROM dayClosings WHERE businessDate = ?', [date]);
  const payouts = await database.all(
    'SELECT * FROM cashPayouts WHERE businessDate = ? ORDER BY createdAt',
    [date]
  );
  const members = await database.all(
    `SELECT id, name, coalesce((
      SELECT openingCashPaise FROM dayClosings WHERE createdBy = members.id AND businessDate <= ?
      ORDER BY businessDate DESC LIMIT 1), 0) AS openingCashPaise
    FROM members WHERE id = ? OR ? = 'owner' ORDER BY id != ?, name`,
    [date, viewer.id, viewer.role, viewer.id]
  );
  return members
    .map(({ id, name, openingCashPaise }) => ({
      date,
      userId: id,
      name,
      openingCashPaise,
      flows: flows.filter(flow => flow.userId === id),
      payouts: payouts.filter(payout => payout.createdBy === id),
      closing: closings.find(closing => closing.createdBy === id) ?? null,
    }))
    .filter(day => day.userId === viewer.id || day.flows.length > 0 || day.closing);
};

const assertValidAmount = (amountPaise, minimumPaise) => {
  if (!isIntegerInRange(amountPaise, minimumPaise, MAX_AMOUNT_PAISE)) {
    throw new RuleError('common:validation.money');
  }
};

/** Saves the user's cash count of `date`, replacing an earlier one from any device. */
export const saveDayClosing = (
  context,
  { date, openingCashPaise, countedCashPaise, note = null }
) =>
  runWrite(context, async write => {
    assertValidAmount(openingCashPaise, 0);
    assertValidAmount(countedCashPaise, 0);
    const userId = context.user.id;
    const flows = (await listMoneyFlows(write.tx, date)).filter(flow => flow.userId === userId);
    const closing = {
      id: deriveId(context.storeId, 'dayClosing', userId, date),
      businessDate: date,
      openingCashPaise,
      expectedCashPaise: calculateExpectedCash(flows, openingCashPaise),
      countedCashPaise,
      note,
      ...write.stamp,
    };
    await write.commit('day_closing.save', { dayClosings: [closing] });
  });

/** Records cash that the user took from the drawer today. `note` says what it was for. */
export const createCashPayout = (context, { amountPaise, note }) =>
  runWrite(context, async write => {
    assertValidAmount(amountPaise, 1);
    const payout = { id: createId(), amountPaise, note, businessDate: write.today, ...write.stamp };
    await write.commit('cash_payout.create', { cashPayouts: [payout] });
  });

/** Takes back a payout that was entered by mistake. Does nothing to a reversed one. */
export const reverseCashPayout = (context, { payoutId }) =>
  runWrite(context, async write => {
    assertIsOwner(context.user);
    const { reversedAt } = await getRow(write.tx, 'cashPayouts', payoutId);
    if (reversedAt === null) {
      await write.commit('cash_payout.reverse', {
        cashPayouts: [{ id: payoutId, reversedAt: write.now, reversedBy: context.user.id }],
      });
    }
  });
