import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FieldOrderContext } from './FormFields';

const isBlank = value => value === null || value === undefined || value === '';

/** Adds a field to the form's order. Returns its refs and a function to focus the next input. */
const useFieldOrder = (name, isDisabled) => {
  const { fields, invalidateOrder } = useContext(FieldOrderContext);
  const viewRef = useRef(null);
  const inputRef = useRef(null);

  useEffect(() => invalidateOrder(), [invalidateOrder, name, isDisabled]);
  useEffect(() => {
    const field = { name, isDisabled, viewRef, inputRef };
    fields.add(field);
    return () => fields.delete(field);
  }, [fields, name, isDisabled]);

  const focusNextInput = () => {
    const inputs = [...fields].filter(field => field.inputRef.current && !field.isDisabled);
    const nextInput = inputs[inputs.findIndex(field => field.name === name) + 1];
    return nextInput ? nextInput.inputRef.current.focus() : Keyboard.dismiss();
  };

  return { viewRef, inputRef, focusNextInput };
};

/**
 * Binds the controlled input `component` to the form value `name`. `rule` checks a non-blank
 * value; `validate` then checks any value, and also receives all of the form's values.
 */
export const BoundField = ({
  component: Input,
  isTyped,
  name,
  rule,
  validate,
  onChange,
  onBlur,
  ref,
  style,
  ...props
}) => {
  const { t } = useTranslation();
  const { viewRef, inputRef, focusNextInput } = useFieldOrder(name, props.isDisabled);
  useImperativeHandle(ref, () => inputRef.current);

  const getError = (value, values) => {
    if (!isBlank(value)) {
      return rule?.(value) ?? validate?.(value, values);
    }
    if (props.isRequired) {
      return isTyped ? t('validation.required') : t('validation.choiceRequired');
    }
    return validate?.(value, values);
  };
  const { field, fieldState } = useController({ name, rules: { validate: getError } });

  const typingProps = isTyped && {
    ref: inputRef,
    onBlur: event => {
      field.onBlur();
      onBlur?.(event);
    },
    ...(!props.multiline && {
      enterKeyHint: props.onSubmitEditing ? 'done' : 'next',
      submitBehavior: 'submit',
      onSubmitEditing: focusNextInput,
    }),
  };

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <Input
        {...typingProps}
        {...props}
        value={field.value}
        error={fieldState.error?.message ?? props.error}
        onChange={value => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </View>
  );
};
