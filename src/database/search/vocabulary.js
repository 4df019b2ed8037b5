import { findCorrectedPrefixes, isCorrectableWord } from '../../domain/searchText';

export const HIGHEST_CHARACTER = '\uffff';

// `searchWords` has an index of prefixes up to this length.
const INDEXED_PREFIX_LENGTH = 3;
const MAX_COMPLETION_COUNT = 12;

// Selects `(variant, word)` for a JSON array of words. A variant is the first six characters of a
// word with at most one deleted, so two words that are one edit apart share a variant, even while
// one of them is still being typed.
const SELECT_VARIANTS = `
  SELECT substr(words.value, 1, positions.column1)
      || substr(substr(words.value, 1, 6), positions.column1 + 2) AS variant,
    words.value AS word
  FROM json_each(?) AS words CROSS JOIN (VALUES (0), (1), (2), (3), (4), (5), (6)) AS positions`;

/** Adds the words of normalised `text`, and their variants. */
export const addToVocabulary = async (tx, text) => {
  const words = Array.from(new Set(text.split(' '))).filter(isCorrectableWord);
  const addedRows = await tx.all(
    'INSERT OR IGNORE INTO searchVocabulary (word) SELECT value FROM json_each(?) RETURNING word',
    [JSON.stringify(words)]
  );
  await tx.run(`INSERT OR IGNORE INTO searchVariants (variant, word) ${SELECT_VARIANTS}`, [
    JSON.stringify(addedRows.map(row => row.word)),
  ]);
};

/**
 * Returns, for each of `typedWords`, all indexed words that begin with it, or null where an FTS5
 * prefix query is the faster way to match them. Such a query reads every row of a common word such
 * as `tablet`, while a query for whole words skips through them.
 */
export const findCompletions = async (database, typedWords) => {
  const completions = [];
  for (const word of typedWords) {
    if (word.length > INDEXED_PREFIX_LENGTH && isCorrectableWord(word)) {
      const rows = await database.all(
        `SELECT word FROM searchVocabulary WHERE word >= ? AND word < ?
        LIMIT ${MAX_COMPLETION_COUNT + 1}`,
        [word, word + HIGHEST_CHARACTER]
      );
      completions.push(rows.length > MAX_COMPLETION_COUNT ? null : rows.map(row => row.word));
    } else {
      completions.push(null);
    }
  }
  return completions;
};

/**
 * Returns, for each of `typedWords`, the indexed words that it may be a misspelling of:
 * `wholeWords` are one edit away from it, and `longerWords` begin with such a text.
 */
export const findCorrections = async (database, typedWords) => {
  const candidates = await database.all(
    `SELECT DISTINCT typed.word AS typedWord, known.word
    FROM (${SELECT_VARIANTS}) AS typed
    CROSS JOIN searchVariants AS known ON known.variant = typed.variant`,
    [JSON.stringify(typedWords.filter(isCorrectableWord))]
  );
  return typedWords.map(typedWord => {
    const correction = { wholeWords: [], longerWords: [] };
    candidates
      .filter(candidate => candidate.typedWord === typedWord)
      .forEach(({ word }) => {
        const prefixes = findCorrectedPrefixes(typedWord, word);
        if (prefixes.length > 0) {
          correction[prefixes.includes(word) ? 'wholeWords' : 'longerWords'].push(word);
        }
      });
    return correction;
  });
};
