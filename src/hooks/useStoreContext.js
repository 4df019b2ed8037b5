import { createContext, useContext } from 'react';

export const OpenStoreContext = createContext(null);

/** @returns {import('../database/changes').StoreContext} */
export const useStoreContext = () => useContext(OpenStoreContext);
