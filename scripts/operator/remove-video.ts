import { parseArgs } from 'node:util';

import { uuidSchema } from '@domain/ids';

import { eraseVideoDocuments } from '../../functions/src/videos/erase-video';
import { parseArgument, runOperatorCommand } from './run-operator-command';

runOperatorCommand(async (context) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const videoId = parseArgument('VIDEO_ID', uuidSchema, positionals[0]);
  if (!(await context.collections.videos.doc(videoId).get()).exists) {
    throw new Error(`There is no video with the id ${videoId}.`);
  }
  await eraseVideoDocuments(context, videoId);
  return [`Video ${videoId} is deleted. The scheduled job removes its files from the bucket.`];
});
