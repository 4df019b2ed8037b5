import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { Touchable } from '../../widgets';

// The initial choice scrolls to this distance from the left, which leaves its neighbour in view.
const SELECTED_TILE_OFFSET = 140;

/** A scrolling row of tiles with one selected. `options` is `[{value, label, content}]`. */
export const ChoiceStrip = ({ label, options, value, onChange }) => {
  const scrollRef = useRef(null);
  const revealTile = ({ nativeEvent: { layout } }) =>
    scrollRef.current?.scrollTo({
      x: Math.max(layout.x - SELECTED_TILE_OFFSET, 0),
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={isSelected ? revealTile : undefined}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            {option.content}
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 80,
    minHeight: sizes.minimumTouchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.background,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
