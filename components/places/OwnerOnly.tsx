import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { useWorkspace } from '@/context/session';
import type { SiteKind } from '@/domain/site-forms';
import { useRecord, useStaffName } from '@/hooks/use-records';

/** Opens a form for a new record, or for one that this user owns. Any other save the server would refuse. */
export function OwnerOnly({ kind, id, children }: { kind: SiteKind; id: string | undefined; children: ReactNode }) {
  const { userId } = useWorkspace();
  const site = useRecord(kind, id);
  const owner = useStaffName(site?.ownerId);
  if (!id || site?.ownerId === userId) return children;
  if (!site) return <MissingRecord kind={kind} />;
  return (
    <Screen title={site.name}>
      <EmptyState
        icon="lock-outline"
        tone="muted"
        title="Only its owner can edit this"
        message={`${owner} looks after this record.`}
      />
    </Screen>
  );
}
