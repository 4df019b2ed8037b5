import { calculateCartTotal } from '../domain/cart';

// Each selector takes one store's `{open, held}`. See `useCartSelector`.

export const selectOpenCart = carts => carts.open;
export const selectHeldCarts = carts => carts.held;
export const selectLineCount = carts => carts.open.lines.length;
export const selectLineIds = carts => carts.open.lines.map(line => line.id);
export const selectCartTotalPaise = carts => calculateCartTotal(carts.open);
