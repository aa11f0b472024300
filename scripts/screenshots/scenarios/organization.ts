import { randomUUID } from 'node:crypto';

import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'admin',
    async run({ page, createMember, launchApp, capture }) {
      const organization = { organization: 'Fjord Freight', organization_id: randomUUID() };
      await createMember({ ...organization, display_name: 'Kofi Mensah', title: 'Dispatcher' });
      await createMember({ ...organization, display_name: 'Lena Vogt', status: 'deactivated' });
      await createMember({ ...organization, display_name: '' });
      // Members are deleted in this order, and the last admin can leave only when alone.
      const admin = await createMember({
        ...organization,
        display_name: 'Ingrid Solberg',
        title: 'Managing Director',
        role: 'admin',
      });
      const clickButton = (name: string | RegExp): Promise<void> =>
        page.getByRole('button', { name, exact: true }).click();

      await launchApp({ member: admin, path: '/organization' });
      await page.getByText('Kofi Mensah').waitFor();
      await capture('roster');

      await clickButton(/^Kofi Mensah/);
      await capture('member-options');

      await clickButton('Deactivate');
      await page.getByText('Deactivate Kofi Mensah?').waitFor();
      await capture('deactivate');

      await clickButton('Cancel');
      await clickButton(/^Invite codes/);
      await page.getByText('No open codes').waitFor();
      await capture('no-codes');

      await clickButton('Create codes');
      await capture('create-codes');

      await clickButton('Create');
      await page.getByText('10 codes created').waitFor();
      await capture('codes-created');

      await clickButton('Done');
      await page.getByText('10 codes created').waitFor({ state: 'hidden' });
      await capture('codes');
    },
  },
];
