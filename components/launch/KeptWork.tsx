import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/context/session';
import { counted } from '@/domain/format';
import { useTask } from '@/hooks/use-task';
import type { Workspace } from '@/services/workspace';

/** Tells someone who is kept from the app that their unsent work is safe. */
export function KeptWork({ workspace }: { workspace: Workspace }) {
  const unsent = useStore(workspace.outbox.entries, ({ length }) => length);
  return (
    <Notice
      tone="good"
      icon="shield-check-outline"
      title={unsent > 0 ? `${counted(unsent, 'unsent change is', 'unsent changes are')} safe on this phone` : null}
      detail="Only deleting the app would lose that work."
    />
  );
}

/** Logs out where the app's own screens cannot be reached. Unsent work stays sealed for the user's return. */
export function LeaveButton() {
  const { run, busy } = useTask(useSession().logOut);
  return <Button variant="plain" label="Log out" busy={busy} onPress={run} />;
}
