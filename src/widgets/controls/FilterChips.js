import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatCount } from '../../localization';
import { colors, radius, sizes, spacing } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { Touchable } from './Touchable';

// A selected chip scrolls to this distance from the left, which leaves its neighbour in view.
const SELECTED_CHIP_OFFSET = 140;

const FilterChip = ({ option: { label, count, icon }, isSelected, ...props }) => {
  const text = typeof count === 'number' ? `${label} ${formatCount(count)}` : label;
  const color = isSelected ? 'onDark' : 'text';
  return (
    <Touchable label={text} aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon ? <AppIcon name={icon} size={18} color={color} /> : null}
        <AppText variant="chip" color={color}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
};

/** A single choice among chips. The row scrolls to the screen's edges unless `isWrapping`. */
export const FilterChips = ({ options, value, onChange, isWrapping, style }) => {
  const scrollRef = useRef(null);
  const [offsetByValue, setOffsetByValue] = useState({});

  const selectedOffset = offsetByValue[value] ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_OFFSET, 0) });
  }, [selectedOffset]);

  const chips = options.map(option => (
    <FilterChip
      key={String(option.value)}
      option={option}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={({ nativeEvent: { layout } }) =>
        setOffsetByValue(offsets => ({ ...offsets, [option.value]: layout.x }))
      }
    />
  ));

  return isWrapping ? (
    <View style={[styles.wrappingRow, style]}>{chips}</View>
  ) : (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollingRow}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { justifyContent: 'center', minHeight: sizes.minimumTouchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
});
