import { useSelector } from 'react-redux';

import { SIGNED_OUT_SCREENS, STORE_SETUP_SCREENS } from '../screens/accounts';
import { StoreGate } from '../screens/shell/StoreGate';
import { selectActiveStore, selectUser } from '../slices/session';

import { AppStack } from './AppStack';
import { StoreStack } from './StoreStack';

/** Chooses the stack by the session: signed out, without a store, or inside a store. */
export const NavigationRoot = () => {
  const user = useSelector(selectUser);
  const store = useSelector(selectActiveStore);

  if (!user) {
    return <AppStack key="signedOut" screens={SIGNED_OUT_SCREENS} />;
  }
  if (!store) {
    return <AppStack key="storeSetup" screens={STORE_SETUP_SCREENS} />;
  }
  return (
    <StoreGate key={`${user.id}/${store.id}`} user={user} store={store}>
      <StoreStack />
    </StoreGate>
  );
};
