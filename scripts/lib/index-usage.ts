import { DEV_PROJECT_ID, getOrigin, type DevAddresses } from '../../dev/addresses';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface UsageReport {
  index: { name: string; queryScope: string; fields: IndexField[] };
}

// A query with only equality filters needs no composite index, but the emulator reports it in the
// same form as one that ends in an ascending range. No query uses a range on these fields.
const EQUALITY_FIELD = /_id$|_by$|^search_terms\.|^(in_inbox|kind|reply_to|revoked|role|status)$/;

/** Returns the composite indexes that queries have used since the Firestore emulator started. */
export async function fetchUsedIndexes(addresses: DevAddresses): Promise<CompositeIndex[]> {
  const project = `projects/${DEV_PROJECT_ID}`;
  const url = `${getOrigin(addresses, 'firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const { reports = [] }: { reports?: UsageReport[] } = await (await fetch(url)).json();
  // The endpoint is undocumented, so an empty report may mean that it has changed.
  if (reports.length === 0) throw new Error(`${url} reported no index usage.`);

  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: /collectionGroups\/([^/]+)/.exec(name)?.[1] ?? name,
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

function isEqualityOnly({ fields }: CompositeIndex): boolean {
  const lastField = fields.at(-1);
  return lastField?.order !== 'DESCENDING' && EQUALITY_FIELD.test(lastField?.fieldPath ?? '');
}

/** The equality fields, which precede the last field, may be in any order. */
export function formatIndex({ collectionGroup, queryScope, fields }: CompositeIndex): string {
  const names = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  const orderedNames = [...names.slice(0, -1).sort(), ...names.slice(-1)];
  return `${collectionGroup} (${queryScope}): ${orderedNames.join(', ')}`;
}

export function findMissingIndexes(
  usedIndexes: CompositeIndex[],
  declaredIndexes: CompositeIndex[],
): CompositeIndex[] {
  const declaredKeys = new Set(declaredIndexes.map(formatIndex));
  return usedIndexes.filter(
    (index) => !isEqualityOnly(index) && !declaredKeys.has(formatIndex(index)),
  );
}
