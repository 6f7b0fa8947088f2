import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { ZOOM } from '@/constants/map';
import type { Position } from '@/domain/records/fields';
import type { MapCamera } from '@/services/map/camera';
import type { Journey } from './use-journey';

/** Shows the whole way until the traveller is under way, then follows them. Moving the map by hand stops both. */
export function useRouteCamera({ here, guidance, stage, mode }: Journey, { lat, lng }: Position) {
  const camera = useRef<MapCamera>(null);
  const [chosen, setView] = useState<'whole' | 'close' | 'free'>();
  const [height, setHeight] = useState(0);
  const view = chosen ?? (guidance?.cues[0].turn === 'head' || stage === 'arrived' ? 'whole' : 'close');

  useEffect(() => {
    if (!here || !guidance) return;
    if (view === 'whole') camera.current?.fit([here, ...guidance.street, { lat, lng }]);
    if (view === 'close') camera.current?.moveTo(here, mode === 'walk' ? ZOOM.blocks : ZOOM.streets);
  }, [view, here, guidance, mode, lat, lng, height]);

  return { camera, view, setView, onLayout: (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height) };
}
