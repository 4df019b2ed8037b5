import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { AppText, BottomSheet, Button, FieldRow, IconTile, Inline, Stack } from '../../widgets';

/** Explains why a receipt did not print, and offers the PDF in its place. */
export const PrintFailureSheet = ({ error, isSharing, onShare, onRetry, onClose }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const openPrinterSettings = () => {
    onClose();
    navigation.navigate(RouteName.PRINTER_SETTINGS);
  };

  const footer = (
    <>
      <FieldRow>
        <Button variant="outline" label={t('printer.setUp')} onPress={openPrinterSettings} />
        <Button variant="outline" label={t('common:actions.retry')} onPress={onRetry} />
      </FieldRow>
      <Button
        icon="share-variant-outline"
        label={t('sharePdf')}
        isBusy={isSharing}
        onPress={onShare}
      />
    </>
  );

  return (
    <BottomSheet title={t('printer.notConnected')} onClose={onClose} footer={footer}>
      <Inline gap="md">
        <IconTile icon="printer-off-outline" tone="warning" />
        <Stack gap="xs" style={styles.explanation}>
          <AppText>{getErrorMessage(error)}</AppText>
          <AppText variant="small" color="secondaryText">
            {t('printer.billIsSafe')}
          </AppText>
        </Stack>
      </Inline>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  explanation: { flex: 1 },
});
