import { useCallback } from 'react';

import { getStockedMedicine } from '../database/medicines';
import { choosePack, createCartLine, haveSameBatch } from '../domain/cart';
import { getBusinessDate } from '../domain/dates';
import { useCartActions } from './useCart';
import { useStoreContext } from './useStoreContext';

/**
 * Returns a function that adds one pack of a medicine to the open cart and resolves to `{line}`.
 * `batchId` overrides the earliest-expiry batch. It throws a RuleError if nothing can be sold.
 */
export const useAddToCart = () => {
  const { database, clock } = useStoreContext();
  const { addCartLine, getOpenCart } = useCartActions();
  return useCallback(
    async ({ medicineId, batchId }) => {
      const today = getBusinessDate(clock.now());
      const medicine = await getStockedMedicine(database, { medicineId, today });
      const line = createCartLine(medicine, choosePack(medicine, getOpenCart().lines, batchId));
      addCartLine({ line });
      return { line: getOpenCart().lines.find(other => haveSameBatch(other, line)) };
    },
    [addCartLine, clock, database, getOpenCart]
  );
};
