import { StyleSheet } from 'react-native';

import { radius, shadows, spacing } from '../../theme';
import { Button } from './Button';

/** The primary action of a list, for the `floatingAction` prop of `Screen`. */
export const FloatingAction = ({ icon = 'plus', style, ...props }) => (
  <Button icon={icon} style={[styles.button, style]} {...props} />
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.control,
    ...shadows.floating,
  },
});
