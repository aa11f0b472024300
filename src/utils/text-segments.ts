import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

// Other schemes, such as the app's own, would let a member's text trigger actions on the device.
const OPENABLE_URL = /^(https?:\/\/|mailto:)/i;
const RIGHT_TO_LEFT_LETTER =
  /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}\p{Script=Nko}]/u;

/** Splits `text` at web and e-mail addresses. The segments' texts add up to `text`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.v, url: OPENABLE_URL.test(url) ? url : null };
  });
}

/** The direction of the first letter, as in the Unicode bidirectional algorithm. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
