import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { savePurchase } from '../../../database/purchaseSaving';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { useConfirm, useToast } from '../../../widgets';

import { loadDraftReview } from './useDraftReview';

const countOpenLines = review =>
  review.lines.filter(line => line.hasErrors || line.hasWarnings).length;

/** Saves the draft once nothing is left to correct or accept; else calls `onProblem(review)`. */
export const useConfirmPurchase = (draft, { onProblem, onSaved }) => {
  const { t } = useTranslation('purchases');
  const context = useStoreContext();
  const today = useToday();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [hasAttempted, setHasAttempted] = useState(false);

  const listWarnings = ({ isOutdated, repeatedPurchase, totals }) =>
    [
      isOutdated && { title: t('confirm.outdatedTitle'), message: t('confirm.outdated') },
      repeatedPurchase && {
        title: t('confirm.repeatedTitle'),
        message: t('editor.repeated', repeatedPurchase),
      },
      totals.differencePaise && {
        title: t('confirm.differenceTitle'),
        message: t('confirm.difference', {
          totalPaise: totals.totalPaise,
          printedTotalPaise: draft.printedTotalPaise,
        }),
      },
    ].filter(Boolean);

  const confirmWarnings = async review => {
    const labels = { confirmLabel: t('confirm.saveAnyway'), cancelLabel: t('confirm.checkAgain') };
    for (const warning of listWarnings(review)) {
      if (!(await confirm({ ...warning, ...labels }))) {
        return false;
      }
    }
    return true;
  };

  const [confirmPurchase, isSaving] = useAsyncAction(async () => {
    const review = await loadDraftReview(context.database, draft, today);
    const [errorKey] = Object.values(review.errors);
    const openLineCount = countOpenLines(review);
    if (errorKey || openLineCount > 0) {
      setHasAttempted(true);
      showToast(errorKey ? t(errorKey) : t('confirm.checkFirst', { count: openLineCount }));
      onProblem(review);
    } else if (await confirmWarnings(review)) {
      await savePurchase(context, draft);
      showToast(t('confirm.saved', { invoiceNo: draft.invoiceNo.trim() }));
      onSaved();
    }
  });

  return { confirmPurchase, isSaving, hasAttempted };
};
