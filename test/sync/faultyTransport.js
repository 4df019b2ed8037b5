import axios, { AxiosError } from 'axios';

const createNetworkError = config =>
  new AxiosError('Simulated network failure', AxiosError.ERR_NETWORK, config);

/**
 * Returns an axios adapter over real HTTP. `transport.chooseFault(config)` may return
 * `dropRequest`, `dropResponse` or `duplicate`; `transport.onResponse(config)` runs after the
 * server has answered and before the app sees the answer.
 */
export const createFaultyAdapter = transport => async config => {
  const sendRequest = () => axios.getAdapter(axios.defaults.adapter, config)({ ...config });
  const fault = transport.chooseFault?.(config);
  if (fault === 'dropRequest') {
    throw createNetworkError(config);
  }
  const attempts = fault === 'duplicate' ? [sendRequest(), sendRequest()] : [sendRequest()];
  const outcome = (await Promise.allSettled(attempts)).at(-1);
  await transport.onResponse?.(config);
  if (fault === 'dropResponse') {
    throw createNetworkError(config);
  }
  if (outcome.status === 'rejected') {
    throw outcome.reason;
  }
  return outcome.value;
};

export const isPushRequest = ({ method, url }) => method === 'post' && url === '/sync';

export const isPullRequest = ({ method, url }) => method === 'get' && url.startsWith('/sync');
