import { createSlice } from '@reduxjs/toolkit';

import {
  applyBillDiscount,
  applyCustomer,
  copyBatchFields,
  createCart,
  haveSameBatch,
  restartCart,
} from '../domain/cart';
import { createId } from '../domain/ids';
import { MAX_QUANTITY } from '../domain/quantity';

// The state maps a store id to `{open, held}`: the cart on the counter and the bills on hold.
// Every action's payload carries `storeId`.

export const createStoreCarts = () => ({ open: createCart(null), held: [] });

const forStore =
  reducer =>
  (state, { payload }) => {
    state[payload.storeId] ??= createStoreCarts();
    reducer(state[payload.storeId], payload);
  };

const forOpenCart = reducer => forStore((carts, payload) => reducer(carts.open, payload));

const forLine = reducer =>
  forOpenCart((cart, payload) => {
    const index = cart.lines.findIndex(line => line.id === payload.lineId);
    if (index >= 0) {
      reducer(cart, index, payload);
    }
  });

/** Adds `newId` to the payload, since a reducer must be pure. */
const withNewId = reducer => ({
  reducer,
  prepare: payload => ({ payload: { ...payload, newId: createId() } }),
});

/** A cart has one line per batch, so `line` joins an existing line of its batch. */
const insertLine = (cart, line, index = cart.lines.length) => {
  const existingLine = cart.lines.find(other => haveSameBatch(other, line));
  if (existingLine) {
    existingLine.quantity = Math.min(existingLine.quantity + line.quantity, MAX_QUANTITY);
  } else {
    cart.lines.splice(index, 0, line);
  }
};

/** Puts the open cart on hold if it has lines, and opens `nextCart`. */
const replaceOpenCart = (carts, nextCart, heldAt) => {
  if (carts.open.lines.length > 0) {
    carts.held.push({ cart: carts.open, heldAt });
  }
  carts.open = nextCart;
};

const cartsSlice = createSlice({
  name: 'carts',
  initialState: {},
  reducers: {
    addCartLine: withNewId(
      forStore((carts, { line, newId }) => {
        // An emptied cart does not show its discount, payment or prescription, so they are dropped.
        if (carts.open.lines.length === 0) {
          carts.open = restartCart(carts.open, carts.open.billId ?? newId);
        }
        insertLine(carts.open, { ...line, discountBasisPoints: carts.open.discountBasisPoints });
      })
    ),
    updateCartLine: forLine((cart, index, { changes }) => {
      Object.assign(cart.lines[index], changes);
    }),
    removeCartLine: forLine((cart, index) => {
      cart.lines.splice(index, 1);
    }),
    restoreCartLine: forOpenCart((cart, { billId, line, index }) => {
      if (cart.billId === billId) {
        insertLine(cart, line, index);
      }
    }),
    changeLineBatch: forLine((cart, index, { batch }) => {
      const [line] = cart.lines.splice(index, 1);
      insertLine(cart, { ...line, ...copyBatchFields(batch) }, index);
    }),
    moveQuantityToBatch: withNewId(
      forLine((cart, index, { batch, quantity, newId }) => {
        const line = cart.lines[index];
        line.quantity -= quantity;
        insertLine(cart, { ...line, ...copyBatchFields(batch), id: newId, quantity }, index + 1);
        cart.lines = cart.lines.filter(other => other.quantity > 0);
      })
    ),
    setCartCustomer: forStore((carts, { customer }) => {
      carts.open = applyCustomer(carts.open, customer);
    }),
    setBillDiscount: forStore((carts, discount) => {
      carts.open = applyBillDiscount(carts.open, discount);
    }),
    setCartPrescription: forOpenCart((cart, { prescription }) => {
      cart.prescription = prescription;
    }),
    setCartPayment: forOpenCart((cart, { paymentMode, receivedTenders = null }) => {
      Object.assign(cart, { paymentMode, receivedTenders });
    }),
    holdCart: forStore((carts, { heldAt }) => replaceOpenCart(carts, createCart(null), heldAt)),
    /** Opens a held or new cart. The open cart goes on hold, so it is never discarded. */
    openCart: forStore((carts, { cart, heldAt }) => {
      if (carts.open.billId !== cart.billId) {
        carts.held = carts.held.filter(entry => entry.cart.billId !== cart.billId);
        replaceOpenCart(carts, cart, heldAt);
      }
    }),
    /** Drops the open or held cart of `billId`, after its save or on request. */
    removeCart: forStore((carts, { billId }) => {
      carts.held = carts.held.filter(entry => entry.cart.billId !== billId);
      if (carts.open.billId === billId) {
        carts.open = createCart(null);
      }
    }),
  },
});

export const cartActions = cartsSlice.actions;
export const cartsReducer = cartsSlice.reducer;
