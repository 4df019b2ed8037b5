import { GST_RATES } from '../../domain/gst';
import { parsePack } from '../../parsing/packs';
import {
  isBlankCell,
  isDateText,
  isDecimalText,
  isHsnText,
  readAmountPaise,
  readBasisPoints,
  readExpiry,
  readQuantity,
} from './cellValues';

// A cost says how unlike a field's values a text is: 0 is typical and MISMATCH_COST is impossible.
const MISMATCH_COST = 4;
const UNREADABLE_COST = 2.6;
const LEGAL_TAX_BASIS_POINTS = GST_RATES.flatMap(rate => [100 * rate, 50 * rate]);

const splitParts = text => text.split(' ');

const isForeignPart = part =>
  isDecimalText(part) || /^\d{6,}$/.test(part) || /^\d\d?\/\d\d$/.test(part);

const getUnreadableCost = text =>
  /^\S*\d\S*$/.test(text) ? UNREADABLE_COST : MISMATCH_COST * splitParts(text).length;

const getNameCost = text =>
  (/[A-Za-z\u0900-\u097F]/.test(text) ? 0 : 1.5) +
  2 * splitParts(text).filter(isForeignPart).length;

const getManufacturerCost = text => {
  if (isDateText(text)) {
    return 1;
  }
  return splitParts(text).filter(part => /\d.*\d|^\d+$/.test(part)).length * 2.5;
};

const getPackCost = text => {
  if (parsePack(text) && !/[A-Z]{2} \d/i.test(text)) {
    return /^\d+$/.test(text) ? 0.5 : -0.3;
  }
  return splitParts(text).length * (splitParts(text).some(isForeignPart) ? 3 : 1.3);
};

const getHsnCost = text => {
  if (!isHsnText(text.replace(/\./g, ''))) {
    return getUnreadableCost(text);
  }
  return /^3004\d\d$|^300\d$/.test(text) ? 0 : -0.1 * text.length + 0.2;
};

const getBatchCost = text => {
  const parts = splitParts(text);
  const foreignCount = parts.filter(
    part => isDecimalText(part) || /^\d\d?[/-]\d\d$/.test(part) || /['`]S$/i.test(part)
  ).length;
  return (
    (/\d/.test(text) ? 0 : 1) +
    (text.length < 3 ? 1.2 : 0) +
    0.8 * (parts.length - 1) +
    2.5 * foreignCount
  );
};

const getExpiryCost = text => {
  if (readExpiry(text) === null) {
    return getUnreadableCost(text);
  }
  if (/^\d+ \d|\d \d+$/.test(text)) {
    return MISMATCH_COST;
  }
  return /^[\d.]{1,6}$/.test(text) ? 0.8 : -1;
};

const getQuantityCost = text => {
  const counts = readQuantity(text);
  if (!counts) {
    return getUnreadableCost(text);
  }
  return (
    (counts.quantity > 9999 ? 3 : 0) +
    (/\.\d*[1-9]/.test(text) && !text.includes('+') ? 0.7 : 0) +
    (/[/A-Za-z]/.test(text) ? 1 : 0)
  );
};

const getMoneyCost = text => {
  if (readAmountPaise(text) === null) {
    return getUnreadableCost(text);
  }
  if (/[.,]\s?\w/.test(text)) {
    return 0;
  }
  return /^\w{6,}$/.test(text) ? 2.5 : 0.8 + 0.3 * (splitParts(text).length - 1);
};

const isAmountWithPercentage = text => /^[\d.,]+ \(?[\d.]+%\)?$|^[\d.]+% \(?[\d.,]+\)?$/.test(text);

const getPercentCost = text => {
  if (isAmountWithPercentage(text)) {
    return 0.3;
  }
  const basisPoints = readBasisPoints(text);
  return basisPoints === null
    ? getMoneyCost(text) + 1
    : Number(basisPoints > 3000) / 2 + Number(/\d \d/.test(text));
};

/** One tax column may print both the rate and the amount. */
const getTaxRateCost = text => {
  const isLegalRate = part => LEGAL_TAX_BASIS_POINTS.includes(readBasisPoints(part));
  if (
    isLegalRate(text) ||
    /^(?:I?GST\W?\d|EXEMPT|[\d.]+%?[+/][\d.]+%?$)/i.test(text) ||
    isAmountWithPercentage(text)
  ) {
    return /\d \d/.test(text) ? 0.8 : -0.2;
  }
  const parts = splitParts(text);
  const isRateAndAmount =
    parts.length === 2 &&
    parts.some(isLegalRate) &&
    parts.every(part => readAmountPaise(part.replace('%', '')) !== null);
  return isRateAndAmount ? 1.6 : getMoneyCost(text) + 0.8;
};

const getUnknownCost = text => 0.9 * splitParts(text).length;

const TEXT_TYPE = { isNumeric: false, maxWordCount: 4, getCost: getUnknownCost };
const createNumericType = getCost => ({ isNumeric: true, maxWordCount: 3, getCost });
const MONEY_TYPE = createNumericType(getMoneyCost);
const TAX_RATE_TYPE = createNumericType(getTaxRateCost);
const DATE_TYPE = { ...TEXT_TYPE, maxWordCount: 3, getCost: getExpiryCost };

// `presenceReward` favours filling a column that is rarely blank.
const CELL_TYPES = {
  serialNo: {
    ...createNumericType(text => (/^\d{1,3}[.)]?$/.test(text) ? 0 : text.length)),
    maxWordCount: 1,
    presenceReward: 1,
  },
  name: { ...TEXT_TYPE, maxWordCount: 14, getCost: getNameCost, presenceReward: 1 },
  manufacturer: { ...TEXT_TYPE, getCost: getManufacturerCost, presenceReward: 0.7 },
  pack: { ...TEXT_TYPE, getCost: getPackCost, presenceReward: 0.7 },
  hsn: {
    ...TEXT_TYPE,
    maxWordCount: 3,
    getCost: getHsnCost,
    presenceReward: 0.7,
  },
  batchNo: { ...TEXT_TYPE, getCost: getBatchCost, presenceReward: 1.5 },
  expiry: DATE_TYPE,
  manufactureDate: DATE_TYPE,
  quantity: { ...createNumericType(getQuantityCost), presenceReward: 2 },
  freeQuantity: createNumericType(getQuantityCost),
  totalQuantity: createNumericType(getQuantityCost),
  mrp: { ...MONEY_TYPE, presenceReward: 1.8 },
  oldMrp: MONEY_TYPE,
  rate: { ...MONEY_TYPE, presenceReward: 2 },
  otherRate: MONEY_TYPE,
  discount: createNumericType(getPercentCost),
  schemeDiscount: createNumericType(getPercentCost),
  discountAmount: MONEY_TYPE,
  gstRate: { ...TAX_RATE_TYPE, presenceReward: 0.7 },
  cgstRate: { ...TAX_RATE_TYPE, presenceReward: 0.7 },
  sgstRate: { ...TAX_RATE_TYPE, presenceReward: 0.7 },
  igstRate: TAX_RATE_TYPE,
  taxAmount: MONEY_TYPE,
  amount: { ...MONEY_TYPE, presenceReward: 1.5 },
  netAmount: { ...MONEY_TYPE, presenceReward: 1.5 },
};

/** @returns {{isNumeric: boolean, maxWordCount: number, presenceReward?: number}} */
export const getCellType = field => CELL_TYPES[field] ?? TEXT_TYPE;

/** Returns `getCellCost(field, text)`, memoised because alignment asks the same many times. */
export const createCellCostCache = () => {
  const costs = new Map();
  return (field, text) => {
    const key = `${field} ${text}`;
    if (!costs.has(key)) {
      costs.set(key, isBlankCell(text) ? 0.5 : getCellType(field).getCost(text));
    }
    return costs.get(key);
  };
};
