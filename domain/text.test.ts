import { createTextSchema } from './text';

const schema = createTextSchema('The title', 3);

test('counts an emoji as one character', () => {
  expect(schema.parse('😀😀😀')).toBe('😀😀😀');
});

test('trims before counting', () => {
  expect(schema.parse('  abc\n')).toBe('abc');
});

test('names the field and the limit', () => {
  expect(schema.safeParse('abcd').error.issues[0].message).toBe(
    'The title can be at most 3 characters.',
  );
});
