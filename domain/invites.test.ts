import { inviteCodeSchema } from './invites';

test.each(['k7q2m9xa', ' K7Q2 M9XA\n', 'K7Q2-M9XA', 'K7Q2–M9XA', 'Ｋ７Ｑ２Ｍ９ＸＡ'])(
  'reads %j as the code K7Q2M9XA',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7Q2M9XA');
  },
);

test.each(['K7Q2M9X', 'K7Q2M9XAB', 'K7Q2M9X!'])('explains the format for %s', (text) => {
  expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toBe(
    'A code has 8 characters: A–Z and 0–9.',
  );
});
