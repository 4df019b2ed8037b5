import { BASIS_POINTS_PER_WHOLE } from '../domain/money';
import { checkLineArithmetic } from '../parsing/lineArithmetic';
import { compoundDiscounts, parseBasisPoints, parseDecimal } from '../parsing/numbers';

import { GST_FIELDS, findPackUnits, parseItemLine, parseMoneyText } from './itemLines';
import { flagUnreadableTexts, parseFieldText, withNumberSpellings } from './records';

const parseFreeQuantity = text => {
  const quantity = withNumberSpellings(parseDecimal)(text);
  return quantity >= 0 ? quantity : null;
};

/** Takes the percentages if there are any, and otherwise the discount's amount. */
const parseDiscount = (texts, line, unreadableTexts) => {
  const basisPoints = compoundDiscounts(
    [texts.schemeDiscount, texts.discount].map(text =>
      parseFieldText(
        unreadableTexts,
        'discountBasisPoints',
        text,
        withNumberSpellings(parseBasisPoints)
      )
    )
  );
  const share = parseMoneyText(texts.discountAmount ?? '') / (line.quantity * line.ratePaise);
  return basisPoints === 0 && share > 0 && share <= 1
    ? Math.round(share * BASIS_POINTS_PER_WHOLE)
    : basisPoints;
};

/**
 * Parses one row of a purchase file to a `ParsedLine` that also has `taxPaise`, and `texts` for the
 * invoice's fields.
 */
export const parsePurchaseLine = (texts, dateOrder) => {
  const unreadableTexts = {};
  const unitsPerPack = findPackUnits(texts)?.unitsPerPack ?? null;
  const line = parseItemLine(texts, { dateOrder, unitsPerPack, unreadableTexts });
  if (line.quantity < 0) {
    unreadableTexts.quantity = texts.quantity;
  }
  const freeQuantity = parseFieldText(
    unreadableTexts,
    'freeQuantity',
    texts.freeQuantity,
    parseFreeQuantity
  );
  const pricedLine = {
    ...line,
    freeQuantity: freeQuantity || line.freeQuantity,
    discountBasisPoints: parseDiscount(texts, line, unreadableTexts),
    // Some programs leave the amount column at zero on every line.
    printedAmountPaise: parseMoneyText(texts.amount || texts.netAmount || '') || null,
    taxPaise: parseMoneyText(texts.taxAmount ?? ''),
    texts,
  };
  return checkLineArithmetic(flagUnreadableTexts(pricedLine, unreadableTexts));
};

/**
 * Sets the rate of lines whose GST cell is blank to 0: distributors leave it so for a nil-rated
 * item. The file must show that no tax was charged, or that it does state rates on other lines.
 */
export const fillNilRates = (lines, columnIndexes) => {
  const hasEvidence = 'taxAmount' in columnIndexes || lines.some(line => line.gstRate !== null);
  const hasRateColumn = GST_FIELDS.some(field => field in columnIndexes);
  const isNilRated = line => line.gstRate === null && !line.reasons.gstRate && !line.taxPaise;
  return lines.map(line =>
    hasRateColumn && hasEvidence && isNilRated(line) ? { ...line, gstRate: 0 } : line
  );
};
