import { extractInviteCode } from './invite-code-input';

test('ignores case, spaces and hyphens', () => {
  expect(extractInviteCode(' k7q2-m9 xa\n')).toBe('K7Q2M9XA');
});

test('finds the code in a message that contains an invite link', () => {
  const message = 'Join me on Briefcast.\nOpen briefcast://welcome?code=K7Q2M9XA. See you!';

  expect(extractInviteCode(message)).toBe('K7Q2M9XA');
});

test('does not shorten an overlong code in a link to a valid one', () => {
  expect(extractInviteCode('briefcast://welcome?code=K7Q2M9XAB')).not.toBe('K7Q2M9XA');
});
