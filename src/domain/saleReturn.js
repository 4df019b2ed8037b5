import { sliceLineFigures } from './billTotals';
import { RuleError } from './errors';
import { isIntegerInRange } from './integers';
import { roundToRupee, sumField } from './money';

/**
 * One printed line of a bill to take back.
 *
 * @typedef {{position: number, quantity: number, isRestocked: boolean}} ReturnItem
 */

export const countReturnableUnits = line => line.quantity - line.returnedQuantity;

/** Spreads `item` over the `billLines` rows of its position, one row per batch row sold. */
const sliceItem = (billLines, { position, quantity, isRestocked }) => {
  const soldLines = billLines.filter(line => line.position === position);
  const returnableQuantity =
    sumField(soldLines, 'quantity') - sumField(soldLines, 'returnedQuantity');
  if (!isIntegerInRange(quantity, 0, returnableQuantity)) {
    throw new RuleError('returns:errors.aboveReturnable', { name: soldLines[0]?.name });
  }
  let remainingQuantity = quantity;
  return soldLines
    .map(line => {
      const sliceQuantity = Math.min(remainingQuantity, countReturnableUnits(line));
      remainingQuantity -= sliceQuantity;
      return {
        billLineId: line.id,
        quantity: sliceQuantity,
        isRestocked,
        ...sliceLineFigures(line, line.returnedQuantity, sliceQuantity),
      };
    })
    .filter(slice => slice.quantity > 0);
};

/**
 * Returns the figures and `lines` of a credit note for `items`, which have distinct positions.
 * Each of `billLines` has its `returnedQuantity`. The total goes against `duesPaise` first.
 *
 * The total is the step in the rupee-rounded value of all units returned so far. A bill's total is
 * rounded the same way, so its returns never exceed it, and sum to it once every unit is back.
 */
export const calculateSaleReturn = ({ billLines, items, duesPaise }) => {
  const lines = items.flatMap(item => sliceItem(billLines, item));
  const earlierSlices = billLines.map(line => sliceLineFigures(line, 0, line.returnedQuantity));
  const earlierGrossPaise = sumField(earlierSlices, 'grossPaise');
  const totalPaise =
    roundToRupee(earlierGrossPaise + sumField(lines, 'grossPaise')) -
    roundToRupee(earlierGrossPaise);
  const taxablePaise = sumField(lines, 'taxablePaise');
  const cgstPaise = sumField(lines, 'cgstPaise');
  const sgstPaise = sumField(lines, 'sgstPaise');
  const creditedPaise = Math.min(Math.max(duesPaise, 0), totalPaise);
  return {
    taxablePaise,
    cgstPaise,
    sgstPaise,
    roundOffPaise: totalPaise - taxablePaise - cgstPaise - sgstPaise,
    totalPaise,
    creditedPaise,
    refundPaise: totalPaise - creditedPaise,
    lines,
  };
};

/** Returns one line per `position`, with its `billLineIds` and its units sold and returned. */
export const mergeReturnableLines = billLines =>
  [...new Set(billLines.map(line => line.position))].map(position => {
    const soldLines = billLines.filter(line => line.position === position);
    return {
      ...soldLines[0],
      billLineIds: soldLines.map(line => line.id),
      quantity: sumField(soldLines, 'quantity'),
      returnedQuantity: sumField(soldLines, 'returnedQuantity'),
    };
  });
