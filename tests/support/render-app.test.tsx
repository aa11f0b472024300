import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { createTestMember, sendTestVideo } from './test-server';

test('a restart keeps the session of an offline device', async () => {
  const [sender, member] = [await createTestMember(), await createTestMember()];
  await sendTestVideo(sender, { title: 'Site visit', recipients: [member] });
  const app = await renderApp({ member });
  await screen.findByText('Site visit');
  expect(app.getPathname()).toBe('/');

  app.device.setAirplaneMode(true);
  await screen.findByText('Offline');
  const restartedApp = await app.restart('/profile');

  expect(await screen.findByText('Invites')).toBeOnTheScreen();
  expect(restartedApp.getPathname()).toBe('/profile');
});
