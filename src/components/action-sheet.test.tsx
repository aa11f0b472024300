import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { Modal } from 'react-native';

import { ActionSheet } from './action-sheet';

function Menu({ onPress }) {
  const [visible, setVisible] = useState(true);
  return (
    <ActionSheet
      visible={visible}
      onClose={() => setVisible(false)}
      actions={[{ label: 'Add images', onPress }]}
    />
  );
}

function renderMenu(onPress) {
  renderRouter({
    _layout: () => <Stack />,
    index: () => <Menu onPress={onPress} />,
    other: () => null,
  });
}

function isModalMounted() {
  return screen.UNSAFE_queryByType(Modal) !== null;
}

test('runs the chosen action only after its modal is unmounted', async () => {
  const onPress = jest.fn(isModalMounted);
  renderMenu(onPress);

  fireEvent.press(screen.getByRole('button', { name: 'Add images' }));

  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
  expect(onPress).toHaveReturnedWith(false);
});

test('closes on Android’s back button', async () => {
  renderMenu(jest.fn());

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(isModalMounted()).toBe(false));
});

test('hides while another screen covers its own', () => {
  renderMenu(jest.fn());

  act(() => router.push('/other'));

  expect(screen.queryByText('Add images', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('shows again when its screen regains focus', () => {
  renderMenu(jest.fn());
  act(() => router.push('/other'));

  act(() => router.back());

  expect(screen.getByRole('button', { name: 'Add images' })).toBeOnTheScreen();
});
