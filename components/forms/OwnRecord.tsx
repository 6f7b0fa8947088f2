import { useState, type ReactNode } from 'react';
import { Unavailable } from '@/components/ui/Unavailable';
import { useWorkspace } from '@/context/session';
import type { OwnedKind, Records } from '@/domain/records';
import { byId } from '@/domain/sync/queries';
import { useQuery } from '@/hooks/use-query';
import { useRecord } from '@/hooks/use-records';

interface Props<K extends OwnedKind> {
  kind: K;
  id: string;
  children(record: Records[K]): ReactNode;
}

const Fetching = ({ kind, id }: Omit<Props<OwnedKind>, 'children'>) => (
  <Unavailable title="Edit" reason="This is no longer on record" source={useQuery(byId(kind, id))} />
);

/** Hands a form the user's own record as it first stood, so that a rival edit since then becomes a conflict. */
export function OwnRecord<K extends OwnedKind>({ kind, id, children }: Props<K>) {
  const { userId } = useWorkspace();
  const record = useRecord(kind, id);
  const [opened, setOpened] = useState(record);
  if (record && !opened) setOpened(record);
  if (!record || !opened) return <Fetching kind={kind} id={id} />;
  return record.ownerId === userId ? (
    children(opened)
  ) : (
    <Unavailable title="Edit" reason="This belongs to a colleague" />
  );
}
