export const IMPORT_STATEMENTS = [];
