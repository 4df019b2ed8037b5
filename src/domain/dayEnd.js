import { sumField } from './money';

/**
 * Money that moved on one day. `amountPaise` is negative when it left the shop.
 *
 * @typedef {{userId: string, kind: string, mode: string, amountPaise: number}} MoneyFlow
 */

export const MONEY_FLOW_KINDS = ['sale', 'dues', 'refund', 'supplierPayment', 'payout'];

/** Sums the `flows` that have every field of `fields`. */
export const sumFlows = (flows, fields) =>
  sumField(
    flows.filter(flow => Object.entries(fields).every(([name, value]) => flow[name] === value)),
    'amountPaise'
  );

export const calculateExpectedCash = (flows, openingCashPaise) =>
  openingCashPaise + sumFlows(flows, { mode: 'cash' });

/** Returns the money received for bills and dues, before refunds and payouts. */
export const sumTakings = flows =>
  sumFlows(flows, { kind: 'sale' }) -
  sumFlows(flows, { mode: 'credit' }) +
  sumFlows(flows, { kind: 'dues' });
