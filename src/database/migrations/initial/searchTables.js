export const SEARCH_STATEMENTS = [];
