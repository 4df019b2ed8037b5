import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasOwnerRole } from '../../domain/roles';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequestSync } from '../../hooks/useRequestSync';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useServices } from '../../services';
import { discardChange, isPermanentChange, retryChange } from '../../sync/failedChanges';
import { Button, useConfirm } from '../../widgets';

import { BlockedItemCard } from './BlockedItemCard';
import {
  getChangeSubtitle,
  getChangeTitle,
  getCorrectionRoute,
  getReasonMessage,
} from './changeDescriptions';

/** A refused or waiting change, with what this user can do about it. */
export const BlockedChangeCard = ({ change }) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { database, user } = useStoreContext();
  const { share } = useServices();
  const requestSync = useRequestSync();
  const confirm = useConfirm();

  const title = getChangeTitle(change, t);
  const isFailed = change.status === 'failed';
  const isPermanent = isPermanentChange(change);
  const correctionRoute = isFailed && getCorrectionRoute(change);
  const canDiscard = !isPermanent && (hasOwnerRole(user) || user.id === change.authorId);

  const [retry] = useAsyncAction(() => retryChange(database, change.position));
  const [shareDetails] = useAsyncAction(() => {
    const { id, type, reasonCode, reasonDetail, payload } = change;
    return share.shareText(JSON.stringify({ id, type, reasonCode, reasonDetail, payload }));
  });
  const [discard] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('discard.title', { name: title }),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardChange(database, change.position);
      requestSync();
    }
  });

  const renderAction = (label, onPress, variant = 'outline') => (
    <Button isCompact variant={variant} label={label} onPress={onPress} />
  );

  return (
    <BlockedItemCard
      title={title}
      subtitle={getChangeSubtitle(change)}
      tag={
        isFailed
          ? { label: t('notAccepted'), tone: 'danger', icon: 'alert-circle-outline' }
          : { label: t('waiting'), tone: 'warning', icon: 'clock-outline' }
      }
      reason={getReasonMessage(change.reasonCode, t)}
      notes={[
        change.reasonCode === 'invalid_change' && change.reasonDetail,
        isFailed && isPermanent && t('permanentNote'),
      ]}
    >
      {correctionRoute && renderAction(t('correct'), () => navigation.navigate(...correctionRoute))}
      {isFailed && renderAction(t('sendAgain'), retry)}
      {isFailed && isPermanent && renderAction(t('shareDetails'), shareDetails)}
      {canDiscard && renderAction(t('common:actions.discard'), discard, 'dangerOutline')}
    </BlockedItemCard>
  );
};
