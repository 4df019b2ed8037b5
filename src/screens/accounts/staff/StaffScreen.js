import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStoreAccess } from '../../../api/storeApi';
import { useApi } from '../../../hooks/useApi';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { useIsOwner } from '../../../hooks/useIsOwner';
import { useLiveMessages } from '../../../hooks/useLiveMessages';
import { useStoreContext } from '../../../hooks/useStoreContext';
import {
  AppText,
  Button,
  Card,
  OwnerOnlyState,
  QueryView,
  Screen,
  ScrollBody,
  SectionHeading,
} from '../../../widgets';

import { DeviceRow, InviteRow, MemberRow } from './accessRows';
import { InviteSheet } from './InviteSheet';

const AccessSection = ({ title, note, children }) => (
  <>
    <SectionHeading title={title} />
    <Card isFlush>{children}</Card>
    {note ? (
      <AppText variant="small" color="secondaryText">
        {note}
      </AppText>
    ) : null}
  </>
);

const AccessLists = ({ access: { members, invites, devices }, onRemoved }) => {
  const { t } = useTranslation('accounts');
  return (
    <ScrollBody>
      <AccessSection title={t('staff.members')} note={t('staff.rolesNote')}>
        {members.map(member => (
          <MemberRow key={member.id} member={member} onRemoved={onRemoved} />
        ))}
      </AccessSection>
      {invites.length > 0 && (
        <AccessSection title={t('staff.invites')}>
          {invites.map(invite => (
            <InviteRow key={invite.id} invite={invite} onRemoved={onRemoved} />
          ))}
        </AccessSection>
      )}
      <AccessSection title={t('staff.devices')} note={t('staff.devicesNote')}>
        {devices.map(device => (
          <DeviceRow key={device.id} device={device} onRemoved={onRemoved} />
        ))}
      </AccessSection>
    </ScrollBody>
  );
};

const OwnerStaffScreen = () => {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const { storeId } = useStoreContext();
  const [isInviting, setIsInviting] = useState(false);
  const query = useAsyncQuery(useCallback(() => getStoreAccess(api, storeId), [api, storeId]));

  // A membership change comes from no device. A reconnection also ends an offline error.
  useLiveMessages(({ sourceDeviceId }) => !sourceDeviceId && query.reload());

  return (
    <Screen
      title={t('staff.title')}
      footer={
        query.data && (
          <Button
            icon="account-plus-outline"
            label={t('invite.title')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <QueryView query={query}>
        {access => <AccessLists access={access} onRemoved={query.reload} />}
      </QueryView>
      {isInviting && <InviteSheet onCreated={query.reload} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
};

/** Who can open the store, and on which phones. It reads the server, so it needs a connection. */
export const StaffScreen = () => {
  const { t } = useTranslation('accounts');
  return useIsOwner() ? (
    <OwnerStaffScreen />
  ) : (
    <Screen title={t('staff.title')}>
      <OwnerOnlyState />
    </Screen>
  );
};
