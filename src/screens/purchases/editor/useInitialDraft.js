import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import {
  createEditDraft,
  createOrderDraft,
  createParsedDraft,
} from '../../../database/purchaseDrafts';
import { getBusinessDate } from '../../../domain/dates';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { createDraft } from '../../../purchasing/draft';
import { selectPurchaseDrafts } from '../../../slices/purchaseDrafts';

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
export const useInitialDraft = params => {
  const { database, storeId, clock } = useStoreContext();
  const reduxStore = useStore();
  const [state, setState] = useState({ isLoading: true });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const loadDraft = async () => {
      const draftsById = selectPurchaseDrafts(reduxStore.getState(), storeId);
      const storedDraft = findStoredDraft(draftsById, params ?? {});
      const today = getBusinessDate(clock.now());
      const draft = storedDraft ?? (await createInitialDraft(database, params ?? {}, today));
      return { draft, isResumed: Boolean(storedDraft) };
    };
    loadDraft().then(
      data => isCurrent && setState({ data }),
      error => isCurrent && setState({ error })
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, clock, database, params, reduxStore, storeId]);

  return { ...state, reload: () => setAttemptCount(attemptCount + 1) };
};
