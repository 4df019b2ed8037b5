import { useTranslation } from 'react-i18next';

import {
  formatExpiry,
  formatMoneyInput,
  formatPercentInput,
  maskExpiryInput,
  parseExpiryInput,
  parseIntegerInput,
  parseMoneyInput,
  parsePercentInput,
} from '../../localization';
import { ParsedField } from './ParsedField';

// Each field reports null for blank text and NaN for invalid text.

const NUMBER_PROPS = { maxLength: 20, selectTextOnFocus: true };

/** An amount in paise. */
export const MoneyField = props => (
  <ParsedField
    prefix="₹"
    inputMode="decimal"
    parse={parseMoneyInput}
    format={formatMoneyInput}
    {...NUMBER_PROPS}
    {...props}
  />
);

/** A percentage in basis points. */
export const PercentField = props => (
  <ParsedField
    suffix="%"
    inputMode="decimal"
    parse={parsePercentInput}
    format={formatPercentInput}
    {...NUMBER_PROPS}
    {...props}
  />
);

/** A whole number. */
export const IntegerField = props => (
  <ParsedField inputMode="numeric" parse={parseIntegerInput} {...NUMBER_PROPS} {...props} />
);

/** A month typed as `MM/YY`. The value is the month's last date. */
export const ExpiryField = props => {
  const { t } = useTranslation();
  return (
    <ParsedField
      inputMode="numeric"
      placeholder={t('inputs.expiryPlaceholder')}
      mask={maskExpiryInput}
      parse={parseExpiryInput}
      format={formatExpiry}
      {...NUMBER_PROPS}
      {...props}
    />
  );
};
