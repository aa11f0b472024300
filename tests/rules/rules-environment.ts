import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import { addFileCleanup } from '../support/cleanup';

function buildMember(overrides) {
  return {
    status: 'active',
    role: 'member',
    organization_id: null,
    profile_video_id: null,
    sort_name: 'name',
    search_terms: { n: true },
    ...overrides,
  };
}

const MEMBER_DOCUMENTS = {
  'members/owner': buildMember({ organization_id: 'harbor', profile_video_id: 'profile' }),
  'members/peer': buildMember({}),
  'members/other': buildMember({ organization_id: 'harbor' }),
  'members/admin': buildMember({ organization_id: 'harbor', role: 'admin' }),
  'members/foreignAdmin': buildMember({ organization_id: 'atlas', role: 'admin' }),
  'members/deactivated': buildMember({
    organization_id: 'harbor',
    role: 'admin',
    status: 'deactivated',
  }),
  'members/deleting': buildMember({ status: 'deleting' }),
};

/** `owner` owns the test documents, and `peer` receives their videos and messages. */
export const ACTIVE_MEMBERS = ['owner', 'peer', 'other', 'admin', 'foreignAdmin'];
/** Signed in, without an active Member. */
export const INACTIVE_USERS = ['deactivated', 'deleting', 'nonMember'];
const IDENTITIES = [...ACTIVE_MEMBERS, ...INACTIVE_USERS, 'anonymous'];

/** Loads the real rules and `documents` into a project of their own. Call it once in a file. */
export function setUpRules(projectName, documents) {
  const databases = new Map();

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const environment = await initializeTestEnvironment({
      projectId: `demo-rules-${projectName}`,
      firestore: { rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8') },
    });
    addFileCleanup(() => environment.cleanup());
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const database = context.firestore();
      const batch = writeBatch(database);
      for (const [documentPath, data] of Object.entries({ ...MEMBER_DOCUMENTS, ...documents })) {
        batch.set(doc(database, documentPath), data);
      }
      await batch.commit();
    });
    for (const identity of IDENTITIES) {
      const context =
        identity === 'anonymous'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(identity);
      databases.set(identity, context.firestore());
    }
  });

  async function isAllowed(identity, operation) {
    try {
      await operation(databases.get(identity), identity);
      return true;
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      return false;
    }
  }

  /** Runs `operation(database, identity)` as every identity and returns those that may. */
  return async function getAllowedIdentities(operation) {
    const results = await Promise.all(IDENTITIES.map((identity) => isAllowed(identity, operation)));
    return IDENTITIES.filter((_, index) => results[index]);
  };
}
