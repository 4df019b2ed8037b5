const SEPARATOR_PATTERN = /[\s().-]/g;
const PHONE_PATTERN = /^(?:\+91|0091|91)?0?([1-9][0-9]{9})$/;

/**
 * Returns the 10-digit national form of an Indian mobile or landline number, with or without its
 * country code and trunk prefix. Returns null if `text` is not such a number.
 */
export const normalizePhone = text =>
  PHONE_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''))?.[1] ?? null;

/** `phone` must be normalised. */
export const isMobileNumber = phone => /^[6-9]/.test(phone);
