import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Tag } from './Tag';

// A medicine's strength and form come last in its name, so a title is rarely cut.
const MAX_TITLE_LINE_COUNT = 4;

const isPresent = text => Boolean(text) || text === 0;

const RowFigures = ({ value, valueColor, valueCaption, tag }) =>
  isPresent(value) || valueCaption || tag ? (
    <View style={styles.figures}>
      {isPresent(value) && (
        <AppText variant="amount" color={valueColor} align="right">
          {value}
        </AppText>
      )}
      {valueCaption ? (
        <AppText variant="small" color="secondaryText" align="right">
          {valueCaption}
        </AppText>
      ) : null}
      {tag ? <Tag {...tag} /> : null}
    </View>
  ) : null;

/** One row of a list or a flush card. `trailing` is outside the pressable area. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueColor,
  valueCaption,
  tag,
  trailing,
  hasChevron,
  isSelected,
  isMuted,
  isAction,
  color = isAction ? 'primary' : undefined,
  label,
  onPress,
  style,
  children,
  ...props
}) => {
  const iconName = icon ?? (isAction ? 'plus' : null);
  const content = (
    <>
      {leading}
      {iconName ? <AppIcon name={iconName} size={22} color={color ?? 'secondaryText'} /> : null}
      <View style={styles.texts}>
        <AppText
          variant="strong"
          color={isMuted ? 'secondaryText' : color}
          numberOfLines={MAX_TITLE_LINE_COUNT}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      <RowFigures value={value} valueColor={valueColor} valueCaption={valueCaption} tag={tag} />
      {hasChevron ? <AppIcon name="chevron-right" size={22} color="secondaryText" /> : null}
    </>
  );
  const texts = [title, subtitle, value, valueCaption, tag?.label].filter(isPresent);
  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {onPress ? (
        <Touchable
          label={label ?? texts.join(', ')}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.content}
          pressedStyle={styles.pressed}
          {...props}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.card },
  selected: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.panel },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '50%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});
