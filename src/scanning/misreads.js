/** A value read from a word below this recogniser confidence is flagged. */
export const MIN_WORD_CONFIDENCE = 0.8;

/**
 * True if `batchNo` has characters that suggest a misread: O or I beside a digit, S, B or Z between
 * digits, lower case among capitals, or punctuation that batch numbers do not use.
 */
export const hasUncertainBatchCharacters = batchNo =>
  /[OI]\d|\d[OI]|\d[SBZ]\d|[^A-Za-z0-9 /.-]|^[/.-]|[/.-]$/.test(batchNo) ||
  (/[a-z]/.test(batchNo) && /[A-Z]|\d[lo]|[lo]\d/.test(batchNo));
