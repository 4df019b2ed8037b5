import { sumValues } from '../../domain/collections';
import { GST_RATES } from '../../domain/gst';
import { BASIS_POINTS_PER_WHOLE } from '../../domain/money';
import { inferQuantity, isProductOf } from '../../parsing/lineArithmetic';
import { compoundDiscounts, resolveGstRate } from '../../parsing/numbers';
import { flagField } from '../../parsing/parsedBill';
import { readAmountPaise, readBasisPoints, readQuantity, repairNumber } from './cellValues';
import { getItemText, listItemCells } from './itemCells';

const TAX_TOLERANCE_PAISE = 3;
const TAX_RATE_FIELDS = ['gstRate', 'cgstRate', 'sgstRate', 'igstRate'];

const readAmounts = (item, columns) =>
  columns
    .map(column => readAmountPaise(getItemText(item, column)))
    .filter(amount => amount !== null);

const readQuantities = (item, roles) => {
  const [cell, lowerCell] = listItemCells(item, roles.quantity);
  const counts = readQuantity(cell?.text ?? '');
  const freeText = getItemText(item, roles.freeQuantity) || (lowerCell?.text ?? '');
  const freeCounts = readQuantity(freeText);
  const isFreeOnly = !cell && freeCounts?.quantity > 0 && readAmounts(item, roles.amounts)[0] === 0;
  const quantity = isFreeOnly ? 0 : (counts?.quantity ?? null);
  if (counts && counts.freeQuantity !== null) {
    return { quantity, freeQuantity: counts.freeQuantity };
  }
  // In a scheme column, `10+1` is the offer and not the number of packs given.
  if (freeCounts?.freeQuantity && freeCounts.quantity > 0) {
    const freeQuantity = Math.floor(quantity / freeCounts.quantity) * freeCounts.freeQuantity;
    return { quantity, freeQuantity, isFreeUncertain: true };
  }
  const freeQuantity = freeCounts?.quantity ?? 0;
  return {
    quantity,
    freeQuantity,
    isFreeUncertain:
      (freeText !== '' && !freeCounts) ||
      (quantity > 0 && freeQuantity > quantity) ||
      Boolean(lowerCell),
  };
};

const readPrintedGstRate = (item, roles) => {
  const readRateText = field => {
    const parts = listItemCells(item, roles[field])
      .map(cell => cell.text)
      .join(' ')
      .replace(/ ([%+]) ?/g, '$1')
      .replace(/^(\d+) (\d\d)$/, '$1.$2')

      .split(field === 'gstRate' ? ' ' : /[ /+]/)
      .map(repairNumber);
    return (
      parts.find(part => part.includes('%')) ??
      parts.find(part => resolveGstRate({ [field]: part }) !== null) ??
      parts[0]
    );
  };
  const texts = Object.fromEntries(TAX_RATE_FIELDS.map(field => [field, readRateText(field)]));
  // One legible half is enough where the other is garbled.
  return (
    resolveGstRate(texts) ??
    (texts.cgstRate && texts.sgstRate ? null : resolveGstRate({ cgstRate: texts.gstRate }))
  );
};

/** Returns the discounts in basis points. A column headed only `Disc` may hold rupees instead. */
const readDiscounts = (item, roles, grossPaise, amounts) => {
  const toBasisPoints = amountPaise =>
    grossPaise > amountPaise
      ? Math.round((BASIS_POINTS_PER_WHOLE * amountPaise) / grossPaise)
      : null;
  const discounts = roles.discounts.map(column => {
    // A cell may give both, as in `9.70 (5%)`, on one row or two.
    const text =
      /[\d.]+ ?%/.exec(
        listItemCells(item, column)
          .map(cell => cell.text)
          .join(' ')
      )?.[0] ?? getItemText(item, column);
    const amountPaise = readAmountPaise(text);
    const isAmount =
      amountPaise > 0 &&
      !column.key.includes('%') &&
      (readBasisPoints(text) === null ||
        amounts.some(amount => Math.abs(grossPaise - amountPaise - amount) <= 1));
    return text === '' ? 0 : isAmount ? toBasisPoints(amountPaise) : readBasisPoints(text);
  });
  const hasPercentages = discounts.some(discount => discount !== 0);
  return hasPercentages
    ? discounts
    : [toBasisPoints(sumValues(readAmounts(item, roles.discountAmounts))) ?? 0];
};

/** Returns each product of a subset of `discounts`: bills differ in which the amount includes. */
const listDiscountFactors = discounts =>
  discounts.reduce(
    (factors, discount) =>
      factors.flatMap(factor => [factor, factor * (1 - discount / BASIS_POINTS_PER_WHOLE)]),
    [1]
  );

/** Returns the legal rates that the printed tax amounts, or the amount with tax, fit. */
const listImpliedGstRates = (taxablePaise, taxAmounts, amounts) => {
  const isClose = (first, second) =>
    Math.abs(first - second) <= TAX_TOLERANCE_PAISE + taxablePaise / 20000;
  const nonZeroTaxes = taxAmounts.filter(amount => amount > 0);
  return GST_RATES.filter(rate => {
    const taxPaise = (taxablePaise * rate) / 100;
    return rate > 0
      ? isClose(sumValues(nonZeroTaxes), taxPaise) ||
          amounts.some(amount => isClose(amount, taxablePaise + taxPaise))
      : taxAmounts.length > 0 && nonZeroTaxes.length === 0;
  });
};

const flagUnless = (line, isSound, field, reason) =>
  isSound ? line : flagField(line, field, `scanning:reasons.${reason}`);

/**
 * Reads the quantities, rate, discount and GST of `item` into `textLine`.
 *
 * @returns {{line: object, isVerified: boolean}} `isVerified` if they give a printed amount.
 */
export const readLineFigures = (textLine, item, roles) => {
  const { isFreeUncertain, ...quantities } = readQuantities(item, roles);
  const amounts = readAmounts(item, roles.amounts);
  const rateText = getItemText(item, roles.rate);
  const printedRatePaise = readAmountPaise(rateText);
  const printedGstRate = readPrintedGstRate(item, roles);

  const createCandidate = ratePaise => {
    const grossPaise = quantities.quantity * ratePaise;
    const discounts = readDiscounts(item, roles, grossPaise, amounts);
    const taxFactors = (printedGstRate === null ? GST_RATES : [0, printedGstRate]).map(
      rate => 1 + rate / 100
    );
    const factors = listDiscountFactors(discounts).flatMap(factor =>
      taxFactors.map(taxFactor => factor * taxFactor)
    );
    const isVerified =
      ratePaise !== null &&
      quantities.quantity !== null &&
      amounts.some(amount =>
        factors.some(factor => isProductOf(amount, quantities.quantity, ratePaise, factor))
      );
    return { ratePaise, grossPaise, discounts, isVerified };
  };
  // A rate without a decimal point may have lost it.
  const candidates = [
    printedRatePaise,
    ...(/^\d{3,}$/.test(rateText) && printedRatePaise ? [printedRatePaise / 100] : []),
  ].map(createCandidate);
  const { ratePaise, grossPaise, discounts, isVerified } =
    candidates.find(candidate => candidate.isVerified) ?? candidates[0];

  const discountBasisPoints = compoundDiscounts(discounts);
  const taxablePaise = grossPaise * (1 - discountBasisPoints / BASIS_POINTS_PER_WHOLE);
  const impliedRates = isVerified
    ? listImpliedGstRates(taxablePaise, readAmounts(item, roles.taxAmounts), amounts)
    : [];
  const gstRate = printedGstRate ?? (impliedRates.length === 1 ? impliedRates[0] : null);

  let line = {
    ...textLine,
    ...quantities,
    ratePaise,
    discountBasisPoints,
    gstRate,
    printedAmountPaise: amounts[0] ?? null,
  };
  line = flagUnless(line, !isFreeUncertain, 'freeQuantity', 'unclear');
  line = flagUnless(line, !discounts.includes(null), 'discountBasisPoints', 'unclear');
  line = flagUnless(
    line,
    roles.taxAmounts.length !== 2 || impliedRates.length === 0 || impliedRates.includes(gstRate),
    'gstRate',
    'taxMismatch'
  );
  const inferredQuantity =
    line.quantity === null && ratePaise > 0 && amounts.length > 0 ? inferQuantity(line) : undefined;
  if (inferredQuantity) {
    line = flagField(
      { ...line, quantity: inferredQuantity },
      'quantity',
      'scanning:reasons.calculated'
    );
  }
  return { line, isVerified };
};
