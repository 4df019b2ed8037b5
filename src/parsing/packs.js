import { MAX_UNITS_PER_PACK } from '../domain/quantity';

const MEASURE = '(?:ML|LTR?|L|GMS?|GRAMS?|G|KG|MD|MDI|DOSES?|CM|MTR|INCH)';
const COUNT_UNIT = '(?:[\'`’‘",]?\\s?S|TAB(?:LET)?S?|CAP(?:SULE)?S?|T|C|PCS?|NOS?|N)';
const MEASURE_PATTERN = new RegExp(`\\d\\s*${MEASURE}\\b`);
// In `1X10` and `10X15` the last factor is the strip, on which the MRP is printed.
const COUNT_PATTERN = new RegExp(
  `^(?:\\d+\\s*[X*×]\\s*)*(\\d+)\\s*(?:${COUNT_UNIT}\\b.*|['\`’])?$`
);
const DESCRIBED_COUNT_PATTERN = /\bOF\s+(\d+)\s*(?:[A-Z]+\s+)*(?:TAB|CAP)/;
const TRAILING_PACK_PATTERN = new RegExp(
  `^(.*[A-Z].*?)\\s+\\(?(\\d+\\s*[X*×]\\s*\\d+(?:\\s*${COUNT_UNIT})?|\\d+\\s?['\`’]?\\s?S|\\d+(?:\\.\\d+)?\\s*(?:ML|GMS?))\\)?$`,
  'i'
);

const CONTAINER_PATTERNS = [
  ['vial', /\b(?:INJ|INJECTION|VIAL|AMP|AMPOULE)\b/],
  ['tube', /\b(?:TUBE|CREAM|OINT|OINTMENT)\b/],
  ['bottle', /\b(?:BOTTLE|BTL|SYP|SYRUP|SUSP|SUSPENSION|DROPS?|LOTION)\b|\d\s*ML\b/],
  ['tube', /\bGEL\b/],
  ['box', /\bBOX\b/],
];

const describeCountedPack = (unitsPerPack, description) => {
  if (/(?:\b|\d)(?:CAP|CAPS|CAPSULES?)\b/.test(description)) {
    return { unitsPerPack, packUnit: 'strip', looseUnit: 'capsule' };
  }
  const isNonTabletProduct =
    !/TAB/.test(description) &&
    /(?:\b|\d)(?:PCS?|BOX|INJ|VIAL|AMP|SACHETS?|PADS?|DIAPERS?|CONDOMS?|MASKS?|RESPULES?)\b/.test(
      description
    );
  return isNonTabletProduct
    ? { unitsPerPack, packUnit: 'box', looseUnit: 'piece' }
    : { unitsPerPack, packUnit: 'strip', looseUnit: 'tablet' };
};

const describeSinglePack = description => ({
  unitsPerPack: 1,
  packUnit: CONTAINER_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? 'piece',
  looseUnit: 'piece',
});

/**
 * Parses a pack such as `10'S`, `1X10`, `15TAB` or `60 ML`. The item's `name` only chooses among
 * the unit names. A volume or weight is one unit.
 *
 * @returns {{unitsPerPack: number, packUnit: string, looseUnit: string}|null}
 */
export const parsePack = (value, name = '') => {
  const text = String(value ?? '')
    .trim()
    .toUpperCase();
  const description = `${text} ${name.toUpperCase()}`;
  if (
    MEASURE_PATTERN.test(text) ||
    /^(?:1\s*)?(?:VIAL|AMP|TUBE|BOTTLE|BTL|PCS?|PIECE|UNIT|KIT|EACH)\b/.test(text)
  ) {
    return describeSinglePack(description);
  }
  const count = Number((COUNT_PATTERN.exec(text) ?? DESCRIBED_COUNT_PATTERN.exec(text))?.[1]);
  if (!(count >= 1 && count <= MAX_UNITS_PER_PACK)) {
    return null;
  }
  const singlePack = describeSinglePack(description);
  // A syrup's `1X100` is its volume.
  const isContainer =
    ['bottle', 'tube'].includes(singlePack.packUnit) && !/TAB|CAP/.test(description);
  return count === 1 || isContainer ? singlePack : describeCountedPack(count, description);
};

/**
 * Splits `AMLORIN 5 TABLET 15 S` into `{name: 'AMLORIN 5 TABLET', pack: '15 S'}`. `pack` is null
 * if the text does not end in one; `DOLO 650 TAB` ends in a strength, not a pack.
 */
export const splitTrailingPack = text => {
  const collapsedText = text.trim().replace(/\s+/g, ' ');
  const match = TRAILING_PACK_PATTERN.exec(collapsedText);
  return match ? { name: match[1], pack: match[2] } : { name: collapsedText, pack: null };
};
