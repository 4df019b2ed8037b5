import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from './AppText';

/** The heading above a card or a group of fields, with an optional link. */
export const SectionHeading = ({ title, actionLabel, onAction, style }) => (
  <View style={[styles.row, style]}>
    <AppText variant="heading" role="heading" style={styles.title}>
      {title}
    </AppText>
    {actionLabel ? (
      <Button
        variant="text"
        isCompact
        label={actionLabel}
        onPress={onAction}
        style={styles.action}
      />
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 28 },
  title: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
