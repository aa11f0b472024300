import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { MAX_ORGANIZATION_INVITE_BATCH_SIZE } from '@domain/limits';
import { organizationNameSchema } from '@domain/members';

import { buildInvite, type InviteOrigin } from '../../functions/src/invites/build-invite';
import type { DatabaseContext } from '../../functions/src/server-context';
import { parseArgument, runOperatorCommand } from './run-operator-command';

const countSchema = z.coerce.number().int().min(1).max(MAX_ORGANIZATION_INVITE_BATCH_SIZE);

/** Returns the id of the organization with exactly this name, and creates it if there is none. */
async function findOrCreateOrganization(
  { collections: { organizations }, getTimeMs }: DatabaseContext,
  transaction: Transaction,
  name: string,
): Promise<string> {
  const [existing] = (await transaction.get(organizations.where('name', '==', name).limit(1))).docs;
  if (existing) {
    console.error(`Using the existing organization "${name}".`);
    return existing.id;
  }
  const id = randomUUID();
  transaction.create(organizations.doc(id), { id, name, created_at: getTimeMs() });
  console.error(`Creating the organization "${name}".`);
  return id;
}

runOperatorCommand(async (context) => {
  const { values } = parseArgs({
    options: {
      count: { type: 'string', default: '1' },
      organization: { type: 'string' },
      admin: { type: 'boolean', default: false },
    },
  });
  const count = parseArgument('--count', countSchema, values.count);
  const organizationName = parseArgument(
    '--organization',
    organizationNameSchema.min(1).optional(),
    values.organization,
  );
  if (values.admin && !organizationName) {
    throw new Error('--admin requires --organization "Name".');
  }

  return context.firestore.runTransaction(async (transaction) => {
    const origin: InviteOrigin = {
      issued_by: null,
      organization_id: organizationName
        ? await findOrCreateOrganization(context, transaction, organizationName)
        : null,
      role: values.admin ? 'admin' : 'member',
      request_id: null,
    };
    const invites = Array.from({ length: count }, () => buildInvite(origin, context.getTimeMs()));
    for (const invite of invites) {
      transaction.create(context.collections.invites.doc(invite.code), invite);
    }
    return invites.map(({ code }) => code);
  });
});
