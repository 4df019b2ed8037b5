import i18n from 'i18next';

import { RuleError } from '../domain/errors';

const MESSAGE_KEY_BY_STATUS = {
  401: 'common:errors.signedOut',
  403: 'common:errors.forbidden',
  404: 'common:errors.notFound',
  413: 'common:errors.tooLarge',
  422: 'common:errors.invalid',
  429: 'common:errors.rateLimited',
};
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const getRequestErrorKey = ({ code, response }) => {
  if (!response) {
    return TIMEOUT_CODES.includes(code) ? 'common:errors.timeout' : 'common:errors.offline';
  }
  const apiErrorKey = `accounts:apiErrors.${response.data?.code}`;
  return i18n.exists(apiErrorKey)
    ? apiErrorKey
    : (MESSAGE_KEY_BY_STATUS[response.status] ?? 'common:errors.server');
};

/** Returns the message for the user. Technical details of `error` are never part of it. */
export const getErrorMessage = error => {
  if (error instanceof RuleError) {
    return i18n.t(error.code, error.details);
  }
  return i18n.t(error?.isAxiosError ? getRequestErrorKey(error) : 'common:errors.unexpected');
};
