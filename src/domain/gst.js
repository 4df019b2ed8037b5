export const GST_RATES = [0, 5, 12, 18, 28, 40];
export const DEFAULT_GST_RATE = 5;

/** Rates withdrawn on 22 September 2025. They stay selectable. */
export const SUPERSEDED_GST_RATES = [12, 28];

const GSTIN_PATTERN = /^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z][Z1-9ABD-J][0-9A-Z]$/;
const CHECK_RADIX = 36;
const UTGST_STATE_CODES = ['04', '26', '31', '35', '38', '97'];

export const normalizeGstin = text => text.trim().toUpperCase();

export const matchesGstinPattern = gstin => GSTIN_PATTERN.test(gstin);

/** `gstin` must match the GSTIN pattern. */
export const hasValidCheckCharacter = gstin => {
  const sum = [...gstin.slice(0, -1)].reduce((total, character, index) => {
    const product = parseInt(character, CHECK_RADIX) * (index % 2 === 0 ? 1 : 2);
    return total + Math.floor(product / CHECK_RADIX) + (product % CHECK_RADIX);
  }, 0);
  return (CHECK_RADIX - (sum % CHECK_RADIX)) % CHECK_RADIX === parseInt(gstin[14], CHECK_RADIX);
};

export const getGstinStateCode = gstin => gstin.slice(0, 2);

/** Union territories without a legislature levy UTGST in place of SGST. */
export const getStateTaxName = stateCode =>
  UTGST_STATE_CODES.includes(stateCode) ? 'UTGST' : 'SGST';
