import { distance as getEditDistance } from 'fastest-levenshtein';

import { foldLookalikes } from './confusables';
import { splitTrailingPack } from './packs';

const FORM_SPELLINGS = {
  TAB: ['TAB', 'TABS', 'TABLET', 'TABLETS'],
  CAP: ['CAP', 'CAPS', 'CAPSULE', 'CAPSULES'],
  SYP: ['SYP', 'SYR', 'SYRP', 'SYRUP'],
  SUSP: ['SUS', 'SUSP', 'SUSPENSION'],
  INJ: ['INJ', 'INJECTION'],
  OINT: ['OINT', 'OINTMENT'],
  CREAM: ['CRM', 'CREAM'],
  DROP: ['DROP', 'DROPS'],
  GEL: ['GEL'],
  LOTION: ['LOTION'],
};
const FORM_BY_SPELLING = new Map(
  Object.entries(FORM_SPELLINGS).flatMap(([form, spellings]) =>
    spellings.map(spelling => [spelling, form])
  )
);
const IGNORED_WORDS = ['MG', 'IP', 'BP', 'USP'];

/** The least `compareMedicineNames` score at which two names may be taken for one medicine. */
export const NAME_MATCH_THRESHOLD = 0.8;

/** Returns the words of a name without case, punctuation, `mg` or a trailing strip size. */
export const tokenizeMedicineName = name => {
  const { name: nameWithoutPack, pack } = splitTrailingPack(name.toUpperCase());
  // A volume or weight tells one product from another, so it stays.
  const text = pack && /ML|GM/.test(pack) ? name.toUpperCase() : nameWithoutPack;
  return (text.match(/\d+(?:\.\d+)?|[A-Z]+|[\u0900-\u097F]+/g) ?? [])
    .filter(word => !IGNORED_WORDS.includes(word))
    .map(word => FORM_BY_SPELLING.get(word) ?? word);
};

/** Returns one key for `Amlorin-5mg Tablet` and `AMLORIN 5 TAB 15'S`. */
export const normalizeMedicineName = name => tokenizeMedicineName(name).join(' ');

const isDosageForm = word => FORM_BY_SPELLING.has(word);

const LETTER_BY_LOOKALIKE = { 0: 'O', 1: 'I', 5: 'S', 8: 'B' };

/** Replaces a digit between letters, and a letter O within a number. */
export const repairLookalikes = name =>
  name
    .toUpperCase()
    .replace(
      /([A-Z])([0158])(?=[A-Z])(?!MG|ML|GM|K\b|S\b)/g,
      (match, letter, digit) => letter + LETTER_BY_LOOKALIKE[digit]
    )
    .replace(/\b\d[\dO]+(?=MG\b|\b)/g, match => match.replace(/O/g, '0'));

const describeName = name => {
  const words = tokenizeMedicineName(repairLookalikes(name));
  const [brand = '', ...qualifiers] = words.filter(word => !isDosageForm(word));
  return {
    form: words.find(isDosageForm),
    brand: foldLookalikes(brand) || brand,
    qualifiers: [...qualifiers].sort().join(' '),
    joinedText: [brand, ...qualifiers].join(''),
  };
};

/**
 * Scores from 0 to 1 how likely two names are one medicine. Only the brand may be misspelt: another
 * strength, suffix (`TELMA` and `TELMA H`) or dosage form scores below `NAME_MATCH_THRESHOLD`.
 */
export const compareMedicineNames = (leftName, rightName) => {
  const left = describeName(leftName);
  const right = describeName(rightName);
  if (!left.brand || !right.brand) {
    return 0;
  }
  const brandScore =
    1 - getEditDistance(left.brand, right.brand) / Math.max(left.brand.length, right.brand.length);
  if (left.form && right.form && left.form !== right.form) {
    return brandScore / 2;
  }
  const formScore = left.form === right.form ? 1 : 0.97;
  if (left.qualifiers === right.qualifiers) {
    return brandScore * formScore;
  }
  return left.joinedText === right.joinedText ? 0.95 * formScore : 0.7 * brandScore;
};
