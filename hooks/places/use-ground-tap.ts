import { useEffect, useRef } from 'react';
import { MAP } from '@/constants/map';
import type { Position } from '@/domain/records/fields';

type Timer = ReturnType<typeof setTimeout>;

/** Tells a tap on the ground from the echo of one on a marker, which iOS sends to the map as well, in either order. */
export function useGroundTap(onTap?: (position: Position) => void) {
  const waiting = useRef<Timer>(undefined);
  const deaf = useRef<Timer>(undefined);
  useEffect(() => () => [waiting, deaf].forEach(({ current }) => clearTimeout(current)), []);

  return {
    onGround(position: Position) {
      clearTimeout(waiting.current);
      if (!deaf.current) waiting.current = setTimeout(() => onTap?.(position), MAP.tapEcho.before);
    },
    onMarker(onPress?: () => void) {
      clearTimeout(waiting.current);
      clearTimeout(deaf.current);
      deaf.current = setTimeout(() => (deaf.current = undefined), MAP.tapEcho.after);
      onPress?.();
    },
  };
}
