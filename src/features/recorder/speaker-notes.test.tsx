import { screen, waitFor } from '@testing-library/react-native';

import {
  openRecorder,
  readStoredDrafts,
  recordClip,
  startRecording,
  waitForCompose,
} from '../../../tests/support/capture-steps';
import { fillFields, pressButton } from '../../../tests/support/form-actions';

const NOTES = 'Pad is ready for Friday';

async function writeNotes(notes) {
  await pressButton('Speaker notes');
  await fillFields({ Notes: notes });
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByLabelText('Notes')).not.toBeOnTheScreen());
}

async function composeWithNotes() {
  const app = await openRecorder();
  await writeNotes(NOTES);
  await recordClip(app);
  await waitForCompose(app);
  return app;
}

test('notes are shown while recording and can be hidden', async () => {
  const app = await openRecorder();
  await writeNotes(NOTES);

  await startRecording(app, 0);
  expect(screen.getByText(NOTES)).toBeOnTheScreen();
  await pressButton('Hide notes');

  await waitFor(() => expect(screen.queryByText(NOTES)).not.toBeOnTheScreen());
});

test('notes are stored with the draft and are not its text', async () => {
  const app = await composeWithNotes();

  expect(readStoredDrafts(app)).toMatchObject([{ notes: NOTES, body: '' }]);
});

test('one tap appends the notes to the text', async () => {
  const app = await composeWithNotes();
  await fillFields({ Text: 'Summary' });

  await pressButton('Notes to text');

  await waitFor(() => expect(readStoredDrafts(app)[0].body).toBe(`Summary\n\n${NOTES}`));
  expect(screen.queryByRole('button', { name: 'Notes to text' })).not.toBeOnTheScreen();
});

test('a retake shows the draft’s notes and stores an edit', async () => {
  const app = await composeWithNotes();
  await pressButton('Retake');
  await screen.findByText(NOTES);

  await writeNotes('Two permits still open');

  await waitFor(() => expect(readStoredDrafts(app)[0].notes).toBe('Two permits still open'));
});

test('1,000 characters are accepted', async () => {
  await openRecorder();

  await writeNotes('🚀'.repeat(1_000));

  expect(screen.getByText('🚀'.repeat(1_000))).toBeOnTheScreen();
});

test('1,001 characters are refused and stay in the field', async () => {
  await openRecorder();
  await pressButton('Speaker notes');

  await fillFields({ Notes: 'x'.repeat(1_001) });

  expect(await screen.findByText('Notes can be at most 1,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(1_001));
});

test('closing before a recording asks about the notes', async () => {
  const app = await openRecorder();
  await writeNotes(NOTES);

  await pressButton('Close');
  await screen.findByText('Discard your notes?');
  expect(app.getPathname()).toBe('/record');
  await pressButton('Discard notes');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});
