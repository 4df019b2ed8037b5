import { AxiosError } from 'axios';

import { createMemoryStorage, createStorageServices } from '../../dev/standIns/storage';

import { createApiClient } from './apiClient';
import { createTokenStore } from './tokenStore';

const createTokens = name => ({ accessToken: name, refreshToken: `${name}-refresh` });

/** Returns a client whose server refuses the token `first`, after `beforeResponse` has run. */
const createClient = async beforeResponse => {
  const tokenStore = createTokenStore(createStorageServices(createMemoryStorage()).keychain);
  await tokenStore.saveTokens(createTokens('first'));
  const sentHeaders = [];
  const adapter = async config => {
    await beforeResponse(config.url, tokenStore);
    if (config.url === '/auth/refresh') {
      return { status: 200, data: createTokens('refreshed'), config };
    }
    sentHeaders.push(config.headers.Authorization);
    if (config.headers.Authorization === 'Bearer first') {
      throw new AxiosError('Unauthorized', 'ERR_BAD_REQUEST', config, null, { status: 401 });
    }
    return { status: 200, data: {}, config };
  };
  const onSessionExpired = jest.fn();
  const { api } = createApiClient({ tokenStore, onSessionExpired, axiosOptions: { adapter } });
  return { api, sentHeaders, onSessionExpired };
};

test('a refused request is repeated with the refreshed token', async () => {
  const { api, sentHeaders } = await createClient(() => {});
  await api.post('/invites/accept');
  expect(sentHeaders).toEqual(['Bearer first', 'Bearer refreshed']);
});

test.each(['/invites/accept', '/auth/refresh'])(
  'a request is not repeated for a user who signed in during %s',
  async signInPath => {
    const { api, sentHeaders, onSessionExpired } = await createClient(
      (path, tokenStore) => path === signInPath && tokenStore.saveTokens(createTokens('second'))
    );
    await expect(api.post('/invites/accept')).rejects.toThrow('Unauthorized');
    expect(sentHeaders).toEqual(['Bearer first']);
    expect(onSessionExpired).not.toHaveBeenCalled();
  }
);
