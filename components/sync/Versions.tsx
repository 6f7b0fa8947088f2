import { pick } from 'es-toolkit';
import type { Fields } from '@/domain/records';
import type { Entry } from '@/domain/sync/changes';
import { byId } from '@/domain/sync/queries';
import { wordsOf } from '@/domain/sync/unsent';
import { useQuery } from '@/hooks/use-query';
import { Excerpt } from './Excerpt';

/** Both sides of a conflict. The kept side is listened to, so that the user sees what "Use mine" would replace. */
export function Versions({ entry: { kind, recordId, fields }, mine }: { entry: Entry; mine: string }) {
  const [record] = useQuery(byId(kind, recordId)).records;
  const current: Fields = { ...record };
  const kept = wordsOf(pick(current, Object.keys(fields)), current);
  if (!kept && !mine) return null;
  return (
    <>
      {record && <Excerpt label="Kept" words={kept} />}
      <Excerpt label="Yours" words={mine} />
    </>
  );
}
