import { useMemo } from 'react';

import { isDraftOutdated } from '../../../database/purchaseDrafts';
import { findRepeatedInvoice, listAttachableBatches } from '../../../database/purchases';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useToday } from '../../../hooks/useToday';
import { calculateDraftTotals, findDraftErrors } from '../../../purchasing/draftReview';
import {
  findAttachmentOffer,
  listLineWarnings,
  listLineErrors,
} from '../../../purchasing/lineReview';

const getAttachmentQuery = (draft, today) => ({
  medicineIds: draft.lines.map(line => line.medicine.id).filter(Boolean),
  invoiceDate: draft.invoiceDate ?? today,
});

/** Returns what must be corrected or accepted in `draft`. `lines` is parallel to its lines. */
const reviewDraft = (draft, { today, attachableBatches }) => {
  const attachedIds = draft.lines.map(line => line.attachedBatchId);
  const availableBatches = attachableBatches.filter(({ id }) => !attachedIds.includes(id));
  const totals = calculateDraftTotals(draft);
  return {
    totals,
    errors: findDraftErrors(draft, totals, today),
    lines: draft.lines.map(line => {
      const offer = findAttachmentOffer(line, availableBatches);
      return {
        offer,
        hasErrors: listLineErrors(line).length > 0,
        hasWarnings: Boolean(offer) || listLineWarnings(line, today).length > 0,
      };
    }),
  };
};

/** Reviews `draft` against the database as it is now, without waiting for a live query. */
export const loadDraftReview = async (database, draft, today) => {
  const attachableBatches = await listAttachableBatches(database, getAttachmentQuery(draft, today));
  return {
    ...reviewDraft(draft, { today, attachableBatches }),
    repeatedPurchase: await findRepeatedInvoice(database, draft),
    isOutdated: await isDraftOutdated(database, draft),
  };
};

/** The review of `draft`, with its `repeatedPurchase`, kept current while it is edited. */
export const useDraftReview = draft => {
  const today = useToday();
  const { id, supplierId, invoiceNo, invoiceDate } = draft;
  const attachmentQueryJson = JSON.stringify(getAttachmentQuery(draft, today));
  const { data: attachableBatches } = useLiveQuery(
    database => listAttachableBatches(database, JSON.parse(attachmentQueryJson)),
    [attachmentQueryJson]
  );
  const { data: repeatedPurchase } = useLiveQuery(
    database => findRepeatedInvoice(database, { id, supplierId, invoiceNo, invoiceDate }),
    [id, supplierId, invoiceNo, invoiceDate]
  );
  const review = useMemo(
    () => reviewDraft(draft, { today, attachableBatches: attachableBatches ?? [] }),
    [attachableBatches, draft, today]
  );
  return { ...review, repeatedPurchase };
};
