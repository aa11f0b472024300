import { buildReplyTitle } from './reply-title';

test.each([
  ['Café opening menu', 'Re: Café opening menu'],
  ['Re: Budget', 'Re: Budget'],
  ['RE:Budget', 'Re: Budget'],
  ['Review notes', 'Re: Review notes'],
])('the reply to "%s" is titled "%s"', (originalTitle, expectedTitle) => {
  expect(buildReplyTitle(originalTitle)).toBe(expectedTitle);
});

test('a reply to the longest title is cut at 80 code points', () => {
  expect(buildReplyTitle('🚀'.repeat(80))).toBe(`Re: ${'🚀'.repeat(76)}`);
});
