import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useStoreContext } from '../../../hooks/useStoreContext';
import { purchaseDraftRemoved, purchaseDraftSaved } from '../../../slices/purchaseDrafts';

/**
 * Holds the draft, and stores it from its first change so that it survives a restart. A scan or a
 * file is stored at once. `actions` is stable between renders.
 */
export const useDraft = initialDraft => {
  const { storeId } = useStoreContext();
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(initialDraft);
  const isFinishedRef = useRef(false);
  const isChanged = draft !== initialDraft;

  useEffect(() => {
    if (!isFinishedRef.current && (isChanged || draft.printedSupplier)) {
      dispatch(purchaseDraftSaved({ storeId, draft }));
    }
  }, [dispatch, draft, isChanged, storeId]);

  const actions = useMemo(() => {
    const updateLines = transform =>
      setDraft(current => ({ ...current, lines: transform(current.lines) }));
    return {
      setFields: fields => setDraft(current => ({ ...current, ...fields })),
      updateLines,
      updateLine: (lineId, transform) =>
        updateLines(lines => lines.map(line => (line.id === lineId ? transform(line) : line))),
      finishDraft: () => {
        isFinishedRef.current = true;
        dispatch(purchaseDraftRemoved({ storeId, draftId: initialDraft.id }));
      },
    };
  }, [dispatch, initialDraft.id, storeId]);

  return { draft, isChanged, actions };
};
