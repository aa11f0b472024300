import type { CallableName } from '@domain/callables';

import type { Callable } from './callable';
import { MEMBER_CALLABLES } from './members/member-callables';
import { VIDEO_CALLABLES } from './videos/video-callables';

export const CALLABLES: { [Name in CallableName]: Callable<Name> } = {
  ...MEMBER_CALLABLES,
  ...VIDEO_CALLABLES,
};
