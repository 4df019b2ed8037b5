import {
  BASIS_POINTS_PER_WHOLE,
  allocateAmount,
  roundToRupee,
  scaleAmount,
  sumField,
} from './money';

const mapFigures = getFigure => ({
  grossPaise: getFigure('grossPaise'),
  taxablePaise: getFigure('taxablePaise'),
  cgstPaise: getFigure('cgstPaise'),
  sgstPaise: getFigure('sgstPaise'),
});

const calculateLineSubtotal = line => scaleAmount(line.mrpPaise, line.quantity, line.unitsPerPack);

/** Returns a line's tax-inclusive amount after its own discount. */
export const calculateLineGross = ({ mrpPaise, quantity, unitsPerPack, discountBasisPoints }) =>
  scaleAmount(
    mrpPaise,
    quantity * (BASIS_POINTS_PER_WHOLE - discountBasisPoints),
    unitsPerPack * BASIS_POINTS_PER_WHOLE
  );

export const sumGross = lines => lines.reduce((sum, line) => sum + calculateLineGross(line), 0);

const extractTax = (grossPaise, gstRate) => {
  const halfTaxPaise = scaleAmount(grossPaise, gstRate, 2 * (100 + gstRate));
  return {
    grossPaise,
    taxablePaise: scaleAmount(grossPaise, 100, 100 + gstRate),
    cgstPaise: halfTaxPaise,
    sgstPaise: halfTaxPaise,
  };
};

/**
 * Returns a bill's figures, with each line's in `lines`. `billDiscountPaise` is spread over the
 * lines before tax. `roundOffPaise` absorbs all rounding, so the tax summary sums to the total.
 */
export const calculateBillTotals = (lines, billDiscountPaise = 0) => {
  const grossAmounts = lines.map(calculateLineGross);
  const discountShares = allocateAmount(billDiscountPaise, grossAmounts);
  const lineFigures = lines.map((line, index) =>
    extractTax(grossAmounts[index] - discountShares[index], line.gstRate)
  );
  const { grossPaise, taxablePaise, cgstPaise, sgstPaise } = mapFigures(field =>
    sumField(lineFigures, field)
  );
  const subtotalPaise = lines.reduce((sum, line) => sum + calculateLineSubtotal(line), 0);
  const totalPaise = roundToRupee(grossPaise);
  return {
    subtotalPaise,
    discountPaise: subtotalPaise - grossPaise,
    taxablePaise,
    cgstPaise,
    sgstPaise,
    roundOffPaise: totalPaise - taxablePaise - cgstPaise - sgstPaise,
    totalPaise,
    lines: lineFigures,
  };
};

/** Returns the margin of a saved line, or null when its cost is unknown. */
export const calculateLineMargin = ({ taxablePaise, costAtSalePaise, quantity, unitsPerPack }) =>
  costAtSalePaise === null
    ? null
    : taxablePaise - scaleAmount(costAtSalePaise, quantity, unitsPerPack);

/**
 * Returns the figures of `quantity` units of `line`, starting after `startQuantity` units.
 * Rounding is cumulative, so consecutive slices sum exactly to the line.
 */
export const sliceLineFigures = (line, startQuantity, quantity) =>
  mapFigures(
    field =>
      scaleAmount(line[field], startQuantity + quantity, line.quantity) -
      scaleAmount(line[field], startQuantity, line.quantity)
  );

/** Returns one line per `position`: a cart line is saved as one row per batch row that it spans. */
export const mergeBillLines = billLines => {
  const linesByPosition = new Map();
  for (const line of billLines) {
    const previous = linesByPosition.get(line.position);
    linesByPosition.set(
      line.position,
      previous
        ? {
            ...previous,
            ...mapFigures(field => previous[field] + line[field]),
            quantity: previous.quantity + line.quantity,
          }
        : line
    );
  }
  return [...linesByPosition.values()];
};
