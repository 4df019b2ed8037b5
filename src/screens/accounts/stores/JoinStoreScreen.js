import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { postInviteAcceptance } from '../../../api/storeApi';
import { useApi } from '../../../hooks/useApi';
import { selectActiveStore, storeAdded } from '../../../slices/session';
import { AppText, Button, FormFields, Screen, ScrollBody } from '../../../widgets';
import { CodeField } from '../credentialFields';
import { useApiFormSubmit } from '../useApiFormSubmit';

/** Joins a store as staff with an invite code, and opens it. */
export const JoinStoreScreen = () => {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const dispatch = useDispatch();
  const activeStore = useSelector(selectActiveStore);
  const form = useForm({ defaultValues: { code: null } });
  const [joinStore, isJoining] = useApiFormSubmit(
    form,
    { invalid_invite: 'code' },
    async ({ code }) => {
      const store = await postInviteAcceptance(api, code);
      if (store.id === activeStore?.id) {
        form.setError('code', { message: t('join.alreadyMember', { storeName: store.name }) });
      } else {
        dispatch(storeAdded(store));
      }
    }
  );

  return (
    <Screen
      title={t('join.title')}
      hasSyncStatus={false}
      footer={<Button label={t('join.submit')} isBusy={isJoining} onPress={joinStore} />}
    >
      <ScrollBody>
        <AppText color="secondaryText">{t('join.message')}</AppText>
        <FormFields form={form}>
          <CodeField
            name="code"
            label={t('fields.inviteCode')}
            hint={t('join.codeHint')}
            isRequired
            autoFocus
            onSubmitEditing={joinStore}
          />
        </FormFields>
      </ScrollBody>
    </Screen>
  );
};
