export const SUPPLIER_SCREENS = {};
