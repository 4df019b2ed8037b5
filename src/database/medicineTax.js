import { GST_RATES, SUPERSEDED_GST_RATES } from '../domain/gst';
import { normalizeSearchText } from '../domain/searchText';

// A filter is one of these names, or a GST rate.
const TAX_FILTER_CONDITIONS = {
  all: '1',
  missing: 'gstRate IS NULL',
  ...Object.fromEntries(GST_RATES.map(rate => [rate, `gstRate = ${rate}`])),
  superseded: `gstRate IN (${SUPERSEDED_GST_RATES.join(', ')})`,
};

// A bulk edit must apply to every match and to nothing else, so words match literally here, and
// not through the ranked search.
const createSource = ({ filter, query = '' }) => {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const wordCondition = `AND instr(lower(
    concat_ws(' ', searchName, manufacturer, composition, hsn)), ?)`;
  // A search may have to read every medicine, which is faster in stored order than by name.
  const tables =
    words.length > 0
      ? 'medicines CROSS JOIN stockSummaries'
      : 'stockSummaries CROSS JOIN medicines';
  return {
    source: `${tables} ON medicines.id = medicineId
      WHERE isArchived = 0 AND ${TAX_FILTER_CONDITIONS[filter]}
      ${words.map(() => wordCondition).join(' ')}`,
    parameters: words,
  };
};

/** Returns a page of the medicines that match `filter` and `query`, by name. */
export const listMedicinesForTax = (database, { limit, offset = 0, ...selection }) => {
  const { source, parameters } = createSource(selection);
  return database.all(
    `SELECT id, name, manufacturer, hsn, gstRate, schedule FROM ${source}
    ORDER BY searchName LIMIT ? OFFSET ?`,
    [...parameters, limit, offset]
  );
};

/** Returns the ids of all pages of `listMedicinesForTax`. */
export const listMedicineIdsForTax = async (database, selection) => {
  const { source, parameters } = createSource(selection);
  const { idsJson } = await database.get(
    `SELECT json_group_array(id) AS idsJson FROM ${source}`,
    parameters
  );
  return JSON.parse(idsJson);
};

/** Counts the medicines without a GST rate, and those with a withdrawn one. */
export const countTaxIssues = database =>
  database.get(
    `SELECT
      (SELECT count(*) FROM medicines
        WHERE archivedAt IS NULL AND ${TAX_FILTER_CONDITIONS.missing}) AS missingCount,
      (SELECT count(*) FROM medicines
        WHERE archivedAt IS NULL AND ${TAX_FILTER_CONDITIONS.superseded}) AS supersededCount`
  );
