import { normalizeBatchNo } from '../../domain/batches';

import { HIGHEST_CHARACTER } from './vocabulary';

/**
 * One way to match a query.
 *
 * @typedef {object} SearchTier
 * @property {'name'|'batch'|'details'|'typo'} matchedBy
 * @property {string} source Joins `stockSummaries AS summary` and ends in a WHERE clause.
 * @property {string[]} parameters
 * @property {boolean} [hasRepeats] `source` can have several rows for one medicine.
 * @property {boolean} [isInfix]
 * @property {boolean} [isLastResort] Runs only if no earlier tier matched.
 */

const MIN_BATCH_QUERY_LENGTH = 2;
const TRIGRAM_LENGTH = 3;
const SHORT_SUFFIX_PATTERN = /^[a-z]{1,3}$/;

/** Returns `text` as an FTS5 string, in which no character is syntax. */
const quoteTerm = text => `"${text.replace(/"/g, '""')}"`;

const matchIndex = indexName => `
  ${indexName} CROSS JOIN stockSummaries AS summary ON searchId = ${indexName}.rowid
  WHERE ${indexName} MATCH ?`;

/** Returns, for each typed word, the FTS5 terms that match it as the beginning of a word. */
const listPrefixTerms = ({ words, completions }) =>
  words.map((word, index) => completions[index]?.map(quoteTerm) ?? [`${quoteTerm(word)}*`]);

/** Requires one term of each list in `columns`. Returns false if a list is empty. */
const createWordTier = (fields, columns, termLists) =>
  termLists.every(terms => terms.length > 0) && {
    ...fields,
    source: matchIndex('searchWords'),
    parameters: [
      `{${columns}} : (${termLists.map(terms => `(${terms.join(' OR ')})`).join(' AND ')})`,
    ],
  };

const createNamePrefixTier = searchText => ({
  matchedBy: 'name',
  source: 'stockSummaries AS summary WHERE searchName >= ? AND searchName < ?',
  parameters: [searchText, searchText + HIGHEST_CHARACTER],
});

const createBatchTier = batchNo =>
  batchNo.length >= MIN_BATCH_QUERY_LENGTH && {
    matchedBy: 'batch',
    hasRepeats: true,
    source: `batches CROSS JOIN stockSummaries AS summary ON summary.medicineId = batches.medicineId
      WHERE batchNo >= ? COLLATE NOCASE AND batchNo < ? COLLATE NOCASE`,
    parameters: [batchNo, batchNo + HIGHEST_CHARACTER],
  };

/** Two trigrams of the first long word select candidates, whose name must contain every word. */
const createInfixTier = words => {
  const longWord = words.find(word => word.length >= TRIGRAM_LENGTH);
  return (
    longWord !== undefined && {
      matchedBy: 'name',
      isInfix: true,
      isLastResort: words.length > 1,
      source: matchIndex('searchTrigrams') + ' AND instr(searchName, ?)'.repeat(words.length),
      // A number matches only from its first digit: 50 is not a part of 250.
      parameters: [
        `${quoteTerm(longWord.slice(0, TRIGRAM_LENGTH))} AND ${quoteTerm(longWord.slice(-TRIGRAM_LENGTH))}`,
        ...words.map(word => (/^\d/.test(word) ? ` ${word}` : word)),
      ],
    }
  );
};

/**
 * Returns the tiers that match the query as typed, best first.
 *
 * @returns {SearchTier[]}
 */
export const listLiteralTiers = search => {
  const termLists = listPrefixTerms(search);
  return [
    createNamePrefixTier(search.words.join(' ')),
    createWordTier({ matchedBy: 'name' }, 'name', termLists),
    createBatchTier(normalizeBatchNo(search.query)),
    createInfixTier(search.words),
    createWordTier({ matchedBy: 'details' }, search.columns, termLists),
  ].filter(Boolean);
};

/**
 * Returns the tiers that allow one typo in each word, best first. The last ignores suffixes such
 * as `SR`, which are too short to correct.
 *
 * @returns {SearchTier[]}
 */
export const listTypoTiers = (search, corrections) => {
  const wholeWordTerms = listPrefixTerms(search).map((terms, index) =>
    terms.concat(corrections[index].wholeWords.map(quoteTerm))
  );
  const allTerms = wholeWordTerms.map((terms, index) =>
    terms.concat(corrections[index].longerWords.map(quoteTerm))
  );
  const termsWithoutSuffixes = allTerms.filter(
    (_, index) => index === 0 || !SHORT_SUFFIX_PATTERN.test(search.words[index])
  );
  return [
    createWordTier({ matchedBy: 'typo' }, 'name', wholeWordTerms),
    createWordTier(
      { matchedBy: 'typo', isLastResort: search.words.length > 1 },
      search.columns,
      allTerms
    ),
    termsWithoutSuffixes.length < allTerms.length &&
      createWordTier({ matchedBy: 'typo', isLastResort: true }, 'name', termsWithoutSuffixes),
  ].filter(Boolean);
};
