import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { RuleError } from '../../../domain/errors';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services';
import { colors, radius } from '../../../theme';
import {
  AppText,
  Banner,
  Button,
  Card,
  FieldRow,
  IconAction,
  IconTile,
  Inline,
  Stack,
} from '../../../widgets';

const LOGO_MAX_DIMENSION = 512;
const LOGO_MIME_TYPES = ['image/jpeg', 'image/png'];
const PREVIEW_SIZE = 56;

export const getLogoUri = logo => logo && `data:${logo.mimeType};base64,${logo.base64}`;

/** Shows the logo at `uri`. `onChange` receives `{mimeType, base64}`, or null on removal. */
export const LogoPicker = ({ uri, onChange }) => {
  const { t } = useTranslation('accounts');
  const { imagePicker, files } = useServices();
  const camera = usePermission('camera');
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  const [pickLogo] = useAsyncAction(async source => {
    if (source === 'camera') {
      const status = await camera.request();
      setIsCameraRefused(status !== 'granted');
      if (status !== 'granted') {
        return;
      }
    }
    const image = await imagePicker.pickImage({ source, maxDimension: LOGO_MAX_DIMENSION });
    if (!image) {
      return;
    }
    if (!LOGO_MIME_TYPES.includes(image.mimeType)) {
      throw new RuleError('accounts:apiErrors.invalid_image');
    }
    onChange({ mimeType: image.mimeType, base64: await files.readBase64(image.uri) });
  });

  return (
    <Card>
      <Inline gap="md">
        {uri ? (
          <Image source={{ uri }} alt={t('logo.title')} resizeMode="contain" style={styles.logo} />
        ) : (
          <IconTile icon="storefront-outline" size={PREVIEW_SIZE} />
        )}
        <Stack gap="xs" style={styles.texts}>
          <AppText variant="strong">{t('logo.title')}</AppText>
          <AppText variant="small" color="secondaryText">
            {t('logo.hint')}
          </AppText>
        </Stack>
        {uri ? (
          <IconAction
            icon="delete-outline"
            color="secondaryText"
            label={t('logo.remove')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Inline>
      <FieldRow>
        <Button
          variant="outline"
          isCompact
          icon="camera-outline"
          label={t('logo.camera')}
          onPress={() => pickLogo('camera')}
        />
        <Button
          variant="outline"
          isCompact
          icon="image-outline"
          label={t('logo.gallery')}
          onPress={() => pickLogo('gallery')}
        />
      </FieldRow>
      {isCameraRefused && camera.status !== 'granted' && (
        <Banner
          message={t('logo.cameraDenied')}
          actionLabel={t('common:actions.openSettings')}
          onAction={camera.openSettings}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  logo: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
});
