import { sumValues } from './collections';
import {
  BASIS_POINTS_PER_WHOLE,
  PAISE_PER_RUPEE,
  allocateAmount,
  roundToRupee,
  scaleAmount,
  sumField,
} from './money';

// Suppliers split a free-goods scheme into fractions of a pack, as in `2.750 + .250`.
const MILLIPACKS_PER_PACK = 1000;

const toMillipacks = packCount => Math.round(packCount * MILLIPACKS_PER_PACK);

const countMillipacks = line => toMillipacks(line.packCount) + toMillipacks(line.freePackCount);

/** Returns the base units that `line` delivers. A valid line delivers a whole number. */
export const getReceivedQuantity = line =>
  (countMillipacks(line) * line.unitsPerPack) / MILLIPACKS_PER_PACK;

/** Returns the base units that a stored line adds to its batch. */
export const getQuantityDelta = line => getReceivedQuantity(line) - line.attachedQuantity;

/** Returns quantity × rate, less the line's own discount. */
export const calculateLineAmount = ({ packCount, ratePaise, discountBasisPoints }) =>
  scaleAmount(
    ratePaise,
    toMillipacks(packCount) * (BASIS_POINTS_PER_WHOLE - discountBasisPoints),
    MILLIPACKS_PER_PACK * BASIS_POINTS_PER_WHOLE
  );

/**
 * Rates exclude GST. The footer discount is spread over the lines before tax. The total is rounded
 * to the rupee, unless `printedTotalPaise` differs from the exact sum by rounding alone.
 */
export const calculatePurchaseTotals = ({ lines, footerDiscountPaise, printedTotalPaise }) => {
  const amounts = lines.map(calculateLineAmount);
  const subtotalPaise = sumValues(amounts);
  const discounts = allocateAmount(Math.min(footerDiscountPaise, subtotalPaise), amounts);
  const lineTotals = amounts.map((amountPaise, index) => {
    const taxablePaise = amountPaise - discounts[index];
    const taxPaise = scaleAmount(taxablePaise, lines[index].gstRate, 100);
    return { amountPaise, taxablePaise, taxPaise };
  });
  const taxablePaise = sumField(lineTotals, 'taxablePaise');
  const taxPaise = sumField(lineTotals, 'taxPaise');
  const exactPaise = taxablePaise + taxPaise;
  const matchesPrintedTotal =
    printedTotalPaise !== null && Math.abs(printedTotalPaise - exactPaise) < PAISE_PER_RUPEE;
  const totalPaise = matchesPrintedTotal ? printedTotalPaise : roundToRupee(exactPaise);
  return {
    subtotalPaise,
    taxablePaise,
    taxPaise,
    roundOffPaise: totalPaise - exactPaise,
    totalPaise,
    lines: lineTotals,
  };
};

/** Spreads `amountPaise` over the billed and free packs of `line`. */
export const calculatePackCost = (line, amountPaise) =>
  scaleAmount(amountPaise, MILLIPACKS_PER_PACK, countMillipacks(line));

/** Returns each line's net cost per pack. A composition dealer cannot claim GST, so it is a cost. */
export const calculatePurchaseRates = (purchase, gstScheme) =>
  calculatePurchaseTotals(purchase).lines.map(({ taxablePaise, taxPaise }, index) =>
    calculatePackCost(
      purchase.lines[index],
      gstScheme === 'composition' ? taxablePaise + taxPaise : taxablePaise
    )
  );
