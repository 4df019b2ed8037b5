import { useTranslation } from 'react-i18next';

import { deleteFile, setFileStatus } from '../../database/files';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreContext } from '../../hooks/useStoreContext';
import { Button, useConfirm } from '../../widgets';

import { BlockedItemCard } from './BlockedItemCard';
import { getReasonMessage } from './changeDescriptions';

/** A logo or bill photo whose upload the server refused. */
export const FailedFileCard = ({ file }) => {
  const { t } = useTranslation('sync');
  const { database } = useStoreContext();
  const confirm = useConfirm();
  const discardLabel = t('common:actions.discard');

  const [retry] = useAsyncAction(() => setFileStatus(database, file.id, 'pending'));
  const [discard] = useAsyncAction(async () => {
    const title = t('discard.photoTitle');
    if (await confirm({ title, confirmLabel: discardLabel, isDestructive: true })) {
      await deleteFile(database, file.id);
    }
  });

  return (
    <BlockedItemCard
      title={t('photo')}
      tag={{ label: t('notAccepted'), tone: 'danger', icon: 'alert-circle-outline' }}
      reason={getReasonMessage(file.reasonCode, t)}
    >
      <Button isCompact variant="outline" label={t('sendAgain')} onPress={retry} />
      <Button isCompact variant="dangerOutline" label={discardLabel} onPress={discard} />
    </BlockedItemCard>
  );
};
