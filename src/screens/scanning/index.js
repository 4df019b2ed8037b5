export const SCANNING_SCREENS = {};
