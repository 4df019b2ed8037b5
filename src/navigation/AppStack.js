import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import { colors } from '../theme';

import { navigationRef } from './navigationRef';

const StackNavigator = createStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

/** A stack of `screens`, a map from route name to component. It opens on the first one. */
export const AppStack = ({ screens, children }) => (
  <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
    <StackNavigator.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
      {Object.entries(screens).map(([name, component]) => (
        <StackNavigator.Screen key={name} name={name} component={component} />
      ))}
    </StackNavigator.Navigator>
    {children}
  </NavigationContainer>
);

const styles = StyleSheet.create({
  card: { flex: 1 },
});
