import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { postPasswordReset, postResetCodeRequest } from '../../../api/accountApi';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { Banner, Button, FormFields } from '../../../widgets';
import { CodeField, LOGIN_ERROR_FIELDS, LoginField, NewPasswordField } from '../credentialFields';
import { useApiFormSubmit } from '../useApiFormSubmit';

import { SignedOutLayout } from './SignedOutLayout';
import { useNewCredentials } from './useNewCredentials';

const ERROR_FIELDS = { ...LOGIN_ERROR_FIELDS, invalid_code: 'code' };

/** Sets a new password with a mailed code, or with the recovery code of a phone account. */
export const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation('accounts');
  const { publicApi } = useRuntime();
  const { acceptCredentials, recoveryCodeSheet } = useNewCredentials();
  const [mailedLogin, setMailedLogin] = useState(null);
  const form = useForm({
    defaultValues: { login: route.params?.login ?? null, code: null, newPassword: null },
  });
  const login = useWatch({ control: form.control, name: 'login' });
  const isEmail = login?.includes('@') ?? false;
  const isMailed = isEmail && mailedLogin === login;

  useUnsavedChangesGuard(form.formState.isDirty);
  const [requestCode, isRequestingCode] = useAsyncAction(async () => {
    await postResetCodeRequest(publicApi, login);
    setMailedLogin(login);
  });
  const [resetPassword, isResetting] = useApiFormSubmit(form, ERROR_FIELDS, async values =>
    acceptCredentials(await postPasswordReset(publicApi, values))
  );

  return (
    <SignedOutLayout title={t('reset.title')} message={t('reset.message')}>
      <FormFields form={form}>
        <LoginField />
        {isMailed && <Banner tone="success" message={t('reset.mailed', { email: login })} />}
        {isEmail && (
          <Button
            variant="outline"
            icon="email-outline"
            label={isMailed ? t('reset.requestAgain') : t('reset.requestCode')}
            isBusy={isRequestingCode}
            onPress={requestCode}
          />
        )}
        <CodeField
          name="code"
          label={isEmail ? t('fields.mailedCode') : t('fields.recoveryCode')}
          hint={isEmail ? undefined : t('reset.recoveryHint')}
          isRequired
        />
        <NewPasswordField onSubmitEditing={resetPassword} />
      </FormFields>
      <Button label={t('reset.submit')} isBusy={isResetting} onPress={resetPassword} />
      {recoveryCodeSheet}
    </SignedOutLayout>
  );
};
