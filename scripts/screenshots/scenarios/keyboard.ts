import { pressButton, recordClip } from '../capture-actions';
import type { Scenario, ScenarioContext } from '../scenario';

/** A browser has no keyboard, so the viewport is what one leaves of a 375×667 phone. */
const KEYBOARD_VIEWPORT = { width: 375, height: 667 - 260 };

async function captureField(
  { page, capture }: ScenarioContext,
  label: string,
  text: string,
  stateName: string,
): Promise<void> {
  const field = page.getByLabel(label, { exact: true }).filter({ visible: true });
  await field.fill(text);
  await field.evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await capture(stateName);
}

export const scenarios: Scenario[] = [
  {
    name: 'signed-out',
    viewport: KEYBOARD_VIEWPORT,
    async run(context) {
      const { seed, launchApp, navigate } = context;
      await launchApp();
      await captureField(context, 'Invite code', 'K7Q2!', 'welcome');
      await navigate(`/sign-up?code=${seed.inviteCode}`);
      await captureField(context, 'Password', 'a long password', 'sign-up');
      await navigate('/sign-in');
      await context.page.getByText('Welcome back').waitFor();
      await captureField(context, 'Password', 'a long password', 'sign-in');
    },
  },
  {
    name: 'profile-setup',
    viewport: KEYBOARD_VIEWPORT,
    async run(context) {
      await context.launchApp({ member: await context.createMember({ display_name: '' }) });
      await captureField(context, 'Bio', 'I keep launches on schedule.', 'bio');
    },
  },
  {
    name: 'member',
    viewport: KEYBOARD_VIEWPORT,
    async run(context) {
      const { page, seed, launchApp, navigate } = context;
      await launchApp({
        member: seed.members.alex,
        path: `/conversations/${seed.members.maya.id}`,
      });
      await page.getByRole('button', { name: 'Can you confirm by noon?' }).waitFor();
      await captureField(
        context,
        'Message',
        'Friday works.\nI’ll bring the permits.',
        'conversation',
      );

      await navigate('/record');
      await pressButton(page, 'Speaker notes');
      await captureField(context, 'Notes', 'Pad is ready for Friday', 'notes');
      await pressButton(page, 'Done');
      await recordClip(page, 8_000);
      await captureField(context, 'Text', 'The report lists the two open permits.', 'compose');
      await pressButton(page, /^Add links/);
      await captureField(context, 'Web address', 'https://example.com', 'link');

      await navigate('/delete-account');
      await page.keyboard.press('Escape');
      await captureField(context, 'Password', 'a long password', 'delete-account');
    },
  },
];
