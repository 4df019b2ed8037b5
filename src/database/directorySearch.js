/**
 * Returns the condition for the active or archived rows in which the lower-case SQL expression
 * `searchText` contains each word of `query`.
 */
export const createDirectoryCondition = (searchText, { query = '', isArchived = false }) => {
  const words = query.split(/\s+/).filter(Boolean);
  const conditions = [
    `archivedAt IS ${isArchived ? 'NOT NULL' : 'NULL'}`,
    ...words.map(() => `instr(${searchText}, lower(?))`),
  ];
  return { sql: conditions.join(' AND '), parameters: words };
};
