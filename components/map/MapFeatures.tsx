import { Fragment, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import { MAP } from '@/constants/map';
import { metresBetween } from '@/domain/map/geo';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { mountOrder } from '@/services/map/mount-order';
import { artOf, boxOf, MarkerArt } from './MarkerArt';
import { fromNative, hasGoogle, toNative } from './native';
import { layerOf, type MapLine, type MapMarker, type SurfaceProps } from './surface';

/** Google's map on iOS measures dashes in metres of ground, and makes an object of each. Other maps use the screen. */
function dashesFor([from, ...rest]: MapLine['points']) {
  const to = rest.at(-1);
  if (!from || !to || Platform.OS !== 'ios' || !hasGoogle()) return [8, 10];
  const metres = Math.max(8, metresBetween(from, to) / 40);
  return [metres, metres];
}

const NativeLine = ({ points, dashed, colour = 'location' }: MapLine) => (
  <Polyline
    coordinates={points.map(toNative)}
    strokeColor={usePalette()[colour]}
    strokeWidth={5}
    lineDashPattern={dashed ? dashesFor(points) : undefined}
  />
);

function NativeMarker({ marker, onPress }: { marker: MapMarker; onPress(): void }) {
  const { position, label, shape, onDrop } = marker;
  // Google's map photographs a marker on every frame until it is told to stop.
  const look = JSON.stringify([artOf(marker), useScheme()]);
  const [drawn, setDrawn] = useState('');
  const [laidOut, setLaidOut] = useState(false);
  useEffect(() => {
    if (!laidOut) return;
    const timer = setTimeout(() => setDrawn(look), MAP.markerDrawing);
    return () => clearTimeout(timer);
  }, [look, laidOut]);
  return (
    <Marker
      accessible
      role={marker.onPress ? 'button' : 'img'}
      accessibilityLabel={label}
      coordinate={toNative(position)}
      anchor={{ x: 0.5, y: shape ? 0.5 : 1 }}
      centerOffset={{ x: 0, y: shape ? 0 : -boxOf(marker) / 2 }}
      zIndex={layerOf(marker)}
      tracksViewChanges={drawn !== look}
      onLayout={() => setLaidOut(true)}
      stopPropagation
      onPress={onPress}
      draggable={Boolean(onDrop)}
      onDragEnd={({ nativeEvent }) => onDrop?.(fromNative(nativeEvent.coordinate))}
    >
      <MarkerArt {...artOf(marker)} />
    </Marker>
  );
}

interface Props extends Pick<SurfaceProps, 'markers' | 'lines'> {
  onPress(marker: MapMarker): void;
}

/** What a phone's map draws on its ground. */
export function MapFeatures({ lines, markers, onPress }: Props) {
  const features = [
    ...lines.map((line) => ({ id: `${line.id}/${line.dashed}`, layer: 0, element: <NativeLine {...line} /> })),
    ...markers.map((marker) => ({
      id: `${marker.id}/${boxOf(marker)}`,
      layer: layerOf(marker),
      element: <NativeMarker marker={marker} onPress={() => onPress(marker)} />,
    })),
  ];
  const [mounted, setMounted] = useState(() => mountOrder([], features));
  const order = mountOrder(mounted, features);
  if (order !== mounted) setMounted(order);

  const elements = new Map(features.map(({ id, element }) => [id, element]));
  return order.map(({ id, key }) => <Fragment key={key}>{elements.get(id)}</Fragment>);
}
