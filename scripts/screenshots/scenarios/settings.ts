import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    async run({ page, seed, launchApp, capture }) {
      await launchApp({
        member: seed.members.alex,
        path: '/settings',
        pushService: { permission: 'denied' },
      });
      await page.getByRole('switch', { name: 'New videos', checked: true }).waitFor();
      await capture('notifications-denied');
      await page.getByRole('button', { name: /^Sign out/ }).click();
      await capture('sign-out');
    },
  },
  {
    name: 'delete-account',
    async run({ page, createMember, launchApp, capture, stallFunction }) {
      const member = await createMember();
      await stallFunction('deleteAccount');
      await launchApp({ member, path: '/delete-account' });
      await page.getByLabel('Password', { exact: true }).fill(member.password);
      await capture('form');
      await page.getByRole('button', { name: 'Delete account' }).click();
      await page.getByText('Delete your account?').waitFor();
      await capture('confirm');
      await page.getByRole('button', { name: 'Delete permanently' }).click();
      await page.getByText('Deleting your account').waitFor();
      await capture('progress');
    },
  },
];
