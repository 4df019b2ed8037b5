import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../services';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText, IconAction } from '../../../widgets';
import { FeedbackLayer, FeedbackOutlet } from '../../../widgets/overlays/FeedbackOutlet';
import { GuideFrame } from './GuideFrame';
import { useIsCameraActive } from './useIsCameraActive';

/** The full-screen camera, under a title bar and above a panel of `children` and `actions`. */
export const Viewfinder = ({
  title,
  hint,
  mode,
  cameraRef,
  isCameraShown,
  actions,
  children,
  ...cameraHandlers
}) => {
  const { t } = useTranslation('scanning');
  const { CameraView } = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isActive = useIsCameraActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.bar, sideInsets, { paddingTop: insets.top }]}>
        <IconAction
          icon="close"
          variant="overlay"
          label={t('common:actions.close')}
          onPress={() => navigation.goBack()}
          style={styles.barButton}
        />
        <AppText
          variant="title"
          color="onDark"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconAction
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          variant={isTorchOn ? 'tinted' : 'overlay'}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.barButton}
        />
      </View>
      <View style={styles.preview}>
        <View style={styles.camera}>
          {isCameraShown && (
            <CameraView
              ref={cameraRef}
              mode={mode}
              isActive={isActive}
              isTorchOn={isTorchOn}
              {...cameraHandlers}
            />
          )}
        </View>
        <GuideFrame mode={mode} hint={hint} />
        {isFocused && (
          <FeedbackOutlet layer={FeedbackLayer.SCREEN} toastOffset={styles.toastOffset} />
        )}
      </View>
      <View style={[styles.panel, sideInsets, { paddingBottom: insets.bottom }]}>
        <ScrollView style={styles.readable} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={[styles.readable, styles.actions]}>{actions}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.camera },
  bar: { flexDirection: 'row', alignItems: 'center' },
  barButton: { margin: spacing.sm },
  title: { flex: 1 },
  preview: { flex: 1 },
  // The picture continues under the panel's rounded corners.
  camera: { position: 'absolute', top: 0, right: 0, bottom: -radius.sheet, left: 0 },
  toastOffset: { bottom: 0 },
  panel: {
    maxHeight: '58%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  readable: { flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
