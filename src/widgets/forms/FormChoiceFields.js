import { SwitchRow } from '../controls/ChoiceRows';
import { FilterChips } from '../controls/FilterChips';
import { DateField, DateTimeField } from '../inputs/DateFields';
import { FieldLayout } from '../inputs/FieldLayout';
import { SelectField } from '../inputs/SelectField';
import { BoundField } from './BoundField';

/** A choice among a few `options`, shown as labelled chips. */
export const ChoiceField = ({ options, value, onChange, ...layoutProps }) => (
  <FieldLayout {...layoutProps}>
    <FilterChips isWrapping options={options} value={value} onChange={onChange} />
  </FieldLayout>
);

const SwitchField = ({ label, description, value, onChange, isDisabled }) => (
  <SwitchRow {...{ label, description, value, onChange, isDisabled }} />
);

export const FormChoiceField = props => <BoundField component={ChoiceField} {...props} />;

export const FormSelectField = props => <BoundField component={SelectField} {...props} />;

export const FormSwitchField = props => <BoundField component={SwitchField} {...props} />;

export const FormDateField = props => <BoundField component={DateField} {...props} />;

export const FormDateTimeField = props => <BoundField component={DateTimeField} {...props} />;
