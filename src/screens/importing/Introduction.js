import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Stack } from '../../widgets';

import { TableIllustration } from './TableIllustration';

/** The picture, heading and sentence that open an import. */
export const Introduction = ({ icon, heading, message }) => (
  <Stack gap="xs" style={styles.introduction}>
    <TableIllustration icon={icon} />
    <AppText variant="title" role="heading" align="center">
      {heading}
    </AppText>
    <AppText color="secondaryText" align="center" style={styles.message}>
      {message}
    </AppText>
  </Stack>
);

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
  message: { alignSelf: 'center', maxWidth: 340 },
});
