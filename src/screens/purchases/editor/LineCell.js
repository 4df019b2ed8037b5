import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, colors, radius, sizes, spacing, tones } from '../../../theme';
import { AppText, BareInput } from '../../../widgets';

import { readCellText } from './cells';

const LABEL_HEIGHT = 18;
const CELL_PADDING = 8;
const MAX_WIDTH_SHARE = 0.8;

// Advance widths of the body font at its normal size, rounded up.
const getCharacterWidth = character => {
  if (/[.,/ -]/.test(character)) {
    return 5;
  }
  return /\d/.test(character) ? 8.6 : 10.5;
};

const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

/** An input clips its text, which would hide a misread, so a cell is never narrower than it. */
const getMinimumWidth = (text, fontScale) => {
  const textWidth = [...text].reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return Math.max(sizes.minimumTouchTarget, textWidth + CELL_PADDING) * fontScale;
};

const CellFrame = ({ label, text, tone, isFocused, style, children }) => {
  const fontScale = useFontScale();
  const { width: windowWidth } = useWindowDimensions();
  return (
    <View
      style={[
        styles.cell,
        { minWidth: Math.min(getMinimumWidth(text, fontScale), windowWidth * MAX_WIDTH_SHARE) },
        tone && { backgroundColor: tones[tone].background },
        isFocused && styles.focused,
        style,
      ]}
    >
      <AppText
        variant="caption"
        color={tone ?? 'secondaryText'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {children({
        minHeight: sizes.minimumTouchTarget * fontScale,
        paddingTop: LABEL_HEIGHT * fontScale,
        paddingLeft: spacing.xs,
      })}
    </View>
  );
};

/**
 * One labelled value of a purchase line, edited in place. `tone` marks a warning or an error.
 * `onTypingChange` reports the time from the first keystroke until the cell loses the focus.
 */
export const LineCell = ({
  cell,
  line,
  tone,
  cellFocus,
  onChangeCells,
  onTypingChange,
  onSubmitEditing,
  style,
}) => {
  const { t } = useTranslation('purchases');
  const { field } = cell;
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState(null);
  const label = t(`cells.${field}`);

  // Text stays as typed until the cell loses the focus or something else changes its value.
  const isTypedValue =
    typedText !== null && readCellText(cell, typedText)[0][field] === line[field];
  const formattedText = line[field] === null ? '' : cell.format(line[field]);
  const text = isTypedValue ? typedText : (line.invalidTexts[field] ?? formattedText);

  const registerInput = useCallback(
    input => cellFocus.registerCell(line.id, field, input),
    [cellFocus, field, line.id]
  );
  const changeText = rawText => {
    const maskedText = cell.mask?.(rawText) ?? rawText;
    setTypedText(maskedText);
    onTypingChange(isFocused);
    onChangeCells(...readCellText(cell, maskedText));
  };
  const endEditing = () => {
    setIsFocused(false);
    setTypedText(null);
    onTypingChange(false);
  };

  return (
    <CellFrame {...{ label, text, tone, isFocused, style }}>
      {valueStyle => (
        <BareInput
          ref={registerInput}
          aria-label={`${label}, ${line.medicine.name ?? t('editor.unnamedItem')}`}
          value={text}
          placeholder={field === 'expiry' && isFocused ? t('common:inputs.expiryPlaceholder') : '–'}
          selectTextOnFocus
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={endEditing}
          onSubmitEditing={onSubmitEditing}
          style={valueStyle}
          {...cell.inputProps}
        />
      )}
    </CellFrame>
  );
};

/** A computed value, laid out like a `LineCell`. */
export const FigureCell = ({ label, text, tone, style }) => (
  <CellFrame {...{ label, text, tone, style }}>
    {valueStyle => (
      <View style={[styles.figure, valueStyle]}>
        <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </AppText>
      </View>
    )}
  </CellFrame>
);

const styles = StyleSheet.create({
  cell: {
    flexBasis: 0,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  focused: { borderColor: colors.primary },
  // The label lies over the input's padding, so that the whole cell takes the tap.
  label: {
    position: 'absolute',
    top: 2,
    left: spacing.xs,
    right: 0,
    pointerEvents: 'none',
  },
  figure: { justifyContent: 'center' },
});
