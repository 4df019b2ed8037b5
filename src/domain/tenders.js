import { sumField } from './money';

export const TENDER_MODES = ['cash', 'upi', 'card'];
export const PAYMENT_MODES = [...TENDER_MODES, 'credit'];

const getBillMode = (tenders, duePaise, paymentMode) => {
  if (tenders.length > 1) {
    return 'split';
  }
  if (tenders.length === 1) {
    return tenders[0].mode;
  }
  return duePaise > 0 ? 'credit' : paymentMode;
};

/**
 * Applies a payment to `totalPaise`. `receivedTenders` lists what the customer handed over, one
 * entry per mode; null means the exact total in `paymentMode`.
 *
 * Cash above the total is `changePaise` and is left out of `tenders`. UPI and card give no change:
 * their excess is `overpaidPaise`, which blocks the save.
 */
export const settlePayment = (totalPaise, { paymentMode, receivedTenders }) => {
  const exactTenders =
    paymentMode === 'credit' ? [] : [{ mode: paymentMode, amountPaise: totalPaise }];
  const received = receivedTenders ?? exactTenders;
  const cashTenders = received.filter(tender => tender.mode === 'cash');
  const electronicTenders = received.filter(tender => tender.mode !== 'cash');
  const receivedCashPaise = sumField(cashTenders, 'amountPaise');
  const electronicPaise = sumField(electronicTenders, 'amountPaise');

  const cashPaise = Math.min(receivedCashPaise, Math.max(totalPaise - electronicPaise, 0));
  const tenders = [{ mode: 'cash', amountPaise: cashPaise }, ...electronicTenders].filter(
    tender => tender.amountPaise > 0
  );
  const paidPaise = cashPaise + electronicPaise;
  const duePaise = Math.max(totalPaise - paidPaise, 0);
  return {
    mode: getBillMode(tenders, duePaise, paymentMode),
    tenders,
    paidPaise,
    duePaise,
    changePaise: receivedCashPaise - cashPaise,
    overpaidPaise: Math.max(paidPaise - totalPaise, 0),
  };
};

const NOTE_VALUES_PAISE = [1000, 5000, 10000, 50000];

/** Returns the round amounts above `totalPaise` that a customer is likely to hand over. */
export const suggestCashAmounts = totalPaise => {
  const amounts = NOTE_VALUES_PAISE.map(value => Math.ceil(totalPaise / value) * value);
  return [...new Set(amounts)].filter(amount => amount > totalPaise);
};
