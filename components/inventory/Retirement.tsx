import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { counted, dotted } from '@/domain/format';
import { availability } from '@/domain/inventory/capacity';
import type { InventoryItem } from '@/domain/records/shelter';
import { useNow } from '@/hooks/use-now';
import { useOpenRequests } from '@/hooks/use-open-requests';
import { useTask } from '@/hooks/use-task';
import { performAction } from '@/services/placement/perform';

interface Props {
  item: InventoryItem;
  onDone?(): void;
}

/** The stays and requests at `item`. Retiring it changes neither. */
function OpenReservationsNotice({ item }: { item: InventoryItem }) {
  const { now, timezone } = useNow();
  const stayCount = availability(item, now, timezone).taken;
  const requestCount = useOpenRequests().requests.filter(({ inventoryId }) => inventoryId === item.id).length;
  return (
    <Notice
      tone="waiting"
      title={dotted(
        stayCount > 0 && `${stayCount} placed there`,
        requestCount > 0 && `${counted(requestCount, 'request')} waiting`,
      )}
      detail="Workers are told only when you move a stay or answer a request."
    />
  );
}

/** Retires an item, or brings a retired one back. */
export function Retirement({ item, onDone }: Props) {
  const { id: inventoryId, rev, name, reservable } = item;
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
          <OpenReservationsNotice item={item} />
          <Button tone="bad" label="Retire it" busy={busy} onPress={run} />
          <Button variant="plain" label="Keep it" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
