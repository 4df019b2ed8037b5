import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { RuntimeContext } from './hooks/useRuntime';
import { NavigationRoot } from './navigation/NavigationRoot';
import { createRuntime } from './runtime';
import { AppEffects } from './screens/shell/AppEffects';
import { CrashBoundary } from './screens/shell/CrashBoundary';
import { ServicesContext } from './services';
import { FeedbackProvider } from './widgets';

// Android can recreate the root view while the process, and its open SQLite files, live on.
const runtimesByServices = new WeakMap();

export const getRuntime = services => {
  if (!runtimesByServices.has(services)) {
    runtimesByServices.set(services, createRuntime(services));
  }
  return runtimesByServices.get(services);
};

/** @param {{services: import('./services').Services}} props */
export const App = ({ services }) => {
  const [runtime] = useState(() => getRuntime(services));
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.reduxStore}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <StatusBar barStyle="dark-content" />
              <PersistGate persistor={runtime.persistor}>
                <AppEffects />
                <CrashBoundary>
                  <FeedbackProvider>
                    <NavigationRoot />
                  </FeedbackProvider>
                </CrashBoundary>
              </PersistGate>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </RuntimeContext>
    </ServicesContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
