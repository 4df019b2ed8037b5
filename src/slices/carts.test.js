import { cartActions, cartsReducer } from './carts';

const storeId = 'store';

const createLine = (id, fields) => ({
  id,
  medicineId: id,
  batchId: id,
  batchNo: 'A',
  expiry: null,
  unitsPerPack: 1,
  mrpPaise: 10000,
  quantity: 1,
  ...fields,
});

const reduceActions = (actions, initialCarts) =>
  actions.reduce(
    (state, [name, payload]) => cartsReducer(state, cartActions[name]({ storeId, ...payload })),
    initialCarts ? { [storeId]: initialCarts } : {}
  )[storeId];

const addLine = (id, fields) => ['addCartLine', { line: createLine(id, fields) }];
const setCustomer = defaultDiscountBasisPoints => [
  'setCartCustomer',
  { customer: { id: 'customer', defaultDiscountBasisPoints } },
];
const setPercent = discountBasisPoints => [
  'setBillDiscount',
  { discountBasisPoints, billDiscountPaise: 0 },
];
const listDiscounts = carts => carts.open.lines.map(line => line.discountBasisPoints);

describe('lines', () => {
  test('adding a batch twice gives one line', () => {
    expect(reduceActions([addLine('a'), addLine('a')]).open.lines).toMatchObject([{ quantity: 2 }]);
  });

  test('moving part of a quantity gives a second line at the price of its batch', () => {
    const batch = { id: 'b', batchNo: 'B', expiry: null, unitsPerPack: 1, mrpPaise: 11000 };

    const carts = reduceActions([
      addLine('a', { quantity: 3 }),
      ['moveQuantityToBatch', { lineId: 'a', batch, quantity: 1 }],
    ]);

    expect(carts.open.lines).toMatchObject([
      { batchNo: 'A', quantity: 2, mrpPaise: 10000 },
      { batchNo: 'B', quantity: 1, mrpPaise: 11000 },
    ]);
  });

  test('a removed line is restored at its index', () => {
    const carts = reduceActions([addLine('a'), addLine('b')]);
    const { billId, lines } = carts.open;

    const restored = reduceActions(
      [
        ['removeCartLine', { lineId: 'a' }],
        ['restoreCartLine', { billId, line: lines[0], index: 0 }],
      ],
      carts
    );

    expect(restored).toEqual(carts);
  });

  test('a removed line is not restored into a later bill', () => {
    const restore = ['restoreCartLine', { billId: 'earlier', line: createLine('a'), index: 0 }];

    expect(reduceActions([addLine('b'), restore]).open.lines).toHaveLength(1);
  });
});

describe('discounts', () => {
  test('the default of a customer applies to earlier and later lines', () => {
    const carts = reduceActions([addLine('a'), setCustomer(500), addLine('b')]);

    expect(listDiscounts(carts)).toEqual([500, 500]);
  });

  test('a percentage on the bill replaces the default of a customer', () => {
    const carts = reduceActions([addLine('a'), setCustomer(500), setPercent(1000)]);

    expect(listDiscounts(carts)).toEqual([1000]);
  });

  test('the default leaves with its customer', () => {
    const removeCustomer = ['setCartCustomer', { customer: null }];

    const carts = reduceActions([addLine('a'), setCustomer(500), removeCustomer]);

    expect(listDiscounts(carts)).toEqual([0]);
  });

  test('a customer chosen before the first line gives their default', () => {
    expect(listDiscounts(reduceActions([setCustomer(500), addLine('a')]))).toEqual([500]);
  });

  test('the discount of an emptied cart does not reach the next sale', () => {
    const removeLine = ['removeCartLine', { lineId: 'a' }];

    const carts = reduceActions([addLine('a'), setPercent(1000), removeLine, addLine('b')]);

    expect(listDiscounts(carts)).toEqual([0]);
  });

  test('a customer without a default keeps a typed discount', () => {
    const carts = reduceActions([addLine('a'), setPercent(1000), setCustomer(0)]);

    expect(listDiscounts(carts)).toEqual([1000]);
  });
});

describe('held bills', () => {
  const hold = ['holdCart', { heldAt: 1 }];

  test('each held bill has its own id', () => {
    const { held } = reduceActions([addLine('a'), hold, addLine('b'), hold]);

    expect(new Set(held.map(entry => entry.cart.billId)).size).toBe(2);
  });

  test('resuming one puts the open cart on hold', () => {
    const carts = reduceActions([addLine('a'), hold, addLine('b')]);

    const resumed = reduceActions([['openCart', { cart: carts.held[0].cart, heldAt: 2 }]], carts);

    expect(resumed).toEqual({ open: carts.held[0].cart, held: [{ cart: carts.open, heldAt: 2 }] });
  });
});

test('each store has its own cart', () => {
  const otherStoreLine = ['addCartLine', { storeId: 'other', line: createLine('b') }];

  expect(reduceActions([addLine('a'), otherStoreLine]).open.lines).toHaveLength(1);
});
