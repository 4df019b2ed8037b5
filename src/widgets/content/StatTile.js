import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Tag } from './Tag';

// A longer figure, such as ₹12,34,567.50, does not fit half a phone's width in the large type.
const MAX_LARGE_FIGURE_LENGTH = 9;

/** One figure with its label: beside `icon` if given, otherwise above an optional `tag`. */
export const StatTile = ({ label, value, icon, tag, onPress, style }) => {
  const figure = (
    <AppText
      variant={String(value).length > MAX_LARGE_FIGURE_LENGTH ? 'amount' : 'figure'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </AppText>
  );
  const caption = (
    <AppText variant="small" color="secondaryText">
      {label}
    </AppText>
  );
  return (
    <Card
      label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.tile, icon && styles.iconTile, style]}
    >
      {icon ? <IconTile icon={icon} /> : null}
      <View style={styles.texts}>
        {icon ? figure : caption}
        {icon ? caption : figure}
        {tag ? <Tag {...tag} /> : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', gap: spacing.md },
  iconTile: {
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
