import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { AppText } from '../../../widgets';

/** One sentence in place of the rows of a flush card. */
export const EmptyNote = ({ message }) => (
  <AppText color="secondaryText" align="center" style={styles.note}>
    {message}
  </AppText>
);

const styles = StyleSheet.create({
  note: { padding: spacing.xl },
});
