import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import { readCollection, readDocument } from './reads';
import { setUpRules } from './rules-environment';

// Every ownership field names `owner`, so these writes would pass any ownership rule.
const ownedDocument = {
  owner_id: 'owner',
  recipient_id: 'owner',
  sender_id: 'owner',
  issued_by: 'owner',
  reporter_id: 'owner',
  member_ids: ['owner', 'peer'],
  status: 'active',
};

const SERVER_ONLY_PATHS = [
  'reports/owner_first',
  'rate_limits/first',
  'media_files/first',
  'video_manifests/first',
  'accounts/owner/cancelled_messages/first',
];

const CHANGES_BY_PATH = {
  'members/owner': { role: 'admin' },
  'accounts/owner': { invites_left: 99 },
  'organizations/harbor': { name: 'Renamed' },
  'invites/PERSONAL': { status: 'open' },
  'videos/first': { duration_ms: 1 },
  'videos/first/attachments/first': { url: 'https://example.com' },
  'deliveries/first_owner': { reaction: 'like' },
  'share_links/token': { view_count: 99 },
  'conversations/owner_peer': { unread_counts: { owner: 0 } },
  'conversations/owner_peer/messages/first': { text: 'Edited' },
  ...Object.fromEntries(SERVER_ONLY_PATHS.map((path) => [path, { count: 0 }])),
};

const getAllowedIdentities = setUpRules(
  'server-writes',
  Object.fromEntries(Object.keys(CHANGES_BY_PATH).map((path) => [path, ownedDocument])),
);

describe.each(Object.entries(CHANGES_BY_PATH))('%s', (path, changes) => {
  test('no client creates a document beside it', async () => {
    const operation = (database) => setDoc(doc(database, `${path}2`), ownedDocument);
    expect(await getAllowedIdentities(operation)).toEqual([]);
  });

  test(`no client writes ${JSON.stringify(changes)}`, async () => {
    const operation = (database) => updateDoc(doc(database, path), changes);
    expect(await getAllowedIdentities(operation)).toEqual([]);
  });

  test('no client deletes it', async () => {
    expect(await getAllowedIdentities((database) => deleteDoc(doc(database, path)))).toEqual([]);
  });
});

test('no user creates or reactivates their own Member', async () => {
  const operation = (database, identity) =>
    setDoc(doc(database, 'members', identity), { status: 'active' }, { merge: true });
  expect(await getAllowedIdentities(operation)).toEqual([]);
});

describe.each(SERVER_ONLY_PATHS)('the server-only document %s', (path) => {
  test('is read by no client', async () => {
    expect(await getAllowedIdentities(readDocument(path))).toEqual([]);
  });

  test('is listed by no client', async () => {
    const collectionPath = path.slice(0, path.lastIndexOf('/'));
    expect(await getAllowedIdentities(readCollection(collectionPath))).toEqual([]);
  });
});
