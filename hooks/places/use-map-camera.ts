import { useEffect, useEffectEvent, useRef } from 'react';
import type { Position } from '@/domain/records/fields';
import type { MapCamera } from '@/services/map/camera';

interface Interests {
  here: Position | null;
  chosen: Position | null | undefined;
  choice: unknown;
  /** Unknown until the preview card has been measured. */
  cardHeight: number | undefined;
}

/** Goes to the first fix unless the user has looked elsewhere by then, and keeps the chosen pin clear of its card. */
export function useMapCamera({ here, chosen, choice, cardHeight }: Interests) {
  const camera = useRef<MapCamera>(null);
  const steered = useRef(false);
  const isChosen = Boolean(chosen);

  const reveal = useEffectEvent(() => {
    if (!chosen) return;
    steered.current = true;
    if (cardHeight !== undefined) camera.current?.reveal(chosen, cardHeight);
  });
  useEffect(() => reveal(), [choice, isChosen, cardHeight]);

  useEffect(() => {
    if (!here || steered.current) return;
    steered.current = true;
    camera.current?.moveTo(here);
  }, [here]);

  return { camera, onPan: () => void (steered.current = true) };
}
