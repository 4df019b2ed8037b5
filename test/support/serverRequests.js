import axios from 'axios';

import { signIn } from '../../dev/headless/accounts';

/** Sends the axios `request` in a new session of `account`, and returns the response's body. */
export const requestAsAccount = async (server, account, request) => {
  const { accessToken } = await signIn(server.url, account);
  const headers = { Authorization: `Bearer ${accessToken}` };
  return (await axios.request({ baseURL: server.url, headers, ...request })).data;
};
