import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Returns the enclosing route's position. Outside a navigator it is a focused root screen. */
export const useScreenNavigation = () => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  const subscribeToFocus = useCallback(
    listener => {
      const removers = ['focus', 'blur'].map(event => navigation?.addListener(event, listener));
      return () => removers.forEach(removeListener => removeListener?.());
    },
    [navigation]
  );
  const isFocused = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);

  const state = navigation?.getState();
  return {
    isFocused,
    isTab: state?.type === 'tab',
    canGoBack: state?.type === 'stack' && state.routes[0].key !== route.key,
    goBack: () => navigation.goBack(),
  };
};
