import { useStoreContext } from './useStoreContext';

export const useIsOwner = () => useStoreContext().user.role === 'owner';
