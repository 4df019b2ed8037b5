import { useRuntime } from './useRuntime';

/** Returns the axios instance that sends the signed-in user's token. */
export const useApi = () => useRuntime().api;
