import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { deleteFile } from '../../database/files';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreContext } from '../../hooks/useStoreContext';
import { purchaseDraftRemoved } from '../../slices/purchaseDrafts';
import { useConfirm } from '../../widgets';

/** Returns a function that asks, discards a draft with its photos, and resolves to true if it did. */
export const useDiscardDraft = () => {
  const { t } = useTranslation('purchases');
  const { database, storeId } = useStoreContext();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [discardDraft] = useAsyncAction(async draft => {
    const isEdit = draft.source === 'saved';
    const isConfirmed = await confirm({
      title: t(isEdit ? 'discard.editTitle' : 'discard.title'),
      message: isEdit
        ? t('discard.editMessage', { invoiceNo: draft.invoiceNo })
        : t('discard.message', { count: draft.lines.length }),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(purchaseDraftRemoved({ storeId, draftId: draft.id }));
      await Promise.all((isEdit ? [] : draft.photoFileIds).map(id => deleteFile(database, id)));
    }
    return isConfirmed;
  });
  return discardDraft;
};
