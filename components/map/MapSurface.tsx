import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { GROUNDS, MAP } from '@/constants/map';
import { googleStyle } from '@/constants/map-styles';
import { boundsOf, zoomShowing, type Camera, type Viewport } from '@/domain/map/viewport';
import { useGroundTap } from '@/hooks/places/use-ground-tap';
import { useInFront } from '@/hooks/places/use-in-front';
import { useScheme } from '@/hooks/use-palette';
import type { Aim } from '@/services/map/camera';
import { MapFeatures } from './MapFeatures';
import { fromNative, hasGoogle, toNative } from './native';
import { uncovered, type SurfaceProps } from './surface';

function regionOf(viewport: Viewport): Region {
  const { west, south, east, north } = boundsOf(viewport);
  return { ...toNative(viewport.centre), latitudeDelta: north - south, longitudeDelta: east - west };
}

interface Props extends SurfaceProps {
  /** An aim that is already met, or that the user has since moved on from. */
  reached?: Aim;
}

function NativeMap({ label, aim, start, reached, size, insets, markers, lines, ...events }: Props) {
  const [opened] = useState({ start, reached });
  const scheme = useScheme();
  const still = useReducedMotion();
  const map = useRef<MapView>(null);
  const camera = useRef<Camera>(null);
  const [ready, setReady] = useState(false);
  const taps = useGroundTap(events.onPress);
  const room = uncovered({ size, insets });

  const move = useEffectEvent(() => {
    const duration = camera.current && !still ? MAP.glide : 0;
    const from = { ...(camera.current ?? opened.start), ...room };
    camera.current = aim === opened.reached ? from : aim(from);
    map.current?.animateToRegion(regionOf({ ...camera.current, ...room }), duration);
    // A map that is already there reports no change of region.
    events.onSettle?.({ ...camera.current, ...room });
  });
  useEffect(() => {
    if (ready) move();
  }, [ready, aim]);

  function settle(region: Region) {
    // Before its first move the map has no padding, so its region is not the one in view.
    if (!camera.current) return;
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
      initialRegion={regionOf(opened.start)}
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
      <MapFeatures
        lines={lines}
        markers={markers}
        // The location dot must not keep a worker from tapping the spot where they stand.
        onPress={({ shape, position, onPress }) => (shape === 'dot' ? taps.onGround(position) : taps.onMarker(onPress))}
      />
    </MapView>
  );
}

/**
 * While it is covered, Android's map loses count of the pins that come and go, and each return to it leaks a
 * renderer. So there it exists only while it is in front, and opens again where it was left.
 */
export function MapSurface(props: SurfaceProps) {
  const inFront = useInFront();
  const [left, setLeft] = useState<{ start: Viewport; reached?: Aim }>({ start: props.start });
  function onSettle(viewport: Viewport) {
    setLeft({ start: viewport, reached: props.aim });
    props.onSettle?.(viewport);
  }
  return (inFront || Platform.OS !== 'android') && <NativeMap {...props} {...left} onSettle={onSettle} />;
}
