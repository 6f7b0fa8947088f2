import { IconButton } from '@/components/ui/IconButton';
import type { InventoryItem } from '@/domain/records/shelter';
import { useGo } from '@/hooks/use-go';

/** Draws nothing for a shelter whose position is not known. */
export function ShelterDirections({ item, onLeave }: { item: InventoryItem; onLeave?(): void }) {
  const go = useGo();
  function open() {
    onLeave?.();
    go.to('Directions', { kind: 'inventory', id: item.id });
  }
  return (
    item.position && (
      <IconButton icon="directions" variant="outlined" label={`Directions to ${item.name}`} onPress={open} />
    )
  );
}
