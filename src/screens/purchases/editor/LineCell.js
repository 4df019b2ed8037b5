import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing, tones } from '../../../theme';
import { AppText, BareInput } from '../../../widgets';

const LABEL_HEIGHT = 18;

const CellFrame = ({ label, tone, isFocused, style, children }) => (
  <View
    style={[
      styles.cell,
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
    {children}
  </View>
);

/** One labelled value of a purchase line, edited in place. `tone` marks a doubt or an error. */
export const LineCell = ({
  cell,
  line,
  tone,
  cellFocus,
  onChangeText,
  onFocusChange,
  onSubmitEditing,
  style,
}) => {
  const { t } = useTranslation('purchases');
  const { field } = cell;
  // Null unless focused, so that the value is formatted only after it has been typed.
  const [typedText, setTypedText] = useState(null);
  const text = line.invalidTexts[field] ?? (line[field] === null ? '' : cell.format(line[field]));
  const label = t(`cells.${field}`);

  const registerInput = useCallback(
    input => cellFocus.registerCell(line.id, field, input),
    [cellFocus, field, line.id]
  );
  const changeText = rawText => {
    const maskedText = cell.mask?.(rawText) ?? rawText;
    setTypedText(maskedText);
    onChangeText(maskedText);
  };
  const changeFocus = isFocused => {
    setTypedText(isFocused ? text : null);
    onFocusChange(isFocused);
  };

  return (
    <CellFrame label={label} tone={tone} isFocused={typedText !== null} style={style}>
      <BareInput
        ref={registerInput}
        aria-label={`${label}, ${line.medicine.name ?? t('editor.unnamedItem')}`}
        value={typedText ?? text}
        placeholder={field === 'expiry' ? t('common:inputs.expiryPlaceholder') : '–'}
        selectTextOnFocus
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={changeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        onSubmitEditing={onSubmitEditing}
        style={styles.input}
        {...cell.inputProps}
      />
    </CellFrame>
  );
};

/** A computed value, laid out like a `LineCell`. */
export const FigureCell = ({ label, text, tone, style }) => (
  <CellFrame label={label} tone={tone} style={style}>
    <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit style={styles.figure}>
      {text}
    </AppText>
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
  input: {
    minHeight: sizes.minimumTouchTarget,
    paddingTop: LABEL_HEIGHT,
    paddingLeft: spacing.xs,
  },
  figure: { marginTop: LABEL_HEIGHT + 2, paddingLeft: spacing.xs },
});
