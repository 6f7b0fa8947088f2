import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { sightingOf } from '@/domain/places/placed';
import type { Sighting } from '@/domain/records/fields';

/** Gives an empty position the phone's own, then any sharper fix, until the user moves the pin. */
export function useSelfFill(here: Sighting | null, value: Sighting | null, onFill: (fix: Sighting) => void) {
  const filled = useRef<Sighting>(null);
  const offer = useEffectEvent((fix: Sighting) => {
    const sharper = (fix.accuracy ?? Infinity) < (value?.accuracy ?? Infinity);
    if (value && !(sharper && isEqual(value, filled.current))) return;
    filled.current = fix;
    onFill(fix);
  });
  const empty = !value;
  useEffect(() => {
    if (here) offer(sightingOf(here));
  }, [here, empty]);
}
