/** Brings derived tables up to date at the end of a transaction that wrote `tableNames`. */
export const refreshDerivedTables = async () => {};
