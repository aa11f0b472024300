import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppErrorBoundary } from './app-error-boundary';

test('replaces a subtree that throws, and mounts it again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failure');
    return <Text>Recovered</Text>;
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <AppErrorBoundary>
        <Content />
      </AppErrorBoundary>
    </SafeAreaInsetsContext>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
