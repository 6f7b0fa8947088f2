import { knownIcon } from '@/components/ui/Icon';
import { KIND_LOOKS } from '@/constants/icons';
import { counted } from '@/domain/format';
import type { Position } from '@/domain/records/fields';
import type { PinGroup } from '@/services/map/pin-groups';
import type { Place } from '@/services/map/place';
import type { MapMarker } from './surface';

export const iconOf = ({ icon, kind }: Place) => knownIcon(icon, KIND_LOOKS[kind].icon);

export const markerOfPlace = (place: Place, position: Position): MapMarker => ({
  id: `${place.kind}/${place.id}`,
  label: `${KIND_LOOKS[place.kind].label}: ${place.name}`,
  position,
  icon: iconOf(place),
  tone: place.tone,
});

export const markerOfGroup = ({ count, lat, lng }: PinGroup): MapMarker => ({
  id: `${count}/${lat}/${lng}`,
  label: counted(count, 'pin'),
  position: { lat, lng },
  shape: 'cluster',
  count,
});

export const markerOfNewCamp = (position: Position): MapMarker => ({
  ...KIND_LOOKS.encampments,
  id: 'new',
  label: 'New encampment',
  position,
  chosen: true,
});
