import { onDocumentWritten, type DocumentOptions, type DocumentSnapshot } from 'firebase-functions/firestore';
import type { Firestore } from 'firebase-admin/firestore';
import { databaseOf } from './databases';
import { DEPLOYED_ENVIRONMENTS, REGION } from './deployment';

export interface Written {
  environmentId: string;
  db: Firestore;
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/**
 * A trigger watches one database, so this makes one for each deployed environment. Export the group.
 * Events repeat, overlap and arrive out of order, and a handler that throws is run again.
 */
export function onWritten(
  document: string,
  handler: (event: Written) => Promise<unknown>,
  options?: Partial<DocumentOptions>,
) {
  const triggerFor = (environmentId: string) =>
    onDocumentWritten(
      { ...options, document, database: environmentId, region: REGION, retry: true },
      ({ data }) =>
        data && handler({ environmentId, db: databaseOf(environmentId), before: data.before, after: data.after }),
    );
  // A dash in an export's name would read as a further group.
  return Object.fromEntries(DEPLOYED_ENVIRONMENTS.map((id) => [id.replaceAll('-', '_'), triggerFor(id)]));
}
