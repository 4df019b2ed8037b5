import { normalizeSearchText } from '../domain/searchText';

import { listStockedMedicines } from './medicines';
import { listLiteralTiers, listTypoTiers } from './search/searchTiers';
import { findCompletions, findCorrections } from './search/vocabulary';
import { createStockFilter } from './stockFilters';

const DEFAULT_RESULT_COUNT = 20;
const MAX_QUERY_LENGTH = 200;

const compareByName = (left, right) => (left.searchName < right.searchName ? -1 : 1);

/** Returns up to `limit` matches of `tier` that are in stock on `inStockFrom` or later, by name. */
const selectMatches = async (database, tier, { stockFilter, limit }, inStockFrom) => {
  // SQLite compiles a statement again whenever a bound LIMIT is set, so `limit` is inline.
  const matches = await database.all(
    `SELECT ${tier.hasRepeats ? 'DISTINCT' : ''} summary.medicineId, searchName, inStockUntil
    FROM ${tier.source} AND ${stockFilter.condition} AND inStockUntil >= ? LIMIT ${limit}`,
    tier.parameters.concat(stockFilter.parameters, inStockFrom)
  );
  return matches.sort(compareByName);
};

/** Returns the matches of one tier. If they are too many, those in stock displace the others. */
const findTierMatches = async (database, tier, tiersById, options) => {
  const { searchText, today, limit } = options;
  const matches = await selectMatches(database, tier, options, '');
  if (matches.length < limit) {
    return matches;
  }
  // A name typed in full cannot be narrowed further, so it is never displaced.
  const exactMatches = matches.filter(match => match.searchName === searchText);
  const newMatchesInStock = matches.filter(
    match => match.inStockUntil >= today && !tiersById.has(match.medicineId)
  );
  const matchesInStock =
    tiersById.size + newMatchesInStock.length >= limit
      ? newMatchesInStock
      : await selectMatches(database, tier, options, today);
  return exactMatches.concat(matchesInStock, matches);
};

/** Adds the matches of each tier in turn to `tiersById`, until it holds `options.limit`. */
const collectMatches = async (database, tiers, tiersById, options) => {
  for (const tier of tiers) {
    if (tiersById.size === options.limit || (tier.isLastResort && tiersById.size > 0)) {
      return;
    }
    (await findTierMatches(database, tier, tiersById, options)).forEach(({ medicineId }) => {
      if (tiersById.size < options.limit && !tiersById.has(medicineId)) {
        tiersById.set(medicineId, tier);
      }
    });
  }
};

const getRank = ({ matchedBy, quantity }) =>
  (matchedBy === 'typo' ? 2 : 0) + (quantity > 0 ? 0 : 1);

/**
 * Finds medicines by name, batch number or manufacturer, those in stock first. Typos are corrected
 * only when no word begins as typed, so that look-alike names do not crowd the right one.
 *
 * @returns {Promise<Array<import('./medicines').StockedMedicine & {matchedBy: string}>>}
 */
export const searchMedicines = async (
  database,
  { query, today, limit = DEFAULT_RESULT_COUNT, includesComposition = false, filter, dayCount }
) => {
  const searchText = normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH));
  if (searchText === '') {
    return [];
  }
  const words = searchText.split(' ');
  const search = {
    query,
    words,
    completions: await findCompletions(database, words),
    columns: includesComposition ? 'name manufacturer composition' : 'name manufacturer',
  };
  const stockFilter = createStockFilter({ filter, today, dayCount });
  const options = { stockFilter, searchText, today, limit };

  const tiersById = new Map();
  await collectMatches(database, listLiteralTiers(search), tiersById, options);
  if (tiersById.size < limit && Array.from(tiersById.values()).every(tier => tier.isInfix)) {
    const tiers = listTypoTiers(search, await findCorrections(database, words));
    await collectMatches(database, tiers, tiersById, options);
  }

  const medicineIds = Array.from(tiersById.keys());
  const medicines = await listStockedMedicines(database, { medicineIds, today });
  return medicines
    .map(medicine => Object.assign(medicine, { matchedBy: tiersById.get(medicine.id).matchedBy }))
    .sort((left, right) => getRank(left) - getRank(right));
};
