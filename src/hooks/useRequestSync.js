import { createContext, useContext } from 'react';

export const RequestSyncContext = createContext(null);

/** Returns the function that syncs the open store now. Saving a change does so by itself. */
export const useRequestSync = () => useContext(RequestSyncContext);
