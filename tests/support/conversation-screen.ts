import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillFields, pressButton } from './form-actions';
import { renderApp } from './render-app';
import { createTestMember } from './test-server';

export async function createMemberPair() {
  const [alex, maya] = await Promise.all([
    createTestMember({ display_name: 'Alex Morgan' }),
    createTestMember({ display_name: 'Maya Okafor' }),
  ]);
  return { alex, maya };
}

/** Resolves once the other member and the first page of messages have loaded. */
export async function openConversation(member, otherMember, options = {}) {
  const app = await renderApp({
    member,
    initialUrl: `/conversations/${otherMember.id}`,
    ...options,
  });
  await screen.findByRole('button', { name: `${otherMember.display_name}, view profile` });
  await screen.findAllByText(/^(No messages yet|Today|Message \d+)$/);
  return app;
}

export async function typeMessage(text) {
  fireEvent.changeText(await screen.findByPlaceholderText('Message'), text);
}

export async function submitMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

export function getComposerText() {
  return screen.getByPlaceholderText('Message').props.value;
}

export async function openMessageOptions(name) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

export async function signOutInSettings() {
  router.push('/settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out of Briefcast?');
  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByLabelText('Invite code');
}

/** Signs out and signs in as `member` while the app keeps running. */
export async function switchAccount(member) {
  await signOutInSettings();
  router.push('/sign-in');
  await fillFields({ 'E-mail': member.email, Password: member.password });
  await pressButton('Sign in');
  await screen.findByRole('tab', { name: /^Messages/ });
}
