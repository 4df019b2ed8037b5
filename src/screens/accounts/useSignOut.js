import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useConfirm } from '../../widgets';

import { useUnsentChangeCounter } from './useUnsentChangeCounter';

/** Returns the function that asks, naming the changes that stay unsent, and then signs out. */
export const useSignOut = () => {
  const { t } = useTranslation('accounts');
  const confirm = useConfirm();
  const { endSession } = useSessionActions();
  const countUnsentChanges = useUnsentChangeCounter();

  const [signOut] = useAsyncAction(async () => {
    const count = await countUnsentChanges();
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await endSession();
    }
  });
  return signOut;
};
