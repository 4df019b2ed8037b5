import { PAISE_PER_RUPEE } from '../../domain/money';

const WORDS_BELOW_TWENTY = (
  'Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen ' +
  'Fifteen Sixteen Seventeen Eighteen Nineteen'
).split(' ');
const TENS_WORDS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const SCALES = [
  { size: 10_000_000, word: 'Crore' },
  { size: 100_000, word: 'Lakh' },
  { size: 1000, word: 'Thousand' },
  { size: 100, word: 'Hundred' },
];

const spellInteger = value => {
  if (value < 20) {
    return WORDS_BELOW_TWENTY[value];
  }
  const scale = SCALES.find(({ size }) => value >= size);
  const leadingWords = scale
    ? `${spellInteger(Math.floor(value / scale.size))} ${scale.word}`
    : TENS_WORDS[Math.floor(value / 10) - 2];
  const remainder = value % (scale?.size ?? 10);
  return remainder === 0 ? leadingWords : `${leadingWords} ${spellInteger(remainder)}`;
};

/** Spells a non-negative `amountPaise` in the Indian numbering system. */
export const spellAmount = amountPaise => {
  const rupeeWords = spellInteger(Math.floor(amountPaise / PAISE_PER_RUPEE));
  const paise = amountPaise % PAISE_PER_RUPEE;
  return `Rupees ${rupeeWords}${paise === 0 ? '' : ` and ${spellInteger(paise)} Paise`} Only`;
};
