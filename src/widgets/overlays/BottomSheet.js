import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from '../content/AppText';
import { IconAction } from '../controls/IconAction';
import { ScrollBody } from '../layout/ScrollBody';
import { SheetWindow } from './SheetWindow';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * A titled sheet above the screen. With `isDirty` it asks before it calls `onClose`. A sheet that
 * opens over another must be its child and close before it: iOS dismisses only the upper of two
 * modals. If one action ends both, render the second sheet in place of the first.
 */
export const BottomSheet = ({
  title,
  onClose,
  isVisible = true,
  isScrollable = true,
  isTall,
  isDirty,
  footer,
  style,
  children,
}) => {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  if (!isVisible) {
    return null;
  }

  const requestClose = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  return (
    <SheetWindow label={title} isTall={isTall} onRequestClose={requestClose} style={style}>
      <View style={styles.header}>
        <AppText variant="title" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconAction
          icon="close"
          color="secondaryText"
          label={t('actions.close')}
          onPress={requestClose}
        />
      </View>
      {isScrollable ? (
        <ScrollBody contentContainerStyle={styles.content}>{children}</ScrollBody>
      ) : (
        <View style={isTall ? styles.tallBody : styles.body}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </SheetWindow>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingBottom: 2 },
  title: { flex: 1, paddingLeft: spacing.sm, marginVertical: spacing.sm },
  content: { paddingTop: spacing.xs },
  body: { flexShrink: 1 },
  tallBody: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
