import { refreshSearchIndex } from './search/searchIndex';

/**
 * Brings derived tables up to date at the end of a transaction that wrote `tableNames`. Triggers
 * maintain those that need no JavaScript.
 */
export const refreshDerivedTables = async (tx, tableNames) => {
  if (tableNames.includes('medicines')) {
    await refreshSearchIndex(tx);
  }
};
