import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { GROUNDS, MAP } from '@/constants/map';
import { googleStyle } from '@/constants/map-styles';
import type { Position } from '@/domain/records/fields';
import { boundsOf, zoomShowing, type Camera, type Viewport } from '@/domain/viewport';
import { useGroundTap } from '@/hooks/places/use-ground-tap';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { artOf, boxOf, MarkerArt } from './MarkerArt';
import { layerOf, uncovered, type MapMarker, type SurfaceProps } from './surface';

// An iOS build holds Google's map only if it was given a key.
const hasGoogle = () => Platform.OS === 'android' || Boolean(Constants.expoConfig?.extra?.googleMapsOnIos);

const toNative = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });
const fromNative = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lng: longitude });

function regionOf(viewport: Viewport): Region {
  const { west, south, east, north } = boundsOf(viewport);
  return { ...toNative(viewport.centre), latitudeDelta: north - south, longitudeDelta: east - west };
}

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

export function MapSurface({ label, aim, start, size, insets, markers, lines, ...events }: SurfaceProps) {
  const scheme = useScheme();
  const palette = usePalette();
  const still = useReducedMotion();
  const map = useRef<MapView>(null);
  const camera = useRef<Camera>(null);
  const [ready, setReady] = useState(false);
  const taps = useGroundTap(events.onPress);
  const room = uncovered({ size, insets });

  const move = useEffectEvent(() => {
    const duration = camera.current && !still ? MAP.glide : 0;
    camera.current = aim({ ...(camera.current ?? start), ...room });
    map.current?.animateToRegion(regionOf({ ...camera.current, ...room }), duration);
    // A map that is already there reports no change of region.
    events.onSettle?.({ ...camera.current, ...room });
  });
  useEffect(() => {
    if (ready) move();
  }, [ready, aim]);

  function settle(region: Region) {
    // Across the 180th meridian Android gives a negative span.
    const span = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
    camera.current = { centre: fromNative(region), zoom: zoomShowing(span, room.width) };
    events.onSettle?.({ ...camera.current, ...room });
  }

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      provider={hasGoogle() ? PROVIDER_GOOGLE : undefined}
      customMapStyle={googleStyle(GROUNDS[scheme])}
      userInterfaceStyle={scheme}
      initialRegion={regionOf(start)}
      mapPadding={ready ? { ...insets, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={settle}
      onTouchMove={events.onPan}
      onRegionChangeStart={(_, details) => details?.isGesture && events.onPan?.()}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && taps.onGround(fromNative(nativeEvent.coordinate))
      }
      onPoiClick={({ nativeEvent }) => taps.onGround(fromNative(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => events.onLongPress?.(fromNative(nativeEvent.coordinate))}
    >
      {lines.map(({ id, points, dashed, colour = 'location' }) => (
        <Polyline
          key={`${id}/${dashed}`}
          coordinates={points.map(toNative)}
          strokeColor={palette[colour]}
          strokeWidth={5}
          lineDashPattern={dashed ? [8, 10] : undefined}
        />
      ))}
      {markers.map((marker) => (
        <NativeMarker
          key={`${marker.id}/${boxOf(marker)}`}
          marker={marker}
          // The location dot must not keep a worker from tapping the spot where they stand.
          onPress={() => (marker.shape === 'dot' ? taps.onGround(marker.position) : taps.onMarker(marker.onPress))}
        />
      ))}
    </MapView>
  );
}
