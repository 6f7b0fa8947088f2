import { StyleSheet, View } from 'react-native';
import { MapCanvas } from '@/components/map/MapCanvas';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { TRAVEL_MODES } from '@/constants/directions';
import { KIND_LOOKS } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Destination } from '@/hooks/directions/use-destination';
import type { Journey } from '@/hooks/directions/use-journey';
import { useRouteCamera } from '@/hooks/directions/use-route-camera';
import { usePalette } from '@/hooks/use-palette';

const UNDER_MODES = { top: 44, bottom: 0 };

export function RouteMap({ journey, destination }: { journey: Journey; destination: Destination }) {
  const { here, guidance, stage, mode, setMode } = journey;
  const { id, kind, name, position } = destination;
  const { camera, view, setView, onLayout } = useRouteCamera(journey, position);
  const lines = [
    { id: 'street', points: guidance?.street ?? [] },
    ...(guidance?.offRoad ?? []).map((points, index) => ({ id: `off-road-${index}`, points, dashed: true })),
  ];
  const travelling = here !== null && stage !== 'arrived';
  const routable = travelling && stage !== 'offline' && stage !== 'no-streets';

  return (
    <View onLayout={onLayout} style={[styles.frame, { borderColor: usePalette().line }]}>
      <MapCanvas
        ref={camera}
        label="Map of the route"
        centre={position}
        here={here}
        insets={routable ? UNDER_MODES : undefined}
        markers={[{ ...KIND_LOOKS[kind], id, position, label: name }]}
        lines={lines.filter(({ points }) => points.length > 1)}
        onPan={() => setView('free')}
      />
      {routable && (
        <View style={styles.modes}>
          <Segments options={TRAVEL_MODES} value={mode} onChange={(chosen) => setMode(chosen)} />
        </View>
      )}
      {travelling && (
        <IconButton
          variant="floating"
          icon={view === 'close' ? 'map-marker-path' : 'crosshairs-gps'}
          label={view === 'close' ? 'Show the whole route' : 'Follow my position'}
          onPress={() => setView(view === 'close' ? 'whole' : 'close')}
          style={styles.view}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 220, borderRadius: RADIUS.header, borderWidth: 1, overflow: 'hidden' },
  modes: { position: 'absolute', top: SPACE.small, left: SPACE.small, minWidth: 150 },
  view: { position: 'absolute', bottom: SPACE.medium, right: SPACE.medium },
});
