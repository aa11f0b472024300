import { MAX_TEXT_LENGTHS } from '@domain/limits';

import { NARROW_VIEWPORT, type Scenario } from '../scenario';

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, text).trim();
}

const LONGEST_PROFILE = {
  display_name: repeatToLength('Maximiliana Featherstonehaugh ', MAX_TEXT_LENGTHS.displayName),
  title: repeatToLength('Senior Director of Operations ', MAX_TEXT_LENGTHS.jobTitle),
  organization: repeatToLength('International Harbor Laboratories ', MAX_TEXT_LENGTHS.organization),
  bio: repeatToLength('I keep launches on schedule and teams informed. ', MAX_TEXT_LENGTHS.bio),
};

export const scenarios: Scenario[] = [
  {
    name: 'profile-setup',
    async run({ page, createMember, launchApp }) {
      await launchApp({ member: await createMember({ display_name: '' }) });
      await page.getByLabel('Display name').fill('Alex Morgan');
      await page.getByLabel('Job title').fill('Head of Operations');
      await page.getByLabel('Organization').fill('Harbor Labs');
      await page.getByLabel('Bio').fill('I keep launches on schedule.');
    },
  },
  {
    name: 'my-profile',
    async run({ page, seed, launchApp, capture }) {
      await launchApp({ member: seed.members.alex, path: '/profile' });
      await page.getByRole('button', { name: /^Invites, / }).waitFor();
      await capture('admin');
      await page.getByRole('button', { name: 'Edit profile' }).click();
      await page.getByLabel('Job title').fill('Chief of Staff');
      await capture('edit');
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByText('Discard your profile changes?').waitFor();
      await capture('discard');
    },
  },
  {
    name: 'my-profile-upload',
    async run({ page, createMember, launchApp, capture, setAirplaneMode }) {
      const member = await createMember({ display_name: 'Robin Vale', title: 'Surveyor' });
      await launchApp({ member, path: '/profile', mediaStoreMode: 'refusing' });
      await page.getByRole('button', { name: 'Record video' }).waitFor();
      await capture('empty');
      await page.getByRole('button', { name: 'Record video' }).click();
      await page.getByRole('button', { name: 'Start recording' }).click();
      await page.getByText('0:42').waitFor();
      await page.getByRole('button', { name: 'Stop recording' }).click();
      await setAirplaneMode(true);
      await page.getByRole('button', { name: 'Use video' }).click();
      await page.getByRole('button', { name: 'Upload options' }).waitFor();
      await capture('offline');
      await setAirplaneMode(false);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await capture('failed');
    },
  },
  {
    name: 'profile-view',
    async run({ page, seed, launchApp, capture }) {
      await launchApp({ member: seed.members.alex, path: `/members/${seed.members.maya.id}` });
      await page.getByRole('button', { name: 'Message' }).waitFor();
      await capture('video');
      await page.getByRole('button', { name: 'More options' }).click();
      await capture('menu');
    },
  },
  {
    name: 'profile-longest',
    viewport: NARROW_VIEWPORT,
    async run({ page, createMember, launchApp, navigate, capture }) {
      await launchApp({ member: await createMember(LONGEST_PROFILE), path: '/profile' });
      await page.getByRole('button', { name: /^Invites, / }).waitFor();
      await capture('own');
      await navigate(`/members/${(await createMember(LONGEST_PROFILE)).id}`);
      await page.getByRole('button', { name: 'More options' }).waitFor();
      await capture('other');
      await navigate('/members/deleted-member');
      await page.getByText('Former member').waitFor();
      await capture('former');
    },
  },
];
