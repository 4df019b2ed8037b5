import { useTranslation } from 'react-i18next';

import { deleteDevice, deleteInvite, deleteMember } from '../../../api/storeApi';
import { hasOwnerRole } from '../../../domain/roles';
import { useApi } from '../../../hooks/useApi';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { formatCalendarDate, formatDateTime, joinDetails } from '../../../localization';
import { IconAction, IconTile, ListRow, useConfirm, useToast } from '../../../widgets';

const DELETE_REQUEST_BY_KIND = { member: deleteMember, invite: deleteInvite, device: deleteDevice };

const RemovalAction = ({ kind, id, name, icon, onRemoved }) => {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const { storeId } = useStoreContext();
  const confirm = useConfirm();
  const { showToast } = useToast();

  const [confirmRemoval, isRemoving] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t(`removal.${kind}.title`, { name }),
      message: t(`removal.${kind}.message`),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await DELETE_REQUEST_BY_KIND[kind](api, storeId, id);
      showToast(t(`removal.${kind}.done`, { name }));
      onRemoved();
    }
  });

  return (
    <IconAction
      icon={icon}
      color="secondaryText"
      label={t(`removal.${kind}.action`, { name })}
      isDisabled={isRemoving}
      onPress={confirmRemoval}
    />
  );
};

export const MemberRow = ({ member, onRemoved }) => {
  const { t } = useTranslation('accounts');
  const isOwner = hasOwnerRole(member);
  return (
    <ListRow
      leading={<IconTile icon="account-outline" tone={isOwner ? 'primary' : 'neutral'} />}
      title={member.name}
      subtitle={member.phone ?? member.email}
      tag={isOwner ? { label: t('common:roles.owner'), tone: 'primary' } : null}
      trailing={
        !isOwner && (
          <RemovalAction
            kind="member"
            id={member.id}
            name={member.name}
            icon="account-remove-outline"
            onRemoved={onRemoved}
          />
        )
      }
    />
  );
};

export const InviteRow = ({ invite, onRemoved }) => {
  const { t } = useTranslation('accounts');
  const name = invite.name ?? invite.email ?? t('staff.unnamedInvitee');
  return (
    <ListRow
      leading={<IconTile icon="ticket-confirmation-outline" tone="warning" />}
      title={name}
      subtitle={t('staff.inviteExpiry', { date: formatCalendarDate(invite.expiresAt) })}
      trailing={
        <RemovalAction
          kind="invite"
          id={invite.id}
          name={name}
          icon="close"
          onRemoved={onRemoved}
        />
      }
    />
  );
};

export const DeviceRow = ({ device, onRemoved }) => {
  const { t } = useTranslation('accounts');
  const name = joinDetails(device.code, device.name);
  const syncText = device.lastSyncedAt
    ? t('staff.lastSynced', { time: formatDateTime(device.lastSyncedAt) })
    : t('staff.neverSynced');
  return (
    <ListRow
      leading={<IconTile icon="cellphone" tone={device.isCurrent ? 'success' : 'neutral'} />}
      title={name}
      subtitle={device.isCurrent ? device.userName : `${device.userName}\n${syncText}`}
      tag={device.isCurrent ? { label: t('staff.currentDevice'), tone: 'success' } : null}
      trailing={
        !device.isCurrent && (
          <RemovalAction
            kind="device"
            id={device.id}
            name={name}
            icon="cellphone-remove"
            onRemoved={onRemoved}
          />
        )
      }
    />
  );
};
