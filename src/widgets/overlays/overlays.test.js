import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { pressButton, renderWidget } from '../../../test/support/renderWidget';
import { BottomSheet, Button, Screen, useToast } from '..';

const RemoveButton = ({ onUndo }) => {
  const { showToast } = useToast();
  return <Button label="Remove" onPress={() => showToast('Removed', { onUndo })} />;
};

const getSheet = () => screen.UNSAFE_getByType(Modal);
const pressAndroidBack = () =>
  act(async () => {
    fireEvent(getSheet(), 'requestClose');
  });

test('draws a toast inside the open sheet', async () => {
  renderWidget(
    <Screen title="Cart">
      <BottomSheet title="Line">
        <RemoveButton />
      </BottomSheet>
    </Screen>
  );
  await pressButton('Remove');
  expect(within(getSheet()).getByText('Removed')).toBe(screen.getByText('Removed'));
});

test('runs Undo and dismisses its toast', async () => {
  const onUndo = jest.fn();
  renderWidget(<RemoveButton onUndo={onUndo} />);
  await pressButton('Remove');
  await pressButton('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

test('asks inside a dirty sheet before closing it', async () => {
  const onClose = jest.fn();
  renderWidget(<BottomSheet title="Payment" isDirty onClose={onClose} />);
  await pressAndroidBack();
  expect(within(getSheet()).getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('closes a dirty sheet after Discard', async () => {
  const onClose = jest.fn();
  renderWidget(<BottomSheet title="Payment" isDirty onClose={onClose} />);
  await pressButton('Close');
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('declines a confirmation on Android back and keeps the sheet', async () => {
  const onClose = jest.fn();
  renderWidget(<BottomSheet title="Payment" isDirty onClose={onClose} />);
  await pressButton('Close');
  await pressAndroidBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
