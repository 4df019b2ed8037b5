import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';

const FieldMessage = ({ icon, color, text }) => (
  <View aria-live="polite" style={styles.row}>
    <AppIcon name={icon} size={16} color={color} style={styles.messageIcon} />
    <AppText variant="small" color={color} style={styles.text}>
      {text}
    </AppText>
  </View>
);

/** The label above an input, and its error, warning or hint below. */
export const FieldLayout = ({ label, isRequired, error, warning, hint, style, children }) => (
  <View style={[styles.field, style]}>
    <View style={styles.row}>
      <AppText variant="smallStrong" color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      {isRequired ? (
        <AppText variant="smallStrong" color="primary" aria-hidden>
          *
        </AppText>
      ) : null}
    </View>
    {children}
    {error ? <FieldMessage icon="alert-circle-outline" color="danger" text={error} /> : null}
    {warning && !error ? (
      <FieldMessage icon="alert-outline" color="warning" text={warning} />
    ) : null}
    {hint && !error && !warning ? (
      <AppText variant="small" color="secondaryText">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
  messageIcon: { marginTop: 2 },
});
