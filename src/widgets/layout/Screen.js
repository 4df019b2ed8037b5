import { useContext, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, sizes, spacing } from '../../theme';
import { FeedbackLayer, FeedbackOutlet } from '../overlays/FeedbackOutlet';
import { DetailPaneContext, ScreenContext } from './layoutContexts';
import { ScreenHeader } from './ScreenHeader';
import { useScreenNavigation } from './useScreenNavigation';

const FLOATING_ACTION_INSET = sizes.button + 2 * spacing.lg;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The frame of a route: header, content and sticky `footer`, clear of system bars and keyboard. */
export const Screen = ({
  footer,
  floatingAction,
  onBack,
  hasBack,
  hasSyncStatus,
  isWide,
  style,
  children,
  ...headerProps
}) => {
  const { isFocused, isTab, canGoBack, goBack } = useScreenNavigation();
  const isDetailPane = useContext(DetailPaneContext);
  const isNested = useContext(ScreenContext) !== null;
  const safeAreaInsets = useSafeAreaInsets();

  const insets = isNested ? NO_INSETS : safeAreaInsets;
  const bottomInset = isTab ? 0 : insets.bottom;
  const isBackVisible = hasBack ?? (Boolean(onBack) || (canGoBack && !isDetailPane));
  const bottomContentInset = floatingAction ? FLOATING_ACTION_INSET : 0;
  const screen = useMemo(() => ({ bottomContentInset }), [bottomContentInset]);

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isNested}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { marginLeft: insets.left, marginRight: insets.right }, style]}
    >
      <ScreenHeader
        onBack={isBackVisible ? (onBack ?? goBack) : null}
        hasSyncStatus={hasSyncStatus ?? !isDetailPane}
        topInset={insets.top}
        {...headerProps}
      />
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        <ScreenContext value={screen}>{children}</ScreenContext>
        {floatingAction || null}
        {isFocused && !isDetailPane && (
          <FeedbackOutlet
            layer={FeedbackLayer.SCREEN}
            toastOffset={{ bottom: bottomContentInset }}
          />
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[styles.footerContent, !isWide && styles.readable]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { backgroundColor: colors.card, ...shadows.footer },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  readable: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
});
