import { normalizeBatchNo } from '../domain/batches';
import { parseExpiry } from '../parsing/dates';
import { parseAmountPaise, parseQuantity, resolveGstRate } from '../parsing/numbers';
import { parsePack, splitTrailingPack } from '../parsing/packs';
import { createParsedLine } from '../parsing/parsedBill';

import { UNDECODED_CHARACTER, normalizeDateText, normalizeNumberText } from './cells';
import { memoize } from './memoize';
import { parseFieldText, withNumberSpellings } from './records';

// What a spreadsheet leaves of a batch number that it took for a number or a date.
const CONVERTED_BATCH_PATTERN = /^\d(?:\.\d+)?E\+\d+$|^20\d\d-\d\d-\d\d$/;
// `DOLO 650 TAB 15 TAB` ends in a pack, because the name before it already has the dosage form.
const REPEATED_FORM_PATTERN = /(?:TAB|CAP)[A-Z]*\.? (\d{1,3} ?(?:TAB|CAP)S?)$/i;
// Marg writes 2 strips and 6 tablets as `2:6`.
const LOOSE_QUANTITY_PATTERN = /^(-?)(\d+) ?: ?(\d+)$/;

export const GST_FIELDS = ['gstRate', 'cgstRate', 'sgstRate', 'igstRate'];

export const parseMoneyText = withNumberSpellings(parseAmountPaise);

const parsePrice = text => {
  const amountPaise = parseMoneyText(text);
  return amountPaise >= 0 ? amountPaise : null;
};

export const findPackInName = memoize(
  name => splitTrailingPack(name).pack ?? REPEATED_FORM_PATTERN.exec(name)?.[1] ?? null
);

const parsePackText = memoize((text, name) => (text ? parsePack(text, name) : null));

const parseExpiryText = memoize(parseExpiry);

/** Returns the first pack size that the pack column, the name or the unit column states. */
export const findPackUnits = ({ name = '', pack, unit }) =>
  parsePackText(pack, name) ??
  parsePackText(findPackInName(name), name) ??
  (/\d/.test(unit ?? '') ? parsePackText(unit, name) : null);

const parseFileQuantity = (text, unitsPerPack) => {
  const [, sign, packCount, looseCount] = LOOSE_QUANTITY_PATTERN.exec(text) ?? [];
  if (packCount === undefined) {
    return withNumberSpellings(parseQuantity)(text);
  }
  if (!unitsPerPack && Number(looseCount) > 0) {
    return null;
  }
  const quantity = Number(packCount) + looseCount / (unitsPerPack ?? 1);
  return { quantity: sign ? -quantity : quantity, freeQuantity: null };
};

const getExpiryText = ({ expiry = '', expiryMonth, expiryYear }) =>
  normalizeDateText(expiry) ||
  (expiryMonth && expiryYear ? normalizeDateText(`${expiryMonth}/${expiryYear}`) : '');

/** Columns headed CGST and SGST may hold amounts, and then the GST column alone decides. */
const parseRowGstRate = texts => {
  const [gstRate, cgstRate, sgstRate, igstRate] = GST_FIELDS.map(
    field => texts[field] && normalizeNumberText(texts[field])
  );
  const parts = { cgstRate, sgstRate, igstRate };
  return (
    resolveGstRate({ gstRate, ...parts }) ??
    (resolveGstRate(parts) === null ? resolveGstRate({ gstRate }) : null)
  );
};

/**
 * Parses the fields that stock and purchase files share, and adds the cells that it cannot read to
 * `unreadableTexts`.
 *
 * @returns {import('../parsing/parsedBill').ParsedLine}
 */
export const parseItemLine = (texts, { dateOrder, unitsPerPack, unreadableTexts }) => {
  const parseField = (field, text, parse) => parseFieldText(unreadableTexts, field, text, parse);
  const batchNo = normalizeBatchNo(texts.batchNo ?? '');
  if (CONVERTED_BATCH_PATTERN.test(batchNo) || batchNo.includes(UNDECODED_CHARACTER)) {
    unreadableTexts.batchNo = batchNo;
  }
  if (texts.name.includes(UNDECODED_CHARACTER)) {
    unreadableTexts.name = texts.name;
  }
  const counts = parseField('quantity', texts.quantity, text =>
    parseFileQuantity(text, unitsPerPack)
  );
  const gstText = texts[GST_FIELDS.find(field => texts[field])];
  return createParsedLine({
    name: texts.name || null,
    manufacturer: texts.manufacturer || null,
    pack: texts.pack || null,
    unitsPerPack,
    hsn: /^\d{4,8}$/.exec(texts.hsn?.replace(/[ ,]|\.0+$|\./g, '') ?? '')?.[0] ?? null,
    batchNo: batchNo || null,
    expiry: parseField('expiry', getExpiryText(texts), text => parseExpiryText(text, dateOrder)),
    quantity: counts?.quantity ?? null,
    freeQuantity: counts?.freeQuantity ?? 0,
    ratePaise: parseField('ratePaise', texts.rate, parsePrice),
    mrpPaise: parseField('mrpPaise', texts.mrp, parsePrice),
    gstRate: parseField('gstRate', gstText, () => parseRowGstRate(texts)),
  });
};
