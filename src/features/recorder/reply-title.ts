import { MAX_TEXT_LENGTHS } from '@domain/limits';
import { truncateToCodePoints } from '@domain/text';

/** A reply to a reply keeps a single "Re:". */
export function buildReplyTitle(originalTitle: string): string {
  const title = `Re: ${originalTitle.replace(/^re:\s*/i, '')}`;
  return truncateToCodePoints(title, MAX_TEXT_LENGTHS.title).trim();
}
