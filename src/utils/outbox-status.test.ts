import FIXTURES from '@/services/account-storage/records-version-1.json';

import { getOutboxStatus } from './outbox-status';

const { draft } = FIXTURES.draft.record;
const clipId = draft.videoId;
const fileId = draft.attachments[0].id;

function getLabel(fields, statuses = {}, isOnline = true) {
  const item = { payload: { type: 'video', draft }, state: 'sending', attempts: 0, ...fields };
  return getOutboxStatus(item, statuses, isOnline).label;
}

test('progress is that of the slowest file', () => {
  const statuses = {
    [clipId]: { phase: 'uploading', fraction: 0.8 },
    [fileId]: { phase: 'uploading', fraction: 0.25 },
  };

  expect(getLabel({}, statuses)).toBe('Uploading 25%');
});

test('processing shows once every upload has ended', () => {
  const statuses = { [clipId]: { phase: 'processing' }, [fileId]: { phase: 'ready', mime: null } };

  expect(getLabel({}, statuses)).toBe('Processing…');
});

test('a failure still shows while offline', () => {
  expect(getLabel({ state: 'failed' }, {}, false)).toBe('Couldn’t send');
});

test('a wait between attempts differs from a wait for an earlier item', () => {
  expect(getLabel({ state: 'queued', attempts: 1 })).toBe('Trying again soon…');
  expect(getLabel({ state: 'queued' })).toBe('Waiting to send…');
});
