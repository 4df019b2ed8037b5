import { randomUUID } from 'node:crypto';
import http from 'node:http';
import axios from 'axios';
import { createId } from '../../src/domain/ids';

/**
 * A signed-up user and the store that they work in.
 *
 * @typedef {{login: string, password: string, user: {id: string, name: string}, storeId: string,
 *   role: 'owner'|'staff'}} Account
 */

const DEFAULT_STORE = {
  name: 'Nirmal Medicals',
  gstin: '27ABCDE1234F1Z0',
  drugLicence: '20-123456',
  stateCode: '27',
  address: '14 Station Road, Pune 411001',
};

const createUniqueCredentials = name => ({
  name,
  login: `${randomUUID().slice(0, 8)}@example.com`,
  password: 'test-password',
});

// Uvicorn closes a connection after a 500, which would fail the next request on a shared one.
const httpAgent = new http.Agent({ keepAlive: false });

const postJson = async (url, body, session) => {
  const headers = session && { Authorization: `Bearer ${session.accessToken}` };
  const { status, data } = await axios.post(url, body, {
    headers,
    httpAgent,
    validateStatus: null,
  });
  if (status >= 300) {
    const error = new Error(`POST ${url} returned ${status}: ${JSON.stringify(data)}`);
    throw Object.assign(error, { status });
  }
  return data;
};

/** Starts a new session. Resolves to `{accessToken, refreshToken, user, stores}`. */
export const signIn = (apiUrl, { login, password }) =>
  postJson(`${apiUrl}/auth/login`, { login, password });

/** Creates a store that `owner` owns, and returns its id. `store` overrides the default fields. */
export const createStore = async (apiUrl, owner, store) => {
  const id = createId();
  await postJson(
    `${apiUrl}/stores`,
    { id, ...DEFAULT_STORE, ...store },
    await signIn(apiUrl, owner)
  );
  return id;
};

/** @returns {Promise<Account>} */
export const signUpOwner = async (
  apiUrl,
  { credentials = createUniqueCredentials('Nirmal Shah'), store } = {}
) => {
  const { user } = await postJson(`${apiUrl}/auth/signup`, credentials);
  const storeId = await createStore(apiUrl, credentials, store);
  return { ...credentials, user, storeId, role: 'owner' };
};

/** @returns {Promise<Account>} A staff member of the store of `owner`. */
export const signUpStaff = async (
  apiUrl,
  owner,
  credentials = createUniqueCredentials('Sunita Yadav')
) => {
  const { storeId } = owner;
  const invite = await postJson(
    `${apiUrl}/stores/${storeId}/invites`,
    {},
    await signIn(apiUrl, owner)
  );
  const { user } = await postJson(`${apiUrl}/auth/signup`, {
    ...credentials,
    inviteCode: invite.code,
  });
  return { ...credentials, user, storeId, role: 'staff' };
};
