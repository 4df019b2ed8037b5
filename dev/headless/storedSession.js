import { createRuntime } from '../../src/runtime';
import { signedIn, storeSelected } from '../../src/slices/session';
import { signIn } from './accounts';

export const waitForRehydration = persistor =>
  new Promise(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

/**
 * Signs `account` in and saves the session in `services.storage` and `services.keychain`, so that
 * an app started on them opens the account's store.
 */
export const saveSession = async (apiUrl, account, services) => {
  const { user, stores, ...tokens } = await signIn(apiUrl, account);
  const { reduxStore, persistor, tokenStore } = createRuntime({ ...services, config: { apiUrl } });
  await waitForRehydration(persistor);
  await tokenStore.saveTokens(tokens);
  reduxStore.dispatch(signedIn({ user, stores }));
  reduxStore.dispatch(storeSelected(account.storeId));
  await persistor.flush();
};
