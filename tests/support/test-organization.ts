import { createTestMember, testContext } from './test-server';

/** Creates an organization with one admin. `addMember` creates further members of it. */
export async function createTestOrganization(name = `Harbor Labs ${crypto.randomUUID()}`) {
  const id = crypto.randomUUID();
  await testContext.collections.organizations
    .doc(id)
    .set({ id, name, created_at: testContext.getTimeMs() });
  const addMember = (overrides = {}) =>
    createTestMember({ organization: name, organization_id: id, ...overrides });
  return { id, name, admin: await addMember({ role: 'admin' }), addMember };
}
