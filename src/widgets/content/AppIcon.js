import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { colors } from '../../theme';

/** A decorative Material Design icon. `color` is a key of `colors`. */
export const AppIcon = ({ name, size = 24, color = 'text', style }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
);
