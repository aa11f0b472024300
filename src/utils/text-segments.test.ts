import { getTextDirection, splitLinks } from './text-segments';

function getUrls(text) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

describe('splitLinks', () => {
  test.each([
    ['See https://example.com/plan?q=1.', ['https://example.com/plan?q=1']],
    ['(example.com/plan)', ['https://example.com/plan']],
    ['Write to maya@example.com', ['mailto:maya@example.com']],
    ['The file is report.pdf', []],
    ['file:///notes.txt briefcast://settings', []],
  ])('finds the openable links in %j', (text, expectedUrls) => {
    expect(getUrls(text)).toEqual(expectedUrls);
  });

  test('keeps every character of the text', () => {
    const text = '👩🏽‍🚀  שלום example.com\r\n\n<b>مرحبا</b>';

    const segmentTexts = splitLinks(text).map((segment) => segment.text);

    expect(segmentTexts.join('')).toBe(text);
  });
});

test.each([
  ['Hello مرحبا', 'ltr'],
  ['👍 12 مرحبا Hello', 'rtl'],
  ['שלום', 'rtl'],
  ['🎉', 'ltr'],
])('the direction of %j is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
