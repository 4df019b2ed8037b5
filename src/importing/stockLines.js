import { MEDICINE_TEXT_LIMITS } from '../domain/medicines';
import { scaleAmount } from '../domain/money';
import { MAX_QUANTITY } from '../domain/quantity';
import { parseDecimal } from '../parsing/numbers';
import { parseBarcode } from '../scanning/barcode';

import { findPackUnits, parseItemLine, parseMoneyText } from './itemLines';
import { flagUnreadableTexts } from './records';

const SCHEDULE_PATTERN = /^(?:SCH(?:EDULE)?\W*)?(H\W?1|H|X)$/i;
const INCLUDES_TAX_PATTERN = /^(?:Y|YES|TRUE|1|INCL.*)$/i;

const parseSchedule = (text = '') =>
  SCHEDULE_PATTERN.exec(text)?.[1].toUpperCase().replace(/\W/, '') ?? null;

const parseReorderLevel = text => {
  const packCount = text ? Math.ceil(parseDecimal(text)) : 0;
  return packCount > 0 && packCount <= MAX_QUANTITY ? packCount : null;
};

/** Vyapar keeps the barcode in its item code. A shorter code may pass the check digit by chance. */
const findBarcode = ({ barcode = '', itemCode = '' }) => {
  if (/^[\w-]{4,}$/.test(barcode)) {
    return barcode;
  }
  return /^\d{13}$/.test(itemCode) ? parseBarcode(itemCode).gtin : null;
};

/** Vyapar marks the items whose prices include GST. Without the GST rate, that cost is unknown. */
const getCostPaise = ({ ratePaise, gstRate }, { includesTax = '' }) => {
  if (ratePaise === null || !INCLUDES_TAX_PATTERN.test(includesTax)) {
    return ratePaise;
  }
  return gstRate === null ? null : scaleAmount(ratePaise, 100, 100 + gstRate);
};

/** Parses one row of a stock file to a `ParsedLine` that also has the medicine's other fields. */
export const parseStockLine = (texts, dateOrder) => {
  const unreadableTexts = {};
  const packUnits = findPackUnits(texts);
  const unitsPerPack = packUnits?.unitsPerPack ?? null;
  const itemLine = parseItemLine(texts, { dateOrder, unitsPerPack, unreadableTexts });
  const line = Object.assign(itemLine, {
    ratePaise: getCostPaise(itemLine, texts),
    packUnits,
    unit: texts.unit || null,
    sellingPricePaise: texts.sellingPrice ? parseMoneyText(texts.sellingPrice) : null,
    composition: texts.composition?.slice(0, MEDICINE_TEXT_LIMITS.composition) || null,
    rack: texts.rack?.slice(0, MEDICINE_TEXT_LIMITS.rack) || null,
    schedule: parseSchedule(texts.schedule),
    reorderLevel: parseReorderLevel(texts.reorderLevel),
    barcode: findBarcode(texts),
  });
  return flagUnreadableTexts(line, unreadableTexts);
};
