import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services';
import { AppText, Banner, BottomSheet, Button, useConfirm } from '../../widgets';

import { CodePanel } from './CodePanel';

/** Shows a new recovery code, which the server cannot show again. */
export const RecoveryCodeSheet = ({ code, onDone }) => {
  const { t } = useTranslation('accounts');
  const { share } = useServices();
  const confirm = useConfirm();
  const [shareCode] = useAsyncAction(() => share.shareText(t('recovery.shareText', { code })));

  const confirmClose = async () => {
    const isSaved = await confirm({
      title: t('recovery.closeTitle'),
      message: t('recovery.shownOnce'),
      confirmLabel: t('recovery.closeConfirm'),
    });
    if (isSaved) {
      onDone();
    }
  };

  return (
    <BottomSheet
      title={t('recovery.title')}
      onClose={confirmClose}
      footer={<Button label={t('recovery.done')} onPress={onDone} />}
    >
      <AppText>{t('recovery.message')}</AppText>
      <CodePanel caption={t('fields.recoveryCode')} code={code} />
      <Banner message={t('recovery.shownOnce')} />
      <Button
        variant="outline"
        icon="share-variant-outline"
        label={t('recovery.share')}
        onPress={shareCode}
      />
    </BottomSheet>
  );
};
