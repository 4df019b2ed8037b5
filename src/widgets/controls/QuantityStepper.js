import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_QUANTITY } from '../../domain/quantity';
import { parseIntegerInput } from '../../localization';
import { colors, fonts, radius, sizes } from '../../theme';
import { AppText } from '../content/AppText';
import { BareInput } from '../inputs/BareInput';
import { IconAction } from './IconAction';
import { Touchable } from './Touchable';

const REPEAT_INTERVAL_MS = 120;

const StepButton = ({ onStep, isDisabled, ...props }) => {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => (isDisabled ? setIsHeld(false) : onStep()));

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconAction
      color="primary"
      isDisabled={isDisabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
      {...props}
    />
  );
};

/**
 * An integer that is typed, or stepped by buttons that repeat while held. Text outside `minimum`
 * and `maximum` is not reported, and reverts to `value` on blur. With `onPressValue` the value
 * is a button in place of an input.
 */
export const QuantityStepper = ({
  value,
  onChange,
  label,
  step = 1,
  minimum = 0,
  maximum = MAX_QUANTITY,
  displayText = String(value),
  onDecrement,
  onIncrement,
  onPressValue,
  style,
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [draftText, setDraftText] = useState(null);

  const changeText = text => {
    setDraftText(text);
    const typedValue = parseIntegerInput(text);
    if (typedValue !== null && typedValue >= minimum && typedValue <= maximum) {
      onChange(typedValue);
    }
  };
  const applyStep = (delta, onStep) => {
    setDraftText(null);
    return onStep ? onStep() : onChange(Math.min(Math.max(value + delta, minimum), maximum));
  };
  const endEditing = () => {
    setIsFocused(false);
    setDraftText(null);
  };

  const valueText = (
    <AppText variant="strong" align="center" style={isFocused && styles.invisible}>
      {displayText}
    </AppText>
  );

  return (
    <View style={[styles.stepper, isFocused && styles.focused, style]}>
      <StepButton
        icon="minus"
        label={t('inputs.decrease', { label })}
        isDisabled={!onDecrement && value <= minimum}
        onStep={() => applyStep(-step, onDecrement)}
      />
      {onPressValue ? (
        <Touchable
          label={label}
          aria-valuetext={displayText}
          onPress={() => onPressValue()}
          style={styles.value}
        >
          {valueText}
        </Touchable>
      ) : (
        <View style={styles.value}>
          {valueText}
          <BareInput
            aria-label={label}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            maxLength={String(maximum).length}
            value={draftText ?? String(value)}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={endEditing}
            style={[styles.input, !isFocused && styles.invisible]}
          />
        </View>
      )}
      <StepButton
        icon="plus"
        label={t('inputs.increase', { label })}
        isDisabled={!onIncrement && value >= maximum}
        onStep={() => applyStep(step, onIncrement)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  button: { width: sizes.minimumTouchTarget, height: sizes.minimumTouchTarget },
  value: { flexGrow: 1, justifyContent: 'center', minWidth: 70 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    fontFamily: fonts.semiBold,
    textAlign: 'center',
  },
  // A view with zero opacity receives no touches on iOS.
  invisible: { color: colors.transparent },
});
