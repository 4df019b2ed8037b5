import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { postSignUp } from '../../../api/accountApi';
import { useRuntime } from '../../../hooks/useRuntime';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { Button, FormFields, FormTextField } from '../../../widgets';
import { CodeField, LOGIN_ERROR_FIELDS, LoginField, NewPasswordField } from '../credentialFields';
import { useApiFormSubmit } from '../useApiFormSubmit';

import { SignedOutLayout } from './SignedOutLayout';
import { useNewCredentials } from './useNewCredentials';

const ERROR_FIELDS = { ...LOGIN_ERROR_FIELDS, login_taken: 'login', invalid_invite: 'inviteCode' };

/** Creates an account. With an invite code, the account joins that store as staff. */
export const SignUpScreen = ({ route }) => {
  const { t } = useTranslation('accounts');
  const { publicApi } = useRuntime();
  const { acceptCredentials, recoveryCodeSheet } = useNewCredentials();
  const form = useForm({
    defaultValues: {
      name: null,
      login: route.params?.login ?? null,
      password: null,
      inviteCode: null,
    },
  });
  useUnsavedChangesGuard(form.formState.isDirty);
  const [signUp, isSigningUp] = useApiFormSubmit(form, ERROR_FIELDS, async values =>
    acceptCredentials(await postSignUp(publicApi, values))
  );

  return (
    <SignedOutLayout title={t('signUp.title')} message={t('signUp.message')}>
      <FormFields form={form}>
        <FormTextField name="name" label={t('fields.yourName')} autoComplete="name" isRequired />
        <LoginField />
        <NewPasswordField name="password" label={t('fields.password')} />
        <CodeField
          name="inviteCode"
          label={t('fields.inviteCode')}
          hint={t('signUp.inviteHint')}
          onSubmitEditing={signUp}
        />
      </FormFields>
      <Button label={t('signUp.submit')} isBusy={isSigningUp} onPress={signUp} />
      {recoveryCodeSheet}
    </SignedOutLayout>
  );
};
