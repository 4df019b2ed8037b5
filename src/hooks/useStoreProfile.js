import { createContext, useContext } from 'react';

export const StoreProfileContext = createContext(null);

/** Returns the open store's current `stores` row. */
export const useStoreProfile = () => useContext(StoreProfileContext);
