import { useState } from 'react';

import { TextField } from './TextField';

const isBlank = value => value === null || value === undefined || Number.isNaN(value);

/**
 * A `TextField` whose `value` is `parse(text)`. It keeps the text as typed, and shows
 * `format(value)` when the value was set from outside. `mask` reshapes the text on each edit.
 */
export const ParsedField = ({ value, onChange, parse, format = String, mask, ...props }) => {
  const [draft, setDraft] = useState(null);

  const changeText = typedText => {
    const text = mask ? mask(typedText) : typedText;
    const parsedValue = parse(text);
    setDraft({ text, value: parsedValue });
    onChange(parsedValue);
  };

  // The parent may apply a change in a later render, or store a blank or zero in its own way.
  // The draft therefore ends only when `value` changes to something that was not typed.
  const [lastValue, setLastValue] = useState(value);
  if (!Object.is(value, lastValue)) {
    setLastValue(value);
    if (draft && !Object.is(value, draft.value) && (value || draft.value)) {
      setDraft(null);
    }
  }

  const formattedText = isBlank(value) ? '' : format(value);
  return <TextField value={draft?.text ?? formattedText} onChange={changeText} {...props} />;
};
