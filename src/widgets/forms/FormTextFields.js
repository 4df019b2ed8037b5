import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { normalizeGstin } from '../../domain/gst';
import { normalizePhone } from '../../domain/phone';
import { IconAction } from '../controls/IconAction';
import { ParsedField } from '../inputs/ParsedField';
import { BoundField } from './BoundField';
import {
  createLengthRule,
  getGstinWarning,
  validateEmail,
  validateGstin,
  validatePhone,
} from './fieldRules';

const MAX_LINE_LENGTH = 200;
const MAX_PARAGRAPH_LENGTH = 500;

const parseText = text => text.trim() || null;
const parsePassword = text => text || null;
const parsePhone = text => normalizePhone(text) ?? parseText(text);
const parseGstin = text => normalizeGstin(text) || null;

const PARAGRAPH_PROPS = { multiline: true, maxLength: MAX_PARAGRAPH_LENGTH };
const PASSWORD_PROPS = { autoCapitalize: 'none', parse: parsePassword, isSecret: true };

const PROPS_BY_KIND = {
  name: { autoCapitalize: 'words' },
  plain: { autoCapitalize: 'none' },
  code: { autoCapitalize: 'characters', parse: text => parseText(text.toUpperCase()) },
  note: { ...PARAGRAPH_PROPS, autoCapitalize: 'sentences' },
  address: { ...PARAGRAPH_PROPS, autoCapitalize: 'words' },
  email: { autoCapitalize: 'none', autoComplete: 'email', inputMode: 'email', rule: validateEmail },
  password: { ...PASSWORD_PROPS, autoComplete: 'current-password' },
  newPassword: { ...PASSWORD_PROPS, autoComplete: 'new-password' },
};

const SecretField = props => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ParsedField
      secureTextEntry={!isRevealed}
      trailing={
        <IconAction
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="secondaryText"
          label={isRevealed ? t('inputs.hidePassword') : t('inputs.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
};

/** Text, trimmed unless it is a password, or null when blank. `kind` selects the keyboard. */
export const FormTextField = ({ kind = 'name', ...props }) => {
  const { isSecret, ...kindProps } = PROPS_BY_KIND[kind];
  const maxLength = props.maxLength ?? kindProps.maxLength ?? MAX_LINE_LENGTH;
  return (
    <BoundField
      isTyped
      component={isSecret ? SecretField : ParsedField}
      parse={parseText}
      rule={createLengthRule(maxLength)}
      {...kindProps}
      {...props}
      maxLength={maxLength}
    />
  );
};

/** An Indian phone number in any usual notation. The value has 10 digits. */
export const FormPhoneField = props => (
  <FormTextField
    kind="plain"
    inputMode="tel"
    maxLength={20}
    parse={parsePhone}
    rule={validatePhone}
    {...props}
  />
);

/** A GSTIN in upper case. A wrong check character shows a warning that does not block saving. */
export const FormGstinField = ({ name, warning, ...props }) => {
  const gstin = useWatch({ name });
  return (
    <FormTextField
      name={name}
      kind="code"
      maxLength={20}
      parse={parseGstin}
      rule={validateGstin}
      warning={getGstinWarning(gstin) ?? warning}
      {...props}
    />
  );
};
