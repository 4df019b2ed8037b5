export const SIGNED_OUT_SCREENS = {};
export const STORE_SETUP_SCREENS = {};
export const ACCOUNT_SCREENS = {};
