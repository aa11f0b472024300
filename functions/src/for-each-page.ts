import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Visits every result of `query` in bounded pages. `handlePage` may change or delete them. */
export async function forEachPage<Data extends DocumentData>(
  query: Query<Data, Data>,
  handlePage: (snapshots: QueryDocumentSnapshot<Data, Data>[]) => Promise<unknown>,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) {
      await handlePage(docs);
    }
    if (docs.length < PAGE_SIZE) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Adds a write for every result of `query`, and commits one batch per page. */
export function writeEachDocument<Data extends DocumentData>(
  query: Query<Data, Data>,
  addWrite: (batch: WriteBatch, snapshot: QueryDocumentSnapshot<Data, Data>) => unknown,
): Promise<void> {
  return forEachPage(query, (snapshots) => {
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) {
      addWrite(batch, snapshot);
    }
    return batch.commit();
  });
}
