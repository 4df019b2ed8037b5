import { useCallback } from 'react';
import { useStore } from 'react-redux';

import {
  createEditDraft,
  createOrderDraft,
  createParsedDraft,
} from '../../../database/purchaseDrafts';
import { getBusinessDate } from '../../../domain/dates';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { createDraft } from '../../../purchasing/draft';
import { selectPurchaseDrafts } from '../../../slices/purchaseDrafts';

const NO_PARAMS = {};

const findStoredDraft = (draftsById, { draftId, purchaseId, orderId }) =>
  draftsById[draftId ?? purchaseId] ??
  Object.values(draftsById).find(draft => orderId && draft.orderId === orderId);

const createInitialDraft = async (database, params, today) => {
  const { purchaseId, orderId, parsedBill, supplierId = null } = params;
  if (purchaseId) {
    return createEditDraft(database, { purchaseId, today });
  }
  if (parsedBill) {
    return createParsedDraft(database, { parsedBill, today });
  }
  return orderId
    ? createOrderDraft(database, { orderId, today })
    : createDraft({ supplierId, invoiceDate: today });
};

/** Loads, once, the draft that the route's `params` name. Its `data` is `{draft, isResumed}`. */
export const useInitialDraft = (params = NO_PARAMS) => {
  const { database, storeId, clock } = useStoreContext();
  const reduxStore = useStore();
  const loadDraft = useCallback(async () => {
    const draftsById = selectPurchaseDrafts(reduxStore.getState(), storeId);
    const storedDraft = findStoredDraft(draftsById, params);
    const today = getBusinessDate(clock.now());
    const draft = storedDraft ?? (await createInitialDraft(database, params, today));
    return { draft, isResumed: Boolean(storedDraft) };
  }, [clock, database, params, reduxStore, storeId]);
  return useAsyncQuery(loadDraft);
};
