import { StyleSheet, View } from 'react-native';

import { radius, tones } from '../../theme';
import { AppIcon } from './AppIcon';
import { getToneColor } from './toneColors';

/** An icon on a tinted square. */
export const IconTile = ({ icon, tone = 'primary', size = 40, style }) => (
  <View
    style={[
      styles.tile,
      { width: size, height: size, backgroundColor: tones[tone].background },
      style,
    ]}
  >
    <AppIcon name={icon} size={Math.round(size * 0.55)} color={getToneColor(tone)} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
