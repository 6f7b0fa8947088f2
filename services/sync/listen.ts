import { onSnapshot, type Query, type QuerySnapshot } from 'firebase/firestore';
import { backoff } from '@/constants/timings';
import type { Kind } from '@/domain/records';
import type { Stored } from '@/domain/records/fields';
import { readRecord } from '@/domain/sync/wire';

export type Freshness = 'loading' | 'live' | 'failed';

interface Handlers {
  onRecords(changed: Stored[], snapshot: QuerySnapshot): void;
  onFreshness(freshness: Freshness): void;
}

/** A listener that starts itself again after an error, which would otherwise end it for good. */
export function listen(kind: Kind, query: () => Query, { onRecords, onFreshness }: Handlers) {
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const start = (): (() => void) =>
    onSnapshot(
      query(),
      { includeMetadataChanges: true },
      {
        next(snapshot) {
          const changed = snapshot
            .docChanges()
            .flatMap(({ type, doc }) => (type === 'removed' ? [] : readRecord(kind, doc)));
          onRecords(changed, snapshot);
          if (!snapshot.metadata.fromCache) failures = 0;
          onFreshness(snapshot.metadata.fromCache ? 'loading' : 'live');
        },
        error() {
          onFreshness('failed');
          retry = setTimeout(() => (stop = start()), backoff(++failures));
        },
      },
    );
  let stop = start();

  return () => {
    clearTimeout(retry);
    stop();
  };
}
