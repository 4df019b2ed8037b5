export const RETURN_SCREENS = {};
