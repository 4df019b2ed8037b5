import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { cartActions, createStoreCarts } from '../slices/carts';
import { useStoreContext } from './useStoreContext';

const EMPTY_STORE_CARTS = createStoreCarts();

const selectStoreCarts = (state, storeId) => state.carts[storeId] ?? EMPTY_STORE_CARTS;

/** `useSelector` over the current store's `{open, held}` carts. */
export const useCartSelector = (selector, isEqual) => {
  const { storeId } = useStoreContext();
  return useSelector(state => selector(selectStoreCarts(state, storeId)), isEqual);
};

/**
 * Returns the cart actions bound to the current store, and `getOpenCart`, which reads the cart
 * without subscribing to it. The result is stable between renders.
 */
export const useCartActions = () => {
  const { storeId } = useStoreContext();
  const dispatch = useDispatch();
  const reduxStore = useStore();
  return useMemo(() => {
    const boundActions = Object.entries(cartActions).map(([name, createAction]) => [
      name,
      payload => dispatch(createAction({ ...payload, storeId })),
    ]);
    return {
      ...Object.fromEntries(boundActions),
      getOpenCart: () => selectStoreCarts(reduxStore.getState(), storeId).open,
    };
  }, [dispatch, reduxStore, storeId]);
};
