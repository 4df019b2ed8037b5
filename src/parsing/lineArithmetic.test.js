import { checkLineArithmetic } from './lineArithmetic';
import { createParsedLine } from './parsedBill';

const checkLine = fields =>
  checkLineArithmetic(
    createParsedLine({
      quantity: 3,
      ratePaise: 11810,
      mrpPaise: 15500,
      gstRate: 5,
      discountBasisPoints: 1000,
      printedAmountPaise: 35430,
      ...fields,
    })
  );

test.each([35430, 31887, 33481])('an amount of %p agrees with the line', printedAmountPaise => {
  expect(checkLine({ printedAmountPaise }).lowConfidenceFields).toEqual([]);
});

test('a misread quantity is flagged with the quantity that gives the amount', () => {
  expect(checkLine({ quantity: 8 }).reasons).toEqual({
    quantity: {
      key: 'scanning:reasons.quantityMismatch',
      values: { quantity: 8, rate: '118.10', amount: '354.30', suggestedQuantity: 3 },
    },
  });
});

test('a misread rate flags both factors', () => {
  expect(checkLine({ ratePaise: 11310 }).lowConfidenceFields).toEqual(['quantity', 'ratePaise']);
});

test('a rate above the MRP flags both prices', () => {
  expect(checkLine({ mrpPaise: 5500 }).lowConfidenceFields).toEqual(['mrpPaise', 'ratePaise']);
});
