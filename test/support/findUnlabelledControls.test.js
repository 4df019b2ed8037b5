import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { findUnlabelledControls } from './findUnlabelledControls';

test('reports only the controls that lack a role or a label', () => {
  render(
    <View>
      <Pressable role="button" aria-label="Save" />
      <Pressable role="button">
        <Text>No label</Text>
      </Pressable>
      <Pressable aria-label="No role">
        <Text>No role</Text>
      </Pressable>
      <TextInput aria-label="Name" />
      <TextInput placeholder="Phone" />
    </View>
  );
  expect(findUnlabelledControls(screen.root)).toEqual([
    'View: No label',
    'View: No role',
    'TextInput: Phone',
  ]);
});
