import type { ProfileInput } from '@domain/members';

export const ORGANIZATION_NAME = 'Harbor Labs';

export const SEED_PROFILES = {
  alex: {
    displayName: 'Alex Morgan',
    jobTitle: 'Head of Operations',
    organization: ORGANIZATION_NAME,
    bio: 'I keep launches on schedule.',
  },
  maya: {
    displayName: 'Maya Okafor',
    jobTitle: 'Site Lead',
    organization: ORGANIZATION_NAME,
    bio: 'On the pad most days. Send me anything about permits or safety.',
  },
  priya: {
    displayName: 'Priya Nair',
    jobTitle: 'Product Manager',
    organization: ORGANIZATION_NAME,
    bio: 'I turn customer calls into the roadmap.',
  },
  tom: {
    displayName: 'Tom Lindqvist',
    jobTitle: 'Workshop Lead',
    organization: ORGANIZATION_NAME,
    bio: 'I build the prototypes and train the people who maintain them.',
  },
  jun: {
    displayName: 'Jun Park',
    jobTitle: 'Engineer',
    organization: ORGANIZATION_NAME,
    bio: 'Telemetry and flight software.',
  },
  daniel: {
    displayName: 'Daniel Reyes',
    jobTitle: 'Chef',
    organization: 'Northwind Cafés',
    bio: 'Seasonal menus and very good coffee.',
  },
  sofia: {
    displayName: 'Sofia Marino',
    jobTitle: 'Account Director',
    organization: 'Northwind Cafés',
    bio: '',
  },
  hannah: {
    displayName: 'Hannah Weiss',
    jobTitle: 'Designer',
    organization: 'Studio Eight',
    bio: 'Interiors for places where people work and eat.',
  },
} satisfies Record<string, ProfileInput>;

export type SeedMemberName = keyof typeof SEED_PROFILES;
