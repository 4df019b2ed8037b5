import { hasOwnerRole } from '../domain/roles';
import { useStoreContext } from './useStoreContext';

export const useIsOwner = () => hasOwnerRole(useStoreContext().user);
