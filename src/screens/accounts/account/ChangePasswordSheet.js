import { useTranslation } from 'react-i18next';

import { postPasswordChange } from '../../../api/accountApi';
import { useApi } from '../../../hooks/useApi';
import { AppText, useToast } from '../../../widgets';

import { PasswordSheet } from './PasswordSheet';

/** Changes the password, which signs the user out on their other phones. */
export const ChangePasswordSheet = ({ onClose }) => {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const { showToast } = useToast();

  const changePassword = async passwords => {
    await postPasswordChange(api, passwords);
    onClose();
    showToast(t('changePassword.done'));
  };

  return (
    <PasswordSheet
      title={t('changePassword.title')}
      submitLabel={t('changePassword.submit')}
      hasNewPassword
      onSubmit={changePassword}
      onClose={onClose}
    >
      <AppText color="secondaryText">{t('changePassword.message')}</AppText>
    </PasswordSheet>
  );
};
