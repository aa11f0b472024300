import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { getOrigin, LOOPBACK_HOST, readDevAddresses, type DevAddresses } from '../dev/addresses';
import { DEV_PASSWORD } from '../dev/logins';
import type { Seed } from '../dev/seed/seed-workplace';
import { startMetro } from './lib/metro';
import { assertPortsFree } from './lib/prerequisites';
import { runScript, waitForInterrupt } from './lib/run-script';
import { startSeededEnvironment } from './lib/seeded-environment';

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('--lan needs a network connection with an IPv4 address.');
  return address;
}

function formatSummary(addresses: DevAddresses, { members, inviteCode, shareUrl }: Seed): string {
  const { alex, ...otherMembers } = members;
  const otherNames = Object.keys(otherMembers).join(', ');
  return `
Briefcast is ready

  Browser preview   http://${LOOPBACK_HOST}:${addresses.ports.preview}/phone.html
  Phone (Metro)     ${getOrigin(addresses, 'metro')}
  Auth emulator     ${getOrigin(addresses, 'auth')}
  Firestore         ${getOrigin(addresses, 'firestore')}
  Functions         ${getOrigin(addresses, 'functions')}
  Dev bucket        ${getOrigin(addresses, 'bucket')}

  Test login        ${alex.email} (admin), password ${DEV_PASSWORD}
  Other logins      <name>@example.com for ${otherNames}
  Open invite code  ${inviteCode}
  Share link        ${shareUrl}

Press Ctrl-C to stop.
`;
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  if (values.lan) process.env.BRIEFCAST_HOST ??= findLanAddress();
  const addresses = readDevAddresses();
  await assertPortsFree(addresses, ['metro', 'preview']);

  console.log('Starting the emulators, the seed and Metro…');
  const seed = await startSeededEnvironment(addresses, true);
  await startMetro('metro', addresses, true);
  console.log(formatSummary(addresses, seed));
  await waitForInterrupt();
});
