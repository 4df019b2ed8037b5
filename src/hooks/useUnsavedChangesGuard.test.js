import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { screen } from '@testing-library/react-native';

import { pressButton, renderWidget } from '../../test/support/renderWidget';
import { Button, Screen } from '../widgets';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const { Navigator, Screen: Route } = createStackNavigator();

const ListScreen = () => <Screen title="List" />;

const DirtyFormScreen = ({ navigation }) => {
  const allowLeave = useUnsavedChangesGuard(true);
  const save = () => {
    allowLeave();
    navigation.goBack();
  };
  return <Screen title="Form" footer={<Button label="Save" onPress={save} />} />;
};

test.each([
  [['Back', 'Keep editing'], 'Form'],
  [['Back', 'Discard'], 'List'],
  [['Save'], 'List'],
])('pressing %j ends on %s', async (buttonNames, expectedTitle) => {
  renderWidget(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Route name="List" component={ListScreen} />
        <Route name="Form" component={DirtyFormScreen} />
      </Navigator>
    </NavigationContainer>
  );
  for (const name of buttonNames) {
    await pressButton(name);
  }
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
