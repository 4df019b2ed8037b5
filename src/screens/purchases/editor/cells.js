import { MAX_BATCH_NO_LENGTH } from '../../../domain/batches';
import {
  formatAmount,
  formatExpiry,
  formatPercentInput,
  maskExpiryInput,
  parseExpiryInput,
  parseIntegerInput,
  parseMoneyInput,
  parsePercentInput,
} from '../../../localization';

const PACK_COUNT_PATTERN = /^(?:\d+\.?\d{0,3}|\.\d{1,3})$/;

const parsePackCount = text =>
  PACK_COUNT_PATTERN.test(text.trim()) ? Number(text) : parseIntegerInput(text);

const DECIMAL_INPUT = { inputMode: 'decimal', maxLength: 14 };
const MONEY_CELL = { parse: parseMoneyInput, format: formatAmount, inputProps: DECIMAL_INPUT };
const PACK_COUNT_CELL = { parse: parsePackCount, format: String, inputProps: DECIMAL_INPUT };
const INTEGER_CELL = {
  parse: parseIntegerInput,
  format: String,
  inputProps: { inputMode: 'numeric', maxLength: 4 },
};

/** The editable cells of a line, in focus order. `parse` gives null if blank and NaN if invalid. */
export const CELLS = [
  {
    field: 'batchNo',
    parse: text => text.trim().toUpperCase() || null,
    format: String,
    inputProps: { autoCapitalize: 'characters', maxLength: MAX_BATCH_NO_LENGTH },
  },
  {
    field: 'expiry',
    mask: maskExpiryInput,
    parse: parseExpiryInput,
    format: formatExpiry,
    inputProps: { inputMode: 'numeric' },
  },
  { field: 'packCount', ...PACK_COUNT_CELL },
  { field: 'ratePaise', ...MONEY_CELL },
  { field: 'mrpPaise', ...MONEY_CELL },
  { field: 'unitsPerPack', ...INTEGER_CELL },
  { field: 'gstRate', ...INTEGER_CELL },
  { field: 'freePackCount', ...PACK_COUNT_CELL },
  {
    field: 'discountBasisPoints',
    parse: parsePercentInput,
    format: formatPercentInput,
    inputProps: DECIMAL_INPUT,
  },
];

/** Returns the arguments of `changeCells` for `text`. A quantity may be typed as `10+1`. */
export const readCellText = ({ field, parse }, text) => {
  const parts = field === 'packCount' ? text.split('+').map(parse) : [];
  if (parts.length === 2 && parts.every(Number.isFinite)) {
    return [{ packCount: parts[0], freePackCount: parts[1] }];
  }
  const value = parse(text);
  return Number.isNaN(value) ? [{ [field]: null }, { [field]: text }] : [{ [field]: value }];
};
