import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import type { InventoryItem } from '@/domain/records/shelter';
import { useTask } from '@/hooks/use-task';
import { performAction } from '@/services/placement/perform';

interface Props {
  item: InventoryItem;
  onDone?(): void;
}

/** Retires an item, or brings a retired one back. */
export function Retirement({ item: { id: inventoryId, rev, name, reservable }, onDone }: Props) {
  const workspace = useWorkspace();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const { run, busy } = useTask(async () => {
    await performAction(workspace, 'saveInventory', { inventoryId, rev, fields: { reservable: !reservable } });
    close();
    toast({ message: reservable ? 'Retired. Find it under the Retired filter' : 'Back in the inventory' });
    onDone?.();
  });

  if (!reservable) return <Button icon="archive-arrow-up-outline" label="Bring back" busy={busy} onPress={run} />;
  return (
    <>
      <Button variant="outlined" tone="bad" icon="archive-outline" label="Retire" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          icon="archive-outline"
          tone="bad"
          title={`Retire ${name}?`}
          message="It will take nobody new. People placed there keep their stays, and you can bring it back at any time."
          onDismiss={close}
        >
          <Button tone="bad" label="Retire it" busy={busy} onPress={run} />
          <Button variant="plain" label="Keep it" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
