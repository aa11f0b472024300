import type { Page } from 'playwright-core';

import type { Seed } from '../../../dev/seed/seed-workplace';
import type { Scenario, ScenarioContext } from '../scenario';

const OFFLINE_ERRORS = /Could not reach Cloud Firestore/;

/** The screens whose data is not loaded at launch. Video detail has its own file. */
function getPathsByName({ members }: Seed): Record<string, string> {
  return {
    conversation: `/conversations/${members.tom.id}`,
    profile: '/members/not-stored',
    invites: '/invites',
    roster: '/organization',
    codes: '/organization/invites',
  };
}

async function stallFirestore(page: Page): Promise<void> {
  await page.route(/google\.firestore/, () => undefined);
}

/** Opens a screen that stores none of the data of the others. */
async function launchAtSettings({ page, seed, launchApp }: ScenarioContext): Promise<void> {
  await launchApp({ member: seed.members.alex, path: '/settings' });
  await page.getByRole('switch', { name: 'New videos', checked: true }).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'skeleton',
    expectedErrors: OFFLINE_ERRORS,
    async run(context) {
      await launchAtSettings(context);
      await stallFirestore(context.page);
      for (const [name, path] of Object.entries(getPathsByName(context.seed))) {
        await context.navigate(path);
        await context.capture(name);
      }
    },
  },
  {
    name: 'error',
    expectedErrors: OFFLINE_ERRORS,
    async run(context) {
      await launchAtSettings(context);
      await context.setAirplaneMode(true);
      for (const [name, path] of Object.entries(getPathsByName(context.seed))) {
        await context.navigate(path);
        await context.page.getByRole('button', { name: 'Retry' }).waitFor();
        await context.capture(name);
      }
    },
  },
  {
    name: 'launch',
    expectedErrors: OFFLINE_ERRORS,
    async run({ page, seed, launchApp, setAirplaneMode, capture }) {
      await stallFirestore(page);
      await launchApp({ member: seed.members.alex });
      await page.getByLabel('Loading your account').waitFor();
      await capture('waiting');
      await setAirplaneMode(true);
      await page.getByText('Couldn’t load your account').waitFor();
      await capture('error');
    },
  },
  {
    name: 'error-boundary',
    expectedErrors: /Storage is read-only/,
    async run({ page, launchApp }) {
      await page.addInitScript(() => {
        Storage.prototype.removeItem = (key) => {
          if (key === 'signed-in-member-id') throw new Error('Storage is read-only');
        };
      });
      await launchApp();
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
