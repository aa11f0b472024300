import type { Page } from 'playwright-core';

import { createUser } from '../../../dev/server/member-factory';
import { NARROW_VIEWPORT, type Scenario } from '../scenario';

async function fillCredentials(page: Page, password: string): Promise<void> {
  await page.getByLabel('E-mail').fill('alex@example.com');
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export const scenarios: Scenario[] = [
  {
    name: 'welcome',
    async run({ page, launchApp, capture }) {
      await launchApp();
      await page.getByLabel('Invite code').waitFor();
      await capture('empty');
      await page.getByLabel('Invite code').fill('K7Q2M9XA');
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.getByText('Invite not valid').waitFor();
      await capture('refused');
    },
  },
  {
    name: 'welcome-no-member',
    viewport: NARROW_VIEWPORT,
    async run({ page, server, launchApp }) {
      await launchApp({ member: await createUser(server), path: '/welcome?code=K7Q2M9XA' });
      await page.getByText('One more step.').waitFor();
    },
  },
  {
    name: 'sign-up',
    async run({ page, seed, launchApp, capture }) {
      await launchApp({ path: `/welcome?code=${seed.inviteCode}` });
      await page.getByRole('button', { name: 'Continue' }).click();
      await fillCredentials(page, 'a long password');
      await capture('filled');
      await fillCredentials(page, 'short');
      await page.getByRole('button', { name: 'Create account' }).click();
      await page.getByText('Use at least 8 characters.').waitFor();
      await capture('invalid');
    },
  },
  {
    name: 'sign-in',
    async run({ page, launchApp, capture }) {
      await launchApp({ path: '/sign-in', isAirplaneModeEnabled: true });
      await fillCredentials(page, 'a long password');
      await page.getByRole('button', { name: 'Sign in' }).click();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await capture('offline');
    },
  },
  {
    name: 'reset-password',
    async run({ page, launchApp, capture }) {
      await launchApp({ path: '/reset-password' });
      await page.getByLabel('E-mail').fill('alex@example.com');
      await capture('form');
      await page.getByRole('button', { name: 'Send reset link' }).click();
      await page.getByText('Check your e-mail').waitFor();
      await capture('sent');
    },
  },
  {
    name: 'deactivated',
    async run({ page, createMember, launchApp }) {
      await launchApp({ member: await createMember({ status: 'deactivated' }) });
      await page.getByText('Your account is deactivated').waitFor();
    },
  },
];
