import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from '../content/AppText';
import { BareInput } from './BareInput';
import { FieldLayout } from './FieldLayout';
import { InputFrame } from './InputFrame';

/** A labelled text input. `onChange` receives the text. Other props go to the `TextInput`. */
export const TextField = ({
  label,
  value,
  onChange,
  error,
  warning,
  hint,
  prefix,
  suffix,
  trailing,
  isRequired,
  isHighlighted,
  isDisabled,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldLayout {...{ label, isRequired, error, warning, hint, style }}>
      <InputFrame hasError={Boolean(error)} {...{ isFocused, isHighlighted, isDisabled }}>
        {prefix ? (
          <AppText color="secondaryText" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <BareInput
          aria-label={label}
          readOnly={isDisabled}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {suffix ? (
          <AppText color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </InputFrame>
    </FieldLayout>
  );
};

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  multiline: { minHeight: 80, paddingVertical: 10, textAlignVertical: 'top' },
  prefix: { marginLeft: spacing.md, marginRight: -spacing.sm },
  suffix: { marginRight: spacing.md },
});
