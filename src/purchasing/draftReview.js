import { MAX_AMOUNT_PAISE } from '../domain/money';
import { calculatePurchaseTotals } from '../domain/purchaseTotals';

import { MAX_LINE_COUNT } from './draft';
import { getPricing } from './lineReview';

const isValidAmount = amountPaise =>
  amountPaise === null || (amountPaise >= 0 && amountPaise <= MAX_AMOUNT_PAISE);

/** Totals the lines that have a quantity and a rate. An invalid amount counts as blank. */
export const calculateDraftTotals = ({ lines, footerDiscountPaise, printedTotalPaise }) => {
  const validPrintedPaise = isValidAmount(printedTotalPaise) ? printedTotalPaise : null;
  const totals = calculatePurchaseTotals({
    lines: lines.map(getPricing).filter(Boolean),
    footerDiscountPaise: isValidAmount(footerDiscountPaise) ? (footerDiscountPaise ?? 0) : 0,
    printedTotalPaise: validPrintedPaise,
  });
  const differencePaise = validPrintedPaise === null ? null : totals.totalPaise - validPrintedPaise;
  return { ...totals, differencePaise };
};

/** Returns the message key of each field of the draft, lines' cells aside, that blocks saving. */
export const findDraftErrors = (draft, totals, today) => {
  const isDiscountValid =
    isValidAmount(draft.footerDiscountPaise) && draft.footerDiscountPaise <= totals.subtotalPaise;
  const errors = {
    supplierId: draft.supplierId === null && 'purchases:errors.missingSupplier',
    invoiceNo: draft.invoiceNo.trim() === '' && 'purchases:errors.missingInvoiceNo',
    invoiceDate:
      (draft.invoiceDate === null && 'purchases:errors.missingDate') ||
      (draft.invoiceDate > today && 'purchases:errors.futureDate'),
    lines:
      (draft.lines.length === 0 && 'purchases:errors.missingLines') ||
      (draft.lines.length > MAX_LINE_COUNT && 'purchases:errors.tooManyLines') ||
      (totals.totalPaise > MAX_AMOUNT_PAISE && 'purchases:errors.totalTooLarge'),
    footerDiscountPaise: !isDiscountValid && 'purchases:errors.invalidDiscount',
    printedTotalPaise: !isValidAmount(draft.printedTotalPaise) && 'purchases:errors.invalidTotal',
  };
  return Object.fromEntries(Object.entries(errors).filter(([, key]) => key));
};
