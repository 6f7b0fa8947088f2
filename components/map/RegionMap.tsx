import { useState, type ComponentProps } from 'react';
import { NewCampSheet } from '@/components/places/NewCampSheet';
import { OneSpotSheet } from '@/components/places/OneSpotSheet';
import { MAP } from '@/constants/map';
import type { Pin, PinKey, PinKind } from '@/domain/map/pin-tree';
import { offsetOf, type Viewport } from '@/domain/map/viewport';
import type { Position } from '@/domain/records/fields';
import { usePinGroups } from '@/hooks/places/use-pin-groups';
import { lightHaptic } from '@/services/haptics';
import { canSpread } from '@/services/map/pin-groups';
import type { Place } from '@/services/map/place';
import { MapCanvas, type MapMarker } from './MapCanvas';
import { markerOfGroup, markerOfNewCamp, markerOfPlace } from './place-markers';

interface Props extends ComponentProps<typeof MapCanvas> {
  kinds: readonly PinKind[];
  chosen: Place | undefined;
  onChoose(key?: PinKey): void;
  /** A cluster was tapped whose pins a closer view will draw apart. */
  onSpread(pins: Pin[]): void;
  onNewCamp(position: Position): void;
}

/** The environment's records as pins, and what a tap on a pin, a cluster or the ground does. */
export function RegionMap({ kinds, chosen, onChoose, onSpread, onNewCamp, ...canvas }: Props) {
  const [viewport, setViewport] = useState<Viewport>();
  const [newCampAt, setNewCampAt] = useState<Position>();
  const [crowd, setCrowd] = useState<Pin[]>();
  const groups = usePinGroups(viewport, kinds);

  function openCluster(pins: Pin[]) {
    if (viewport && canSpread(pins, viewport)) onSpread(pins);
    else setCrowd(pins);
  }
  function startCamp(position: Position) {
    lightHaptic();
    if (chosen) onChoose();
    setNewCampAt(position);
    onNewCamp(position);
  }
  /** The chosen pin stands in for the marker on its spot, which may be a cluster. */
  function isUnderChosen({ position }: MapMarker) {
    if (!viewport || !chosen?.position) return false;
    const { x, y } = offsetOf({ centre: chosen.position, zoom: viewport.zoom }, position);
    return Math.hypot(x, y) < MAP.clusterRadius / 2;
  }

  const raised = [
    chosen?.position && { ...markerOfPlace(chosen, chosen.position), chosen: true, onPress: () => onChoose() },
    newCampAt && markerOfNewCamp(newCampAt),
  ].filter((marker) => !!marker);
  const resting = groups
    .map(({ place, group }): MapMarker =>
      place
        ? { ...markerOfPlace(place, group), onPress: () => onChoose(place) }
        : { ...markerOfGroup(group), onPress: () => openCluster(group.pins()) },
    )
    .filter((marker) => !isUnderChosen(marker));

  return (
    <>
      <MapCanvas
        {...canvas}
        markers={[...resting, ...raised]}
        onSettle={setViewport}
        onPress={(position) => (chosen ? onChoose() : startCamp(position))}
        onLongPress={startCamp}
      />
      {newCampAt && (
        <NewCampSheet
          position={newCampAt}
          onSaved={(id) => onChoose({ kind: 'encampments', id })}
          onClose={() => setNewCampAt(undefined)}
        />
      )}
      {crowd && <OneSpotSheet pins={crowd} onPick={onChoose} onClose={() => setCrowd(undefined)} />}
    </>
  );
}
