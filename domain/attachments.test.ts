import { randomUUID } from 'node:crypto';

import { attachmentListSchema, getLinkHost, linkUrlSchema } from './attachments';

function getFirstMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

test('trims a link and lower-cases its scheme only', () => {
  expect(linkUrlSchema.parse('  HTTPS://example.com/Plan ')).toBe('https://example.com/Plan');
});

test.each(['example.com', 'ftp://example.com', 'javascript:alert(1)', 'mailto:a@example.com'])(
  'explains the required scheme for %s',
  (url) => {
    expect(getFirstMessage(linkUrlSchema, url)).toBe('A link must start with http:// or https://');
  },
);

test.each(['https://', 'https://exa mple.com'])('refuses the malformed address %s', (url) => {
  expect(getFirstMessage(linkUrlSchema, url)).toBe('This doesn’t look like a web address.');
});

test('shows the real host of a link whose user name looks like a host', () => {
  expect(getLinkHost('https://bank.example@other.example/login')).toBe('other.example');
});

test.each([
  ['image', 5],
  ['document', 3],
])('limits the number of %s attachments to %d', (type, maxCount) => {
  const files = Array.from({ length: maxCount + 1 }, () => ({
    type,
    id: randomUUID(),
    fileName: 'a',
  }));
  expect(attachmentListSchema.safeParse(files.slice(1)).success).toBe(true);
  expect(getFirstMessage(attachmentListSchema, files)).toBe(
    `You can attach up to ${maxCount} ${type}s.`,
  );
});
