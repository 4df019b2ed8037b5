import { useTranslation } from 'react-i18next';

import { cancelPurchase } from '../../../database/purchaseSaving';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { ActionMenu, useConfirm, useToast } from '../../../widgets';
import { useDiscardDraft } from '../useDiscardDraft';

/** Discards the draft, or cancels the saved purchase. Either ends in `onFinish`. */
export const EditorMenu = ({ draft, isStored, onFinish }) => {
  const { t } = useTranslation('purchases');
  const context = useStoreContext();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const discardDraft = useDiscardDraft();
  const isEdit = draft.source === 'saved';
  const { invoiceNo } = draft;

  const [cancel] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('cancel.title', { invoiceNo }),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelPurchase(context, { purchaseId: draft.id });
      showToast(t('cancel.done', { invoiceNo }));
      onFinish();
    }
  });

  return (
    <ActionMenu
      actions={[
        isStored && {
          label: t(isEdit ? 'discard.editAction' : 'discard.action'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: async () => (await discardDraft(draft)) && onFinish(),
        },
        isEdit &&
          draft.lines.length > 0 && {
            label: t('cancel.action'),
            icon: 'cancel',
            isDestructive: true,
            onPress: cancel,
          },
      ]}
    />
  );
};
