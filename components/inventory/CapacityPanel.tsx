import { uniq } from 'es-toolkit';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { counted } from '@/domain/format';
import { capacityOn } from '@/domain/inventory/capacity';
import { describeChange, standingChanges } from '@/domain/inventory/capacity-changes';
import { laterOf } from '@/domain/local-time';
import { unitOf } from '@/domain/placement/stay-words';
import type { CapacityChange, InventoryItem } from '@/domain/records/shelter';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useTask } from '@/hooks/use-task';
import { performAction } from '@/services/placement/perform';
import { OccupancyChart } from './OccupancyChart';

interface Props {
  item: InventoryItem;
  tonight: string;
}

function ChangeRow({ item: { id: inventoryId }, tonight, change }: Props & { change: CapacityChange }) {
  const workspace = useWorkspace();
  const toast = useToast();
  const format = useFormat();
  const { canAssign } = useAccount().user;
  const title = describeChange(change, tonight, format);
  const tone = change.delta > 0 ? 'good' : 'waiting';
  const rest = { ...change, from: laterOf(change.from, tonight) };
  const restore = useTask(() => performAction(workspace, 'addCapacityChange', { inventoryId, change: rest }));
  const remove = useTask(async () => {
    await performAction(workspace, 'removeCapacityChange', { inventoryId, change });
    toast({ message: 'Capacity change removed', action: { label: 'Undo', onPress: restore.run } });
  });
  return (
    <Row
      icon={change.delta > 0 ? 'trending-up' : 'trending-down'}
      tone={tone}
      stripe={tone}
      title={title}
      detail={uniq([change.from, change.to]).map(format.fullDate).join(' – ')}
      action={
        canAssign && (
          <IconButton
            icon="trash-can-outline"
            colour="muted"
            label={`Remove ${title}`}
            disabled={remove.busy}
            onPress={remove.run}
          />
        )
      }
    />
  );
}

export function CapacityPanel({ item, tonight }: Props) {
  const changes = standingChanges(item, tonight);
  const units = (count: number) => counted(count, unitOf(item));
  return (
    <>
      <Section title="Capacity changes" aside={`${units(capacityOn(item, tonight))} tonight`} />
      <Rows>
        {changes.length === 0 && (
          <Row
            icon="calendar-check-outline"
            tone="muted"
            title="None planned"
            detail={`${units(item.capacity)} every night`}
          />
        )}
        {changes.map((change, index) => (
          <ChangeRow key={index} item={item} tonight={tonight} change={change} />
        ))}
      </Rows>
      <Section title="Last 14 nights" />
      <OccupancyChart item={item} tonight={tonight} />
    </>
  );
}
