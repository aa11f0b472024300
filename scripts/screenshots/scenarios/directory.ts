import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'members',
    async run({ page, seed, launchApp, setAirplaneMode, capture }) {
      const searchField = page.getByPlaceholder('Search by name or organization');
      const daniel = page.getByRole('button', { name: /^Daniel Reyes, Chef/ });
      await launchApp({ member: seed.members.alex, path: '/members' });
      await daniel.waitFor();
      await capture('all');

      await searchField.fill('lab');
      await daniel.waitFor({ state: 'hidden' });
      await capture('search');

      await searchField.fill('zzz');
      await page.getByText('No members found').waitFor();
      await capture('no-results');

      await setAirplaneMode(true);
      await searchField.fill('yusuf');
      await page.getByText('Couldn’t search').waitFor();
      await capture('offline');
    },
  },
];
