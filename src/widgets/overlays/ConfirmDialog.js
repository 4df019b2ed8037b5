import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from '../content/AppText';
import { Button } from '../controls/Button';
import { FieldRow } from '../layout/FieldRow';

/** A question that covers its window. It is a view, because iOS presents one modal at a time. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) => {
  const { t } = useTranslation();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);

  return (
    <View role="alertdialog" aria-label={title} aria-modal style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {message ? <AppText color="secondaryText">{message}</AppText> : null}
        </ScrollView>
        <FieldRow gap="sm">
          <Button
            variant="outline"
            isCompact
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => onAnswer(false)}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            isCompact
            label={confirmLabel ?? t('actions.confirm')}
            onPress={() => onAnswer(true)}
            style={styles.button}
          />
        </FieldRow>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: spacing.xl,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '80%',
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  texts: { gap: spacing.sm },
  button: { minHeight: sizes.touchTarget },
});
