import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../localization';
import { AppText, Banner, Button, FieldRow } from '../../../widgets';
import { CameraPage } from '../camera/CameraPage';
import { UnreadableBanner } from '../camera/UnreadableBanner';
import { useHasTimedOut } from '../camera/useHasTimedOut';
import { PackFields } from './PackFields';

const getHintKey = pack => {
  if (!pack?.name) {
    return pack?.batchNo ? 'pack.hints.name' : 'pack.hints.start';
  }
  return pack.batchNo && pack.expiry ? 'pack.hints.complete' : 'pack.hints.batch';
};

/** The camera in pack mode, for a `usePackScan` result. `action` uses the pack once one is read. */
export const PackScanner = ({ scan, action, notice, idleAction, onEnterManually }) => {
  const { t } = useTranslation('scanning');
  const { scannedPack, error, onCodes, onText, reset } = scan;
  const hasTimedOut = useHasTimedOut(scannedPack === null && !notice);

  const actions = scannedPack ? (
    <FieldRow>
      <Button variant="outline" label={t('pack.restart')} onPress={reset} />
      {action}
    </FieldRow>
  ) : (
    (idleAction ?? (
      <Button
        variant="outline"
        icon="keyboard-outline"
        label={t('enterManually')}
        onPress={onEnterManually}
      />
    ))
  );
  return (
    <CameraPage
      mode="pack"
      title={t('pack.title')}
      hint={t(getHintKey(scannedPack))}
      onCodes={onCodes}
      onText={onText}
      onEnterManually={onEnterManually}
      actions={actions}
    >
      {notice}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {hasTimedOut ? (
        <UnreadableBanner advice={t('pack.advice')} />
      ) : (
        <PackFields pack={scannedPack} />
      )}
      {scannedPack?.lowConfidenceFields.length > 0 && (
        <AppText variant="small" color="warning">
          {t('pack.uncertain')}
        </AppText>
      )}
    </CameraPage>
  );
};
