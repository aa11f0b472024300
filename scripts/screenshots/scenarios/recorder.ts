import type { Page } from 'playwright-core';

import { NARROW_VIEWPORT, type Scenario } from '../scenario';
import { pressButton, recordClip, startRecording } from '../capture-actions';

const NOTES = 'Pad is ready for Friday\nTwo permits still open\nNeed a yes on the budget';
const LONGEST_NOTES = 'Walk through the open permits and who signs each one. '.repeat(18);
const BLOCKED = { status: 'denied', canAskAgain: false } as const;

async function typeNotes(page: Page, notes: string): Promise<void> {
  await pressButton(page, 'Speaker notes');
  await page.getByLabel('Notes', { exact: true }).fill(notes);
}

/** Shifts the clock that the countdown reads. */
function shiftClock(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((offsetMs) => {
    const getTimeMs = performance.now.bind(performance);
    performance.now = () => getTimeMs() + offsetMs;
  }, durationMs);
}

export const scenarios: Scenario[] = [
  {
    name: 'recorder',
    async run({ page, createMember, launchApp, capture }) {
      await launchApp({ member: await createMember(), path: '/record' });
      await page.getByRole('timer').waitFor();
      await capture('idle');
      await typeNotes(page, NOTES);
      await capture('notes-editor');
      await pressButton(page, 'Done');
      // Reanimated compares this clock with frame times, so the two must agree while it runs.
      await shiftClock(page, -15_000);
      await startRecording(page, 0);
      await shiftClock(page, 15_000);
      await pressButton(page, 'Pause recording');
      await capture('paused');
      await pressButton(page, 'Close');
      await capture('close-question');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Resume recording');
      await capture('recording');
      await shiftClock(page, 19_000);
      await pressButton(page, 'Pause recording');
      await capture('last-seconds');
    },
  },
  {
    name: 'recorder-back-camera',
    async run({ page, seed, createMember, launchApp }) {
      await launchApp({ member: await createMember(), path: `/record?to=${seed.members.maya.id}` });
      await pressButton(page, 'Switch to back camera');
      await pressButton(page, 'Turn light on');
      await page.getByText('To Maya').waitFor();
    },
  },
  {
    name: 'recorder-longest-notes',
    viewport: NARROW_VIEWPORT,
    async run({ page, createMember, launchApp }) {
      const camera = { recordingOutcome: 'error' } as const;
      await launchApp({ member: await createMember(), path: '/record', camera });
      await typeNotes(page, LONGEST_NOTES);
      await pressButton(page, 'Done');
      await pressButton(page, 'Switch to back camera');
      await recordClip(page, 2_000);
      await page.getByText('The camera stopped').waitFor();
    },
  },
  {
    name: 'recorder-permission-denied',
    async run({ page, createMember, launchApp }) {
      const camera = { permissions: { camera: BLOCKED, microphone: BLOCKED } };
      await launchApp({ member: await createMember(), path: '/record', camera });
      await page.getByText('Open Settings').waitFor();
    },
  },
  {
    name: 'recorder-preview-failed',
    async run({ page, createMember, launchApp, chooseNextFiles, capture }) {
      const camera = { previewErrorMessage: 'The camera is in use.' };
      await launchApp({ member: await createMember(), path: '/record', camera });
      await page.getByText('Use the camera app').waitFor();
      await capture('fallback');
      await chooseNextFiles('site-report.pdf');
      await pressButton(page, 'Import a video');
      await page.getByText('isn’t a video').waitFor();
      await capture('import-refused');
    },
  },
  {
    name: 'recorder-profile',
    async run({ page, createMember, launchApp, capture }) {
      await launchApp({ member: await createMember(), path: '/record?mode=profile' });
      await page.getByRole('timer').waitFor();
      await capture('idle');
      await recordClip(page, 18_000);
      await page.getByText('Use video').waitFor();
      await capture('review');
    },
  },
];
