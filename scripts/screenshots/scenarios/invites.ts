import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'invites',
    async run({ page, seed, launchApp, capture }) {
      await launchApp({ member: seed.members.alex, path: '/invites' });
      await page.getByText('Open', { exact: true }).waitFor();
      await capture('list');
      await page
        .getByRole('button', { name: /^Options for/ })
        .first()
        .click();
      await page.getByRole('button', { name: 'Revoke' }).click();
      await page.getByRole('button', { name: 'Revoke invite' }).waitFor();
      await capture('revoke');
    },
  },
  {
    name: 'invites-first',
    async run({ page, createMember, launchApp, capture }) {
      await launchApp({ member: await createMember(), path: '/invites' });
      await page.getByText('No invites yet').waitFor();
      await capture('empty');
      await page.getByRole('button', { name: 'Create invite' }).click();
      await page.getByText(/created$/).waitFor();
      await capture('created');
    },
  },
];
