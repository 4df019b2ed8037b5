import { useState } from 'react';

import { OptionSheet } from '../overlays/OptionSheet';
import { PickerField } from './PickerField';

/** A field whose value is chosen from `options` in a sheet. */
export const SelectField = ({ label, options, value, onChange, ...props }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
