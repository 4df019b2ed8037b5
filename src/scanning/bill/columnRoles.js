import { sumValues } from '../../domain/collections';
import { isProductOf } from '../../parsing/lineArithmetic';
import { resolveGstRate } from '../../parsing/numbers';
import { parsePack } from '../../parsing/packs';
import { findMaximum, findMinimum, getMatchRatio } from '../statistics';
import {
  isDateText,
  isDecimalText,
  readAmountPaise,
  readBasisPoints,
  readQuantity,
  repairNumber,
} from './cellValues';
import { getItemText, listColumnTexts, listItemCells } from './itemCells';

const TAX_RATE_FIELDS = ['gstRate', 'cgstRate', 'sgstRate', 'igstRate'];
const SCHEME_KEYS = ['sch', 'scheme', 'scm', 'deal'];
// A column found by content alone must agree with the arithmetic of this share of the items.
const MIN_AGREEMENT = 0.6;

const isTaxRateText = text =>
  /%|EXEMPT/i.test(text) ||
  text
    .split(/[ /+]/)
    .map(repairNumber)
    .some(part =>
      [{ gstRate: part }, { cgstRate: part }].some(cells => resolveGstRate(cells) !== null)
    );

const isCountOrBlank = text => /^(?:\d{1,3}|-)?$/.test(text);

/** Corrects the field of a column whose header has two meanings, by the values below it. */
const resolveField = (column, index, { columns, items }) => {
  const texts = listColumnTexts(items, column);
  const nonZeroTexts = texts.filter(text => /[1-9]/.test(text));
  if (TAX_RATE_FIELDS.includes(column.field)) {
    const hasRateValues =
      getMatchRatio(items, item =>
        listItemCells(item, column).some(
          cell => /[1-9]/.test(cell.text) && isTaxRateText(cell.text)
        )
      ) >=
      nonZeroTexts.length / items.length / 2;
    return hasRateValues ? column.field : 'taxAmount';
  }
  if (SCHEME_KEYS.includes(column.key)) {
    const hasFreeColumn = columns.some(
      other => other.field === 'freeQuantity' && !SCHEME_KEYS.includes(other.key)
    );
    const quantityTexts = listColumnTexts(
      items,
      columns.find(other => other.field === 'quantity')
    );
    const hasPercentageValues =
      getMatchRatio(nonZeroTexts, text => isDecimalText(text) || text.includes('%')) > 0.5 &&
      (hasFreeColumn || !quantityTexts.some(isDecimalText));
    return hasPercentageValues ? 'schemeDiscount' : column.field;
  }
  // In `SGST Value CGST Value Amount`, each `Value` belongs to the tax before it.
  const isFollowedByAmount = columns
    .slice(index + 1)
    .some(other => ['amount', 'netAmount'].includes(other.field));
  if (
    ['value', 'amt', 'amount'].includes(column.key) &&
    isFollowedByAmount &&
    /^[cs]gstRate$/.test(columns[index - 1]?.field) &&
    columns[index + 1].key !== 'net'
  ) {
    return 'taxAmountOrAmount';
  }
  if (column.field === 'manufacturer' && getMatchRatio(texts, isDateText) > 0.5) {
    return 'manufactureDate';
  }
  return column.field === 'unit' &&
    getMatchRatio(texts, text => /\d/.test(text) && parsePack(text)) > 0.5
    ? 'pack'
    : column.field;
};

/** Returns the share of `items` whose amount is quantity × rate, less at most the discount. */
const measureAgreement = (
  items,
  { quantity, rate, amount },
  { discountColumns, discountAmountColumns }
) =>
  getMatchRatio(items, item => {
    const count = readQuantity(getItemText(item, quantity))?.quantity;
    const ratePaise = readAmountPaise(getItemText(item, rate));
    const amountPaise = readAmountPaise(getItemText(item, amount));
    const factors = discountColumns.reduce(
      (products, column) =>
        products.flatMap(factor => [
          factor,
          factor * (1 - readBasisPoints(getItemText(item, column)) / 10000),
        ]),
      [1]
    );
    const discountPaise = sumValues(
      discountAmountColumns.map(column => readAmountPaise(getItemText(item, column)) ?? 0)
    );
    return (
      count > 0 &&
      ratePaise > 0 &&
      (factors.some(factor => isProductOf(amountPaise, count, ratePaise, factor)) ||
        (discountPaise > 0 && isProductOf(amountPaise + discountPaise, count, ratePaise, 1)))
    );
  });

/** Chooses among several quantity, rate and amount columns the three that multiply out. */
const chooseFigureColumns = (items, listColumns) => {
  const listCandidates = (...fields) => [
    ...listColumns(...fields),
    ...(listColumns(fields[0]).length === 0 ? listColumns('unknown') : []),
    undefined,
  ];
  const discountColumns = listColumns('discount', 'schemeDiscount');
  const discountAmountColumns = listColumns('discountAmount');
  const triples = listCandidates('quantity', 'totalQuantity').flatMap(quantity =>
    listCandidates('rate', 'otherRate').flatMap(rate =>
      listCandidates('amount', 'taxAmountOrAmount', 'netAmount').map(amount => ({
        quantity,
        rate,
        amount,
      }))
    )
  );
  return findMaximum(triples, triple => {
    const columns = Object.values(triple);
    const agreement =
      new Set(columns).size === 3
        ? measureAgreement(items, triple, { discountColumns, discountAmountColumns })
        : 0;
    if (columns.some(column => column?.field === 'unknown') && agreement < MIN_AGREEMENT) {
      return -1;
    }
    // A net rate times the quantity is the net amount too, but it includes discount and GST.
    return (
      agreement - (triple.rate?.field === 'otherRate' && listColumns('rate').length > 0 ? 1 : 0)
    );
  });
};

/** Finds an unread header's column among the unknown ones by the look of its values. */
const inferColumn = (items, unknownColumns, isValue) => {
  const candidates = unknownColumns.filter(
    column =>
      getMatchRatio(items, item => isValue(getItemText(item, column), item)) >= MIN_AGREEMENT
  );
  return findMinimum(candidates, column => column.left);
};

/**
 * Decides which column of `table` gives each field.
 *
 * @returns {object} A column, or undefined, per field; lists for `amounts`, `mrps`, `discounts`,
 *   `discountAmounts` and `taxAmounts`. A column whose `field` is `unknown` was guessed.
 */
export const assignColumnRoles = table => {
  const { columns, items } = table;
  const fields = columns.map((column, index) => resolveField(column, index, table));
  const listColumns = (...requestedFields) =>
    requestedFields.flatMap(field =>
      columns
        .filter(
          (column, index) => fields[index] === field && listColumnTexts(items, column).length > 0
        )
        .sort((first, second) => first.rank - second.rank)
    );
  const { quantity, rate, amount } = chooseFigureColumns(items, listColumns);
  const unknownColumns = listColumns('unknown').filter(
    column => ![quantity, rate, amount].includes(column)
  );
  const findColumn = (field, isValue) =>
    listColumns(field)[0] ??
    (isValue && !fields.includes(field) ? inferColumn(items, unknownColumns, isValue) : undefined);
  const isAboveRate = (text, item) =>
    isDecimalText(text) && readAmountPaise(text) > readAmountPaise(getItemText(item, rate));
  const isAfterQuantity = column =>
    columns[columns.indexOf(column) - 1] === quantity && quantity !== undefined;
  return {
    name: findColumn('name', text => /[A-Za-z]{4}.* /.test(text)),
    batchNo: findColumn('batchNo', text => /^(?=.*\d{3})(?=.*[A-Z])[A-Z\d -]{4,}$/.test(text)),
    mrps: [...new Set([findColumn('mrp', isAboveRate), ...listColumns('mrp', 'oldMrp')])].filter(
      Boolean
    ),
    ...Object.fromEntries(
      ['manufacturer', 'pack', 'hsn', 'expiry', ...TAX_RATE_FIELDS].map(field => [
        field,
        findColumn(field),
      ])
    ),
    quantity,
    freeQuantity: fields.includes('freeQuantity')
      ? findColumn('freeQuantity')
      : inferColumn(items, unknownColumns.filter(isAfterQuantity), isCountOrBlank),
    rate,
    amounts: [...new Set([amount, ...listColumns('amount', 'netAmount')])]
      .filter(
        column => column === amount || fields[columns.indexOf(column)] !== 'taxAmountOrAmount'
      )
      .filter(Boolean),
    discounts: listColumns('schemeDiscount', 'discount'),
    discountAmounts: listColumns('discountAmount'),
    taxAmounts: listColumns('taxAmount', 'taxAmountOrAmount').filter(column => column !== amount),
    unknownColumns,
  };
};
