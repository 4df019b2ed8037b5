import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { postRecoveryCodeRequest } from '../../../api/accountApi';
import { useApi } from '../../../hooks/useApi';
import { AppText } from '../../../widgets';
import { RecoveryCodeSheet } from '../RecoveryCodeSheet';

import { PasswordSheet } from './PasswordSheet';

/** Replaces the recovery code, then shows the new one. */
export const NewRecoveryCodeSheet = ({ onClose }) => {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const [response, setResponse] = useState(null);

  return response ? (
    <RecoveryCodeSheet code={response.recoveryCode} onDone={onClose} />
  ) : (
    <PasswordSheet
      title={t('newRecoveryCode.title')}
      submitLabel={t('newRecoveryCode.submit')}
      onSubmit={async ({ password }) => setResponse(await postRecoveryCodeRequest(api, password))}
      onClose={onClose}
    >
      <AppText color="secondaryText">{t('newRecoveryCode.message')}</AppText>
    </PasswordSheet>
  );
};
