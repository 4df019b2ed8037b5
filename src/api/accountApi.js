/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NewCredentialsResponse']>} */
export const postSignUp = async (publicApi, body) =>
  (await publicApi.post('/auth/signup', body)).data;

/** @returns {Promise<Schemas['SignInResponse']>} */
export const postSignIn = async (publicApi, body) =>
  (await publicApi.post('/auth/login', body)).data;

export const postResetCodeRequest = (publicApi, email) =>
  publicApi.post('/auth/reset-code', { email });

/** @returns {Promise<Schemas['NewCredentialsResponse']>} */
export const postPasswordReset = async (publicApi, body) =>
  (await publicApi.post('/auth/reset-password', body)).data;

export const postPasswordChange = (api, body) => api.post('/account/password', body);

/** @returns {Promise<Schemas['RecoveryCodeResponse']>} */
export const postRecoveryCodeRequest = async (api, password) =>
  (await api.post('/account/recovery-code', { password })).data;

export const postAccountDeletion = (api, password) => api.post('/account/deletion', { password });
