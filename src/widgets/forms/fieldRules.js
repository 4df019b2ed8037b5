import { hasValidCheckCharacter, matchesGstinPattern } from '../../domain/gst';
import { BASIS_POINTS_PER_WHOLE, MAX_AMOUNT_PAISE } from '../../domain/money';
import { normalizePhone } from '../../domain/phone';
import { MAX_QUANTITY } from '../../domain/quantity';
import { formatCount, formatMoneyShort, formatPercent, i18n } from '../../localization';

// A rule takes a non-blank field value and returns the error message, or undefined if it is valid.

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

const NUMBER_KINDS = {
  money: { limit: MAX_AMOUNT_PAISE, format: formatMoneyShort },
  percent: { limit: BASIS_POINTS_PER_WHOLE, format: formatPercent },
  integer: { limit: MAX_QUANTITY, format: formatCount },
};

/** `kind` is `money`, `percent` or `integer`. The limits are in the unit of the value. */
export const createNumberRule =
  (kind, { minimum = 0, maximum = NUMBER_KINDS[kind].limit } = {}) =>
  value => {
    const { format } = NUMBER_KINDS[kind];
    if (Number.isNaN(value)) {
      return i18n.t(`common:validation.${kind}`);
    }
    if (value < minimum) {
      return i18n.t('common:validation.minimum', { limit: format(minimum) });
    }
    return value > maximum
      ? i18n.t('common:validation.maximum', { limit: format(maximum) })
      : undefined;
  };

export const createLengthRule = maxLength => text =>
  text.length > maxLength ? i18n.t('common:validation.maxLength', { limit: maxLength }) : undefined;

export const validateEmail = email =>
  EMAIL_PATTERN.test(email) ? undefined : i18n.t('common:validation.email');

export const validatePhone = phone =>
  normalizePhone(phone) ? undefined : i18n.t('common:validation.phone');

export const validateExpiry = expiry =>
  Number.isNaN(expiry) ? i18n.t('common:validation.expiry') : undefined;

export const validateGstin = gstin =>
  matchesGstinPattern(gstin) ? undefined : i18n.t('common:validation.gstin');

/** A wrong check character is likely a typing error, but it does not block saving. */
export const getGstinWarning = gstin =>
  gstin && matchesGstinPattern(gstin) && !hasValidCheckCharacter(gstin)
    ? i18n.t('common:validation.gstinCheckCharacter')
    : undefined;
