import { formatDayAndTime, formatListTime } from './format-time';

const nowMs = new Date(2027, 0, 10, 0, 30).getTime();

test.each([
  [new Date(2027, 0, 10, 0, 5), '12:05 AM'],
  [new Date(2027, 0, 9, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 7, 12, 0), 'Thursday'],
  [new Date(2027, 0, 3, 12, 0), 'Jan 3'],
  [new Date(2026, 11, 20, 12, 0), 'Dec 20, 2026'],
])('lists %p as %s', (date, expectedText) => {
  expect(formatListTime(date.getTime(), nowMs)).toBe(expectedText);
});

test('writes yesterday in lower case inside a sentence', () => {
  expect(formatDayAndTime(new Date(2027, 0, 9, 16, 20).getTime(), nowMs)).toBe(
    'yesterday, 4:20 PM',
  );
});
