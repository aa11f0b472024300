import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button to be enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Replaces the text of each field, given by its label. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export async function submitInviteCode(code: string): Promise<void> {
  await fillFields({ 'Invite code': code });
  await pressButton('Continue');
}
