import { attempt } from 'es-toolkit';
import { Map as LibreMap, Marker, type LngLat } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BASE_MAP } from '@/adapters/base-map';
import { Text } from '@/components/ui/Text';
import { GROUNDS, MAP, ZOOM } from '@/constants/map';
import { browserStyle } from '@/constants/map-styles';
import { SPACE } from '@/constants/theme';
import type { Camera } from '@/domain/map/viewport';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { artOf, MarkerArt } from './MarkerArt';
import { layerOf, uncovered, type MapMarker, type SurfaceProps } from './surface';

// MapLibre's world is twice as wide as Google's at the same zoom.
const toLibre = ({ centre: { lat, lng }, zoom }: Camera) => ({ center: { lat, lng }, zoom: zoom - 1 });
const fromLibre = (point: LngLat) => ({ lat: point.lat, lng: point.wrap().lng });

const OPTIONS = {
  minZoom: ZOOM.widest - 1,
  maxZoom: ZOOM.closest,
  maxPitch: 0,
  dragRotate: false,
  attributionControl: false,
  // These two would draw frames that nobody asked for.
  fadeDuration: 0,
  trackResize: false,
} as const;

// All that is needed of MapLibre's style sheet.
const FRAME = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
} as const;
const MARKER = { position: 'absolute', top: 0, left: 0, cursor: 'pointer' } as const;

function BrowserMarker({ map, marker }: { map: LibreMap; marker: MapMarker }) {
  const { position, label, shape, onPress, onDrop } = marker;
  const element = useRef<HTMLDivElement>(null);
  const placed = useRef<Marker>(null);
  const draggable = Boolean(onDrop);
  const dropped = useEffectEvent((pin: Marker) => onDrop?.(fromLibre(pin.getLngLat())));
  useEffect(() => {
    const pin = new Marker({ element: element.current ?? undefined, anchor: shape ? 'center' : 'bottom', draggable });
    pin.on('dragend', () => dropped(pin));
    placed.current = pin.setLngLat([0, 0]).addTo(map);
    return () => void pin.remove();
  }, [map, shape, draggable]);
  useEffect(
    () => void placed.current?.setLngLat([position.lng, position.lat]),
    [map, shape, draggable, position.lng, position.lat],
  );

  // MapLibre moves the inner element into the map. The outer one stays for React to remove.
  return (
    <div>
      <div
        ref={element}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onClick={onPress}
        style={{ ...MARKER, zIndex: layerOf(marker), pointerEvents: onPress || onDrop ? 'auto' : 'none' }}
      >
        <MarkerArt {...artOf(marker)} />
      </div>
    </div>
  );
}

export function MapSurface({ label, aim, start, size, insets, markers, lines, ...events }: SurfaceProps) {
  const scheme = useScheme();
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);
  /** Null in a browser without WebGL. */
  const [map, setMap] = useState<LibreMap | null>();
  const latest = useEffectEvent(() => ({ label, ...events }));
  const viewportOf = useEffectEvent((of: LibreMap) => ({
    centre: fromLibre(of.getCenter()),
    zoom: of.getZoom() + 1,
    ...uncovered({ size, insets }),
  }));

  useEffect(() => {
    let made: LibreMap | null = null;
    function begin() {
      const own = { container: container.current ?? '', locale: { 'Map.Title': latest().label }, ...toLibre(start) };
      [, made] = attempt(() => new LibreMap({ ...OPTIONS, ...own }));
      made?.touchZoomRotate.disableRotation();
      made?.keyboard.disableRotation();
      made?.on('click', ({ lngLat, originalEvent, target }) => {
        if (originalEvent.target === target.getCanvas()) latest().onPress?.(fromLibre(lngLat));
      });
      made?.on('contextmenu', ({ lngLat }) => latest().onLongPress?.(fromLibre(lngLat)));
      made?.on('render', ({ target }) => (target.getContainer().ariaBusy = String(!target.loaded())));
      made?.on('dragstart', () => latest().onPan?.());
      made?.on('moveend', ({ target }) => latest().onSettle?.(viewportOf(target)));
      setMap(made);
    }
    // Starting WebGL is slow, so the rest of the screen is drawn first.
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(begin)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
      made?.remove();
    };
  }, [start]);

  // As text, so that an equal list of lines does not restyle the map.
  const drawnLines = JSON.stringify({
    type: 'FeatureCollection',
    features: lines.map(({ points, dashed = false, colour = 'location' }) => ({
      type: 'Feature',
      properties: { dashed, colour: palette[colour] },
      geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
    })),
  });
  useEffect(
    () => void map?.setStyle(browserStyle(GROUNDS[scheme], BASE_MAP, JSON.parse(drawnLines))),
    [map, scheme, drawnLines],
  );
  useEffect(() => void map?.resize(), [map, size.width, size.height]);
  useEffect(() => void map?.setPadding({ top: insets.top, bottom: insets.bottom }), [map, insets.top, insets.bottom]);
  useEffect(
    () => void map?.easeTo({ ...toLibre(aim(viewportOf(map))), duration: map.isStyleLoaded() ? MAP.glide : 0 }),
    [map, aim],
  );

  return map === null ? (
    <Text colour="muted" centred style={{ margin: 'auto', padding: SPACE.gutter }}>
      This browser cannot draw the map.
    </Text>
  ) : (
    <>
      <div ref={container} style={FRAME} />
      <div hidden>{map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} marker={marker} />)}</div>
    </>
  );
}
