import { isAxiosError } from 'axios';

/** Returns the HTTP status of a failed request, or undefined if no response arrived. */
export const getResponseStatus = error => error.response?.status;

/** @returns {import('./schema').components['schemas']['ErrorBody']['code']|undefined} */
export const getResponseCode = error => error.response?.data?.code;

/** True for a timeout or an unreachable server. */
export const isConnectionError = error => isAxiosError(error) && !error.response;
