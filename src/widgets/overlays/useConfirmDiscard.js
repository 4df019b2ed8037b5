import { useTranslation } from 'react-i18next';

import { useConfirm } from './feedbackContexts';

/** Returns a function that asks whether to discard unsaved input and resolves to the answer. */
export const useConfirmDiscard = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
};
