import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSession } from '../../../slices/session';
import { Card, IconTile, ListRow, Screen, ScrollBody, SectionHeading } from '../../../widgets';
import { StoreList } from '../stores/StoreList';
import { useSignOut } from '../useSignOut';

import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { NewRecoveryCodeSheet } from './NewRecoveryCodeSheet';

/** The user's stores, password and sign-out. It also opens for a user without a store. */
export const AccountScreen = () => {
  const { t } = useTranslation('accounts');
  const { user, stores } = useSelector(selectSession);
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title={t('account.title')}>
      <ScrollBody>
        <Card isFlush>
          <ListRow
            leading={<IconTile icon="account-outline" size={48} />}
            title={user.name}
            subtitle={user.phone ?? user.email}
          />
        </Card>
        {stores.length > 0 && (
          <>
            <SectionHeading title={t('stores.title')} />
            <StoreList />
          </>
        )}
        <SectionHeading title={t('account.security')} />
        <Card isFlush>
          <ListRow
            icon="lock-outline"
            title={t('changePassword.title')}
            hasChevron
            onPress={() => setOpenSheet('password')}
          />
          {!user.email && (
            <ListRow
              icon="key-outline"
              title={t('newRecoveryCode.title')}
              subtitle={t('newRecoveryCode.hint')}
              hasChevron
              onPress={() => setOpenSheet('recoveryCode')}
            />
          )}
          <ListRow icon="logout" title={t('signOut.action')} onPress={() => signOut()} />
        </Card>
        <Card isFlush>
          <ListRow
            icon="delete-outline"
            color="danger"
            title={t('deletion.title')}
            onPress={() => setOpenSheet('deletion')}
          />
        </Card>
      </ScrollBody>
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'recoveryCode' && <NewRecoveryCodeSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
};
