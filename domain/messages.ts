import { MAX_TEXT_LENGTHS } from './limits';
import { createTextSchema } from './text';

/** Empty text is valid only beside a video. */
export const messageTextSchema = createTextSchema('A message', MAX_TEXT_LENGTHS.message);
