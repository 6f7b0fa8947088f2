import { doc, getDoc } from 'firebase/firestore/lite';
import type { Stored } from '@/domain/records/fields';
import { readRecord } from '@/domain/sync/wire';
import type { SyncParts } from './mirror';
import { tableOf } from './store';

/** Marks a record whose shared fields this phone derived ahead of the server. The server's next version clears it. */
export const GUESSED = { guessed: true };

const isGuessed = (record?: Stored) => record !== undefined && 'guessed' in record;

/** If the server's version came before the guess, no further one will, so it is fetched again. */
export function checkGuesses({ server, replica, store }: SyncParts) {
  const checks = (['clients', 'encampments', 'incidents'] as const).flatMap((kind) => {
    const { saved } = tableOf(store, kind);
    return [...saved.values()].filter(isGuessed).map(async ({ id }) => {
      const stored = await getDoc(doc(server.direct, kind, id));
      if (stored.exists() && isGuessed(saved.get(id))) replica.receive(kind, [readRecord(kind, stored)]);
    });
  });
  // Any that fail are still marked for the next round.
  return Promise.allSettled(checks);
}
