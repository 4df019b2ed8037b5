import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { postAccountDeletion } from '../../../api/accountApi';
import { hasOwnerRole } from '../../../domain/roles';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { selectSession, storeFileRemoved } from '../../../slices/session';
import { AppText, Banner } from '../../../widgets';
import { useUnsentChangeCounter } from '../useUnsentChangeCounter';

import { PasswordSheet } from './PasswordSheet';

/** Deletes the account, and this phone's copy of each of its stores that has nothing unsent. */
export const DeleteAccountSheet = ({ onClose }) => {
  const { t } = useTranslation('accounts');
  const { api, storeFiles } = useRuntime();
  const { endSession } = useSessionActions();
  const dispatch = useDispatch();
  const { user, stores, localStoreIds } = useSelector(selectSession);
  const countUnsentChanges = useUnsentChangeCounter();
  const { data: unsentCount } = useAsyncQuery(countUnsentChanges);
  const ownedStoreNames = stores.filter(hasOwnerRole).map(store => store.name);

  const deleteAccount = async ({ password }) => {
    await postAccountDeletion(api, password);
    await endSession();
    for (const { id } of stores.filter(store => localStoreIds.includes(store.id))) {
      if ((await countUnsentChanges([id])) === 0) {
        await storeFiles.remove(id);
        dispatch(storeFileRemoved(id));
      }
    }
  };

  return (
    <PasswordSheet
      title={t('deletion.title')}
      submitLabel={t('deletion.submit')}
      submitVariant="danger"
      onSubmit={deleteAccount}
      onClose={onClose}
    >
      <AppText>{t('deletion.message', { login: user.phone ?? user.email })}</AppText>
      {ownedStoreNames.length > 0 && (
        <Banner
          tone="danger"
          title={ownedStoreNames.join('\n')}
          message={t('deletion.ownedStores')}
        />
      )}
      {unsentCount > 0 && (
        <Banner
          title={t('unsentCount', { count: unsentCount })}
          message={t('deletion.unsentMessage')}
        />
      )}
    </PasswordSheet>
  );
};
