import { createContext, useContext } from 'react';

export const CartEnvironmentContext = createContext(null);
export const CartSheetContext = createContext(null);

/**
 * Returns the live environment of `reviewCart`. It lags one query behind the cart, so
 * `loadedMedicineIds` and `loadedCustomerId` name the records that it covers.
 */
export const useCartEnvironment = () => useContext(CartEnvironmentContext);

/** Returns `openSheet(name, props)`, which opens one of the sheets of `CartSheetProvider`. */
export const useOpenCartSheet = () => useContext(CartSheetContext);
