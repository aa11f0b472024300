import { screen } from '@testing-library/react-native';

import { REFUSAL_MESSAGES } from '@domain/refusals';

import { pressButton } from '../../../tests/support/form-actions';
import { renderApp } from '../../../tests/support/render-app';
import { readMember } from '../../../tests/support/stored-documents';
import { createTestOrganization } from '../../../tests/support/test-organization';
import { callAs, createTestMember } from '../../../tests/support/test-server';

let organization;

beforeEach(async () => {
  organization = await createTestOrganization();
});

function openRoster(member = organization.admin) {
  return renderApp({ member, initialUrl: '/organization' });
}

async function chooseAction(actionLabel, question) {
  await pressButton(/^Maya Okafor/);
  await pressButton(actionLabel);
  await screen.findByText(question);
}

test('the roster shows the organization’s members with their role and status', async () => {
  await organization.addMember({ display_name: 'Jun Park', role: 'admin' });
  await organization.addMember({ display_name: 'Maya Okafor', title: 'Site Lead' });
  await organization.addMember({ display_name: 'Tom Lindqvist', status: 'deactivated' });
  await organization.addMember({ display_name: '' });
  await createTestMember({ display_name: 'Outsider', organization: organization.name });

  await openRoster();

  await screen.findByText(/\(you\)$/);
  const rows = screen.getAllByRole('button', { name: /^(New member|Jun|Maya|Tom|Outsider)/ });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'New member, Setting up their profile',
    'Jun Park, Admin',
    'Maya Okafor, Site Lead',
    'Tom Lindqvist, Deactivated',
  ]);
});

test.each([
  ['Make admin', {}, 'Make Maya Okafor an admin?', { role: 'admin' }, 'Maya Okafor, Admin'],
  [
    'Deactivate',
    {},
    'Deactivate Maya Okafor?',
    { status: 'deactivated' },
    'Maya Okafor, Deactivated',
  ],
  [
    'Reactivate',
    { status: 'deactivated' },
    'Reactivate Maya Okafor?',
    { status: 'active' },
    'Maya Okafor',
  ],
])(
  '%s asks first, then updates the row',
  async (label, fields, question, expectedFields, expectedRow) => {
    const maya = await organization.addMember({ display_name: 'Maya Okafor', ...fields });
    await openRoster();

    await chooseAction(label, question);
    await pressButton(label);

    expect(await screen.findByLabelText(expectedRow)).toBeOnTheScreen();
    expect(await readMember(maya)).toMatchObject(expectedFields);
  },
);

test('a refusal is shown in the confirmation sheet', async () => {
  const maya = await organization.addMember({ display_name: 'Maya Okafor' });
  await openRoster();
  await chooseAction('Make admin', 'Make Maya Okafor an admin?');
  await callAs(maya)('deleteAccount', {});

  await pressButton('Make admin');

  expect(await screen.findByText(REFUSAL_MESSAGES.memberUnavailable)).toBeOnTheScreen();
});

test('an admin has no actions on their own row', async () => {
  await openRoster();

  await screen.findByText(/\(you\)$/);

  expect(screen.queryByRole('button', { name: /\(you\)/ })).toBeNull();
});

test('a member who is not an admin cannot open the screen', async () => {
  const app = await openRoster(await organization.addMember());

  await screen.findByRole('tab', { name: 'Inbox' });

  expect(app.getPathname()).toBe('/');
});
