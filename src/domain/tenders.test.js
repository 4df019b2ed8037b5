import fc from 'fast-check';

import { sumField } from './money';
import { TENDER_MODES, settlePayment, suggestCashAmounts } from './tenders';

const settleAmounts = (totalPaise, amountsByMode) =>
  settlePayment(totalPaise, {
    paymentMode: 'cash',
    receivedTenders: Object.entries(amountsByMode).map(([mode, amountPaise]) => ({
      mode,
      amountPaise,
    })),
  });

describe('settlePayment', () => {
  test.each(TENDER_MODES)('%s without amounts pays the whole total', mode => {
    expect(settlePayment(22100, { paymentMode: mode, receivedTenders: null })).toMatchObject({
      mode,
      tenders: [{ mode, amountPaise: 22100 }],
      duePaise: 0,
    });
  });

  test('credit leaves the whole total due', () => {
    expect(settlePayment(22100, { paymentMode: 'credit', receivedTenders: null })).toMatchObject({
      mode: 'credit',
      tenders: [],
      duePaise: 22100,
    });
  });

  test('cash above the total is change, not payment', () => {
    expect(settleAmounts(22100, { cash: 50000 })).toMatchObject({
      paidPaise: 22100,
      changePaise: 27900,
    });
  });

  test('a part payment leaves the rest due', () => {
    expect(settleAmounts(50000, { cash: 20000 })).toMatchObject({ mode: 'cash', duePaise: 30000 });
  });

  test('a split payment takes its change from the cash', () => {
    expect(settleAmounts(22100, { cash: 15000, upi: 10000 })).toMatchObject({
      mode: 'split',
      tenders: [
        { mode: 'cash', amountPaise: 12100 },
        { mode: 'upi', amountPaise: 10000 },
      ],
      changePaise: 2900,
    });
  });

  test('UPI above the total is an overpayment', () => {
    expect(settleAmounts(22100, { upi: 25000 })).toMatchObject({
      overpaidPaise: 2900,
      changePaise: 0,
    });
  });

  test('every paisa received is either a tender or change', () => {
    const amount = fc.nat({ max: 100_000 });
    fc.assert(
      fc.property(amount, amount, amount, amount, (totalPaise, cash, upi, card) => {
        const { tenders, changePaise } = settleAmounts(totalPaise, { cash, upi, card });
        expect(sumField(tenders, 'amountPaise') + changePaise).toBe(cash + upi + card);
      }),
      { seed: 2, numRuns: 200 }
    );
  });
});

describe('suggestCashAmounts', () => {
  test('rounds the total up to each common note', () => {
    expect(suggestCashAmounts(22100)).toEqual([23000, 25000, 30000, 50000]);
  });

  test('leaves out the total itself', () => {
    expect(suggestCashAmounts(20000)).toEqual([50000]);
  });
});
