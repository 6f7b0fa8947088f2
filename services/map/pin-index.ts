import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { PIN_KINDS, PinTree, type Pin, type PinKind } from '@/domain/map/pin-tree';
import type { Viewport } from '@/domain/map/viewport';
import type { Position } from '@/domain/records/fields';
import { perWorkspace } from '@/services/per-workspace';
import type { Store } from '@/services/sync/store';
import { groupsIn, type PinGroup } from './pin-groups';
import { placeOf, positionOf, type Place } from './place';

export interface ShownGroup {
  group: PinGroup;
  /** Set where the marker stands for one record. */
  place: Place | undefined;
}

/** Follows the store one change at a time. Its state is a new object whenever a marker may have changed. */
export function createPinIndex(store: Store) {
  const pins: Record<PinKind, Map<string, Pin>> = { clients: new Map(), encampments: new Map(), incidents: new Map() };
  let shownKinds: readonly PinKind[] = [];
  let tree = new PinTree();

  function track(kind: PinKind, id: string, position: Position | null | undefined) {
    const old = pins[kind].get(id);
    if (old?.lat === position?.lat && old?.lng === position?.lng) return;
    const pin = position && { kind, id, lat: position.lat, lng: position.lng };
    if (pin) pins[kind].set(id, pin);
    else pins[kind].delete(id);
    if (!shownKinds.includes(kind)) return;
    if (old) tree.tally(old, -1);
    if (pin) tree.tally(pin);
  }

  function shownIn(viewport: Viewport, kinds: readonly PinKind[]): ShownGroup[] {
    if (!isEqual(kinds, shownKinds)) {
      shownKinds = kinds;
      tree = new PinTree();
      for (const kind of kinds) for (const pin of pins[kind].values()) tree.tally(pin);
    }
    return groupsIn(tree, viewport).map((group) => {
      const pin = group.count === 1 ? group.pins()[0] : undefined;
      const record = pin && store[pin.kind].get(pin.id);
      return { group, place: record && placeOf(record, store.incidentTypes.all()) };
    });
  }

  const index = createStore(() => ({ shownIn }));
  const announce = () => index.setState({});
  store.incidentTypes.subscribe(announce);
  for (const kind of PIN_KINDS) {
    for (const record of store[kind].all()) track(kind, record.id, positionOf(record));
    store[kind].subscribe((ids) => {
      for (const id of ids) track(kind, id, positionOf(store[kind].get(id)));
      announce();
    });
  }
  return index;
}

export const pinIndexOf = perWorkspace(({ store }) => createPinIndex(store));
