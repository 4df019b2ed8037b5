import { useContext, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '../../hooks/useIsTablet';
import { colors, radius, spacing } from '../../theme';
import { ScreenContext } from '../layout/layoutContexts';
import { FeedbackStateContext } from './feedbackContexts';
import { FeedbackLayer, FeedbackOutlet } from './FeedbackOutlet';

const TABLET_SHEET_WIDTH = 560;

/** The native modal of a sheet: at the bottom on a phone, and centred on a tablet. */
export const SheetWindow = ({ label, isTall, onRequestClose, style, children }) => {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { confirmation } = useContext(FeedbackStateContext);

  // Presenting after mount lets the keyboard close before a field in the sheet takes focus.
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => {
    Keyboard.dismiss();
    setIsPresented(true);
  }, []);

  return (
    // iOS cannot present a modal while another one animates out, so sheets do not animate.
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={() => (confirmation ? confirmation.onAnswer(false) : onRequestClose())}
    >
      <KeyboardAvoidingView
        // Without this, a change of `importantForAccessibility` moves the native children to
        // another parent, and Android closes any sheet among them.
        collapsable={false}
        importantForAccessibility={confirmation ? 'no-hide-descendants' : 'auto'}
        behavior="padding"
        keyboardVerticalOffset={isTablet ? 0 : -insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.anchor, isTablet && styles.centredAnchor]}>
          <View
            style={[
              styles.sheet,
              isTablet ? styles.dialog : { paddingBottom: insets.bottom },
              isTall && styles.tall,
              style,
            ]}
          >
            <ScreenContext value={null}>{children}</ScreenContext>
          </View>
        </View>
      </KeyboardAvoidingView>
      <FeedbackOutlet layer={FeedbackLayer.SHEET} toastOffset={{ top: insets.top }} />
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centredAnchor: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xl },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  dialog: { width: TABLET_SHEET_WIDTH, borderRadius: radius.sheet },
  tall: { flex: 1 },
});
