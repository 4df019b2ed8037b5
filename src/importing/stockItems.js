import { MEDICINE_DEFAULTS, MEDICINE_TEXT_LIMITS } from '../domain/medicines';
import { parsePack } from '../parsing/packs';

import { findPackInName } from './itemLines';
import { deriveMedicineId, getItemKey } from './medicineIndex';

const MEASURE_PATTERN = /\d+(?:\.\d+)?\s*(?:ML|GMS?|G|KG|LTR)\b/i;
const STRIP_PATTERN = /(?:\b|\d)(?:STRIP|TAB|CAP)(?:LET|SULE)?S?\b/i;
const FIRST_STATED_FIELDS = ['hsn', 'composition', 'rack', 'reorderLevel', 'schedule', 'barcode'];

/**
 * All rows of a file that name one medicine.
 *
 * @typedef {object} StockItem
 * @property {string} key
 * @property {object} fields The medicine's fields, each from the first row that states it.
 * @property {object|null} storedMedicine
 * @property {number} gstRate The one rate of its rows; null if none states it, NaN if they differ.
 * @property {boolean} hasDatedRow
 * @property {boolean} hasStock
 * @property {boolean} isPackUnknown It is a strip, and nothing states its size.
 */

/** A volume or weight in the pack column tells one product from another, so it joins the name. */
const getItemName = ({ name, pack }) => {
  const measure = pack?.match(MEASURE_PATTERN)?.[0];
  const fullName = measure && !MEASURE_PATTERN.test(name) ? `${name} ${measure}` : name;
  return fullName.slice(0, MEDICINE_TEXT_LIMITS.name);
};

const createItem = (key, line, { storeId, medicineIndex, name, manufacturer }) => {
  const description = `${name} ${line.unit ?? ''}`;
  const isPackUnknown = !line.packUnits && STRIP_PATTERN.test(description);
  const packUnits =
    line.packUnits ??
    (isPackUnknown
      ? { ...parsePack('2', description), unitsPerPack: 1 }
      : parsePack('1', description));
  const fields = { id: deriveMedicineId(storeId, key), name, manufacturer, ...packUnits };
  return {
    key,
    fields,
    storedMedicine: medicineIndex.findMedicine(fields),
    gstRate: null,
    hasDatedRow: false,
    hasStock: false,
    isPackUnknown,
  };
};

const mergeLine = (item, line) => {
  for (const field of FIRST_STATED_FIELDS) {
    item.fields[field] ??= line[field];
  }
  if (line.gstRate !== null) {
    item.gstRate = item.gstRate === null || item.gstRate === line.gstRate ? line.gstRate : NaN;
  }
  item.hasDatedRow ||= line.expiry !== null || 'expiry' in line.reasons;
  item.hasStock ||= line.quantity > 0;
};

/** Returns a function that adds a stock line to its `StockItem` and returns that item. */
export const createItemCollector = ({ storeId, medicineIndex }) => {
  const itemsByKey = new Map();
  // The rows of one item repeat its text, and normalising that is the slow part.
  const itemsByText = new Map();

  const findItem = line => {
    const name = getItemName(line);
    const manufacturer = line.manufacturer?.slice(0, MEDICINE_TEXT_LIMITS.manufacturer) ?? null;
    const text = `${name}\n${manufacturer}`;
    if (!itemsByText.has(text)) {
      const key = getItemKey({ name, manufacturer }, findPackInName(name) && line.unitsPerPack);
      if (!itemsByKey.has(key)) {
        itemsByKey.set(key, createItem(key, line, { storeId, medicineIndex, name, manufacturer }));
      }
      itemsByText.set(text, itemsByKey.get(key));
    }
    return itemsByText.get(text);
  };

  return line => {
    const item = findItem(line);
    mergeLine(item, line);
    return item;
  };
};

/** Returns the store's medicine for `item`, or else a new row. A GST rate is never assumed. */
export const getItemMedicine = ({ storedMedicine, fields, gstRate, hasDatedRow, hasStock }) => {
  const { barcode, schedule, ...medicineFields } = fields;
  return (
    storedMedicine ?? {
      ...MEDICINE_DEFAULTS,
      ...medicineFields,
      schedule: schedule ?? MEDICINE_DEFAULTS.schedule,
      gstRate: Number.isNaN(gstRate) ? null : gstRate,
      hasExpiry: hasDatedRow || !hasStock,
    }
  );
};
