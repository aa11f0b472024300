import { pressButton, recordClip } from '../capture-actions';
import { NARROW_VIEWPORT, type Scenario, type ScenarioContext } from '../scenario';

/** Opens `pathPrefix` with the id of a member who has blocked the sender, so sends are refused. */
async function launchBlockedSender(context: ScenarioContext, pathPrefix: string): Promise<void> {
  const { server, createMember, launchApp } = context;
  const recipient = await createMember({ display_name: 'Tom Berg' });
  const member = await createMember();
  await server.callAs(recipient)('setMemberBlocked', { memberId: member.id, isBlocked: true });
  await launchApp({ member, path: pathPrefix + recipient.id });
}

async function composeVideo({ page }: ScenarioContext): Promise<void> {
  await recordClip(page, 31_000);
  await page.getByLabel('Title', { exact: true }).fill('Floor plan changes');
}

export const scenarios: Scenario[] = [
  {
    name: 'failed-video',
    async run(context) {
      const { page, capture } = context;
      await launchBlockedSender(context, '/record?to=');
      await composeVideo(context);
      await pressButton(page, 'Send');
      await page.getByText('Couldn’t send').click();
      await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
      await capture('actions');
      await pressButton(page, 'Cancel send');
      await capture('confirmation');
    },
  },
  {
    name: 'messages',
    viewport: NARROW_VIEWPORT,
    async run(context) {
      const { page, setAirplaneMode, capture } = context;
      await launchBlockedSender(context, '/conversations/');
      await page.getByPlaceholder('Message').fill('Can you look at the floor plan?');
      await pressButton(page, 'Send');
      await page.getByText('This can’t be delivered.').waitFor();
      await setAirplaneMode(true);
      await page.getByPlaceholder('Message').fill('I’ll be there at three.');
      await pressButton(page, 'Send');
      await page.getByText('Sends when you’re back online').waitFor();
      await capture();
    },
  },
  {
    name: 'undelivered',
    async run(context) {
      const { page, capture } = context;
      await launchBlockedSender(context, '/record?to=');
      await composeVideo(context);
      await page.getByRole('switch', { name: /^Create share link/ }).click();
      await pressButton(page, 'Send');
      await page.getByText(/couldn’t be delivered/).waitFor();
      await capture();
    },
  },
];
