// A receipt is an array of blocks, which `encodeReceipt` lays out for a paper width.

/** @typedef {{isBold?: boolean, isTall?: boolean, isCentered?: boolean}} TextStyle */

/** A wrapped paragraph. Empty or null `text` prints nothing. */
export const createTextBlock = (text, style = {}) => ({ type: 'text', text: text ?? '', style });

/** A `label` at the left edge and a `value` at the right edge. */
export const createPairBlock = (label, value, style = {}) => ({
  type: 'pair',
  label,
  value,
  style,
});

export const createQrBlock = text => ({ type: 'qr', text });

export const RULE_BLOCK = { type: 'rule' };
export const BLANK_BLOCK = { type: 'blank' };
