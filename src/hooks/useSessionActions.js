import { useDispatch } from 'react-redux';

import { signedIn, signedOut } from '../slices/session';

import { useRuntime } from './useRuntime';

export const useSessionActions = () => {
  const { publicApi, tokenStore } = useRuntime();
  const dispatch = useDispatch();

  return {
    /** Takes the response of `/auth/signup` or `/auth/login`. */
    startSession: async ({ user, stores, ...tokens }) => {
      await tokenStore.saveTokens(tokens);
      dispatch(signedIn({ user, stores }));
    },

    /** Signs out, offline too. The stores' files and their unsent changes stay on the device. */
    endSession: async () => {
      const tokens = await tokenStore.getTokens();
      dispatch(signedOut());
      await tokenStore.clearTokens();
      if (tokens) {
        // Offline, the refresh token is forgotten here and expires on the server.
        publicApi.post('/auth/logout', { refreshToken: tokens.refreshToken }).catch(() => {});
      }
    },
  };
};
