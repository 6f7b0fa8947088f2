import { Notice } from '@/components/ui/Notice';
import { metresBetween } from '@/domain/map/geo';
import { NOTABLY_FAR_METRES } from '@/domain/places/placed';
import type { Position } from '@/domain/records/fields';
import { useFormat } from '@/hooks/use-format';
import { usePosition } from '@/hooks/use-position';

/** A draft keeps the pin of where it was begun, which is wrong if the form is now being used for something else. */
export function LeftBehind({ pin, onFetch }: { pin: Position; onFetch(): void }) {
  const format = useFormat();
  const { here } = usePosition();
  const away = here ? metresBetween(here, pin) : 0;
  return (
    away > NOTABLY_FAR_METRES && (
      <Notice
        tone="waiting"
        icon="map-marker-distance"
        title={`This draft’s pin is ${format.distance(away)} from you`}
        detail="Tap to use where you are now."
        onPress={onFetch}
      />
    )
  );
}
