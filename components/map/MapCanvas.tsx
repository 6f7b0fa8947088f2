import { useImperativeHandle, useState, type Ref } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { GROUNDS, ZOOM } from '@/constants/map';
import type { Position } from '@/domain/records/fields';
import { useScheme } from '@/hooks/use-palette';
import { cameraControls, type Aim, type MapCamera } from '@/services/map/camera';
import { MapSurface } from './MapSurface';
import { uncovered, type MapMarker, type SurfaceProps } from './surface';

export type { MapCamera };
export type { MapLine, MapMarker } from './surface';

interface Props extends Partial<Omit<SurfaceProps, 'aim' | 'start' | 'size'>> {
  /** It can be used at once: a move waits until the map is ready. */
  ref?: Ref<MapCamera>;
  /** Where the map opens. After that, move it through `ref`. */
  centre: Position;
  zoom?: number;
  /** Draws the location dot. */
  here?: Position | null;
  /** It fills its parent, unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

const NONE = [] as const;
const NO_INSETS = { top: 0, bottom: 0 };

export function MapCanvas({
  ref,
  centre,
  zoom = ZOOM.blocks,
  here,
  style,
  label = 'Street map',
  insets = NO_INSETS,
  markers = NONE,
  lines = NONE,
  ...events
}: Props) {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const [start] = useState({ centre, zoom, ...uncovered({ size, insets }) });
  const [aim, setAim] = useState<Aim>(() => () => start);
  useImperativeHandle(ref, () => cameraControls((next) => setAim(() => next)), []);
  const dot: MapMarker[] = here ? [{ id: 'here', shape: 'dot', position: here, label: 'Your location' }] : [];

  return (
    <View
      style={[{ flex: 1, overflow: 'hidden', backgroundColor: GROUNDS[useScheme()].land }, style]}
      // A covered screen measures nothing, which is no reason to draw the map again.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <MapSurface {...{ label, aim, start, size, insets, lines }} markers={[...dot, ...markers]} {...events} />
    </View>
  );
}
