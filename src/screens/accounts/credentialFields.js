import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../widgets';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_CODE_LENGTH = 40;

/** The server decides what a valid login is. These are its errors for the `login` field. */
export const LOGIN_ERROR_FIELDS = { invalid_login: 'login', invalid_email: 'login' };

export const LoginField = props => {
  const { t } = useTranslation('accounts');
  return (
    <FormTextField
      name="login"
      kind="plain"
      inputMode="email"
      autoComplete="username"
      label={t('fields.login')}
      isRequired
      {...props}
    />
  );
};

export const PasswordField = props => {
  const { t } = useTranslation('accounts');
  return (
    <FormTextField
      name="password"
      kind="password"
      maxLength={MAX_PASSWORD_LENGTH}
      label={t('fields.password')}
      isRequired
      {...props}
    />
  );
};

export const NewPasswordField = props => {
  const { t } = useTranslation('accounts');
  const lengthHint = t('fields.passwordLength', { limit: MIN_PASSWORD_LENGTH });
  return (
    <PasswordField
      name="newPassword"
      kind="newPassword"
      label={t('fields.newPassword')}
      hint={lengthHint}
      validate={password => ([...password].length < MIN_PASSWORD_LENGTH ? lengthHint : undefined)}
      {...props}
    />
  );
};

/** An invite, reset or recovery code. */
export const CodeField = props => (
  <FormTextField kind="code" autoComplete="off" maxLength={MAX_CODE_LENGTH} {...props} />
);
