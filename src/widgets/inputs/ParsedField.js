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

  // The draft ends when `value` changes to something that was not typed. A parent may answer
  // blank or invalid text with null or 0 in the same render, which does not end it.
  const [rendered, setRendered] = useState({ value, draft });
  const hasValueChanged = !Object.is(value, rendered.value);
  const hasDraftChanged = draft !== rendered.draft;
  if (hasValueChanged || hasDraftChanged) {
    setRendered({ value, draft });
  }
  if (hasValueChanged && draft && !Object.is(value, draft.value) && !(hasDraftChanged && !value)) {
    setDraft(null);
  }

  const formattedText = isBlank(value) ? '' : format(value);
  return <TextField value={draft?.text ?? formattedText} onChange={changeText} {...props} />;
};
