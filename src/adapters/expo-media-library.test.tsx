import { Asset } from 'expo-media-library';

import { expoMediaLibrary } from './expo-media-library';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: async () => ({ granted: true }),
}));

test('escapes the file name so that Android finds its extension', async () => {
  await expoMediaLibrary.saveVideo("file:///cache/export/Maya's%20Q&A,%20part%20(2)!.mp4");

  expect(Asset.create).toHaveBeenCalledWith(
    'file:///cache/export/Maya%27s%20Q%26A%2C%20part%20%282%29%21.mp4',
  );
});
