import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ActionSheet } from './action-sheet';

function Menu({ onPress }) {
  const [visible, setVisible] = useState(true);
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ActionSheet
        visible={visible}
        onClose={() => setVisible(false)}
        actions={[{ label: 'Add images', onPress }]}
      />
    </SafeAreaInsetsContext>
  );
}

function isModalMounted() {
  return screen.UNSAFE_queryByType(Modal) !== null;
}

test('runs the chosen action only after its modal is unmounted', async () => {
  const onPress = jest.fn(isModalMounted);
  render(<Menu onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Add images' }));

  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
  expect(onPress).toHaveReturnedWith(false);
});

test('closes on Android’s back button', async () => {
  render(<Menu onPress={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(isModalMounted()).toBe(false));
});
