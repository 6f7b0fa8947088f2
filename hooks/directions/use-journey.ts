import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createRouter } from '@/adapters/router';
import { useWorkspace } from '@/context/session';
import { guideStraight } from '@/domain/directions/guidance';
import type { TravelMode } from '@/domain/directions/route';
import { metresBetween } from '@/domain/map/geo';
import type { Position } from '@/domain/records/fields';
import { usePosition } from '@/hooks/use-position';
import { createJourney } from '@/services/directions/journey';

/** Beyond this many metres, directions open on Drive. */
const WALKABLE = 2_000;
const WITHOUT_FIX = { off: 'location-off', asking: 'locating' } as const;

export type Journey = ReturnType<typeof useJourney>;

export function useJourney({ lat, lng }: Position) {
  const workspace = useWorkspace();
  const { status, here, retry } = usePosition();
  const [chosen, setMode] = useState<TravelMode>();
  if (!chosen && here) setMode(metresBetween(here, { lat, lng }) > WALKABLE ? 'drive' : 'walk');
  const mode = chosen ?? 'walk';

  const journey = useMemo(
    () => createJourney(createRouter(workspace), workspace.connection.state, { to: { lat, lng }, mode }),
    [workspace, lat, lng, mode],
  );
  useEffect(() => journey.start(), [journey]);
  useEffect(() => journey.moveTo(here), [journey, here]);
  const { stage, guidance } = useStore(journey.state);

  return {
    stage: status === 'on' ? stage : WITHOUT_FIX[status],
    guidance: here && (guidance ?? guideStraight(here, { lat, lng })),
    here,
    retry,
    mode,
    setMode,
  };
}
