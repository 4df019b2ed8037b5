export const INVENTORY_SCREENS = {};
