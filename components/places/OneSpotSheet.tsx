import { orderBy } from 'es-toolkit';
import { Sheet } from '@/components/ui/Sheet';
import { ShortList } from '@/components/ui/ShortList';
import { counted } from '@/domain/format';
import type { Pin, PinKey } from '@/domain/map/pin-tree';
import { PlaceRow } from './PlaceRow';

/** Records so close together that no zoom draws them apart. Incidents and camps come before the many clients. */
export function OneSpotSheet({ pins, onPick, onClose }: { pins: Pin[]; onPick(key: PinKey): void; onClose(): void }) {
  function pick(key: PinKey) {
    onClose();
    onPick(key);
  }
  return (
    <Sheet title="On this spot" subtitle={counted(pins.length, 'record')} onClose={onClose}>
      <ShortList
        items={orderBy(pins, ['kind'], ['desc'])}
        first={12}
        renderItem={({ kind, id }) => (
          <PlaceRow key={`${kind}/${id}`} kind={kind} id={id} onPress={() => pick({ kind, id })} />
        )}
      />
    </Sheet>
  );
}
