import { View } from 'react-native';

import { spacing } from '../../theme';

/** Children in a column. `gap` is a key of `spacing`. */
export const Stack = ({ gap = 'md', style, ...props }) => (
  <View style={[{ gap: spacing[gap] }, style]} {...props} />
);
