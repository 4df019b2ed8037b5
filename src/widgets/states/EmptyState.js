import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { AppText } from '../content/AppText';
import { IconTile } from '../content/IconTile';
import { Button } from '../controls/Button';

/** Fills its parent with an icon, an explanation and the next action. */
export const EmptyState = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  actionIcon = 'plus',
  onAction,
  style,
  children,
}) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.state, style]}>
    <IconTile icon={icon} tone={tone} size={96} style={styles.icon} />
    {title ? (
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
    ) : null}
    {message ? (
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
    ) : null}
    <View style={styles.actions}>
      {actionLabel ? <Button label={actionLabel} icon={actionIcon} onPress={onAction} /> : null}
      {children}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  icon: { marginBottom: spacing.xs, borderRadius: radius.pill },
  message: { maxWidth: 310 },
  actions: { gap: spacing.sm, minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
});
