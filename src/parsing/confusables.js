// Characters that text recognisers confuse with a digit.
const DIGIT_BY_LOOKALIKE = {
  O: '0',
  Q: '0',
  D: '0',
  I: '1',
  L: '1',
  '|': '1',
  Z: '2',
  S: '5',
  B: '8',
};
const LOOKALIKE_PATTERN = /[OQDIL|ZSB]/g;

/** Upper-cases `text` and replaces each digit lookalike with its digit: `1O5.5O` gives `105.50`. */
export const replaceLookalikes = text =>
  text.toUpperCase().replace(LOOKALIKE_PATTERN, character => DIGIT_BY_LOOKALIKE[character]);

/** Returns the letters and digits of `text`, in upper case. */
export const keepAlphanumerics = text => text.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** Returns a key that is equal for texts that differ only in lookalikes, case or punctuation. */
export const foldLookalikes = text => replaceLookalikes(keepAlphanumerics(text));

/** Returns the letters and digits that `foldLookalikes` turns into `character`, as one string. */
export const listLookalikes = character =>
  keepAlphanumerics(
    character +
      Object.keys(DIGIT_BY_LOOKALIKE)
        .filter(lookalike => DIGIT_BY_LOOKALIKE[lookalike] === character)
        .join('')
  );
