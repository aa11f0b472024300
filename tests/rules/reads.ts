import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

/** Stands for the id of whichever identity runs the operation. */
export const CALLER = '{caller}';

function resolveCaller(value, identity) {
  return typeof value === 'string' ? value.replace(CALLER, identity) : value;
}

export function readDocument(path) {
  return (database, identity) => getDoc(doc(database, resolveCaller(path, identity)));
}

/** `filters` maps each field to the value that it must equal. */
export function readCollection(path, filters = {}, operator = '==') {
  return (database, identity) => {
    const constraints = Object.entries(filters).map(([field, value]) =>
      where(field, operator, resolveCaller(value, identity)),
    );
    return getDocs(query(collection(database, resolveCaller(path, identity)), ...constraints));
  };
}
