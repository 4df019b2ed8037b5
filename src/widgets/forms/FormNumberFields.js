import { ExpiryField, IntegerField, MoneyField, PercentField } from '../inputs/NumberFields';
import { BoundField } from './BoundField';
import { createNumberRule, validateExpiry } from './fieldRules';

const FormNumberField = ({ kind, minimum, maximum, ...props }) => (
  <BoundField isTyped rule={createNumberRule(kind, { minimum, maximum })} {...props} />
);

/** An amount in paise, from `minimum` to `maximum`. */
export const FormMoneyField = props => (
  <FormNumberField kind="money" component={MoneyField} {...props} />
);

/** A percentage in basis points, from `minimum` to `maximum`. */
export const FormPercentField = props => (
  <FormNumberField kind="percent" component={PercentField} {...props} />
);

/** A whole number, from `minimum` to `maximum`. */
export const FormIntegerField = props => (
  <FormNumberField kind="integer" component={IntegerField} {...props} />
);

/** An expiry month, as its last date. */
export const FormExpiryField = props => (
  <BoundField isTyped component={ExpiryField} rule={validateExpiry} {...props} />
);
