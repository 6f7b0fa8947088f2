import { createStore } from 'zustand/vanilla';
import { PIN_KINDS, PinTree, type PinKind } from '@/domain/pin-tree';
import type { Viewport } from '@/domain/viewport';
import { perWorkspace } from '@/services/per-workspace';
import type { Store } from '@/services/sync/store';
import { groupsIn, type PinGroup } from './pin-groups';
import { placeOf, positionOf, type Place } from './place';

/** `place` is set where the marker stands for one record. */
export type ShownGroup = PinGroup & { place?: Place };

/** Follows the store one change at a time. Its state is a new object whenever a marker may have changed. */
export function createPinIndex(store: Store) {
  function shownIn(viewport: Viewport, kinds: readonly PinKind[]): ShownGroup[] {
    const wanted = trees.filter(({ kind }) => kinds.includes(kind));
    return groupsIn(wanted, viewport).map((group) => {
      const [pin] = group.count === 1 ? group.pins() : [];
      const record = pin && store[pin.kind].get(pin.id);
      return record ? { ...group, place: placeOf(record, store.incidentTypes.all()) } : group;
    });
  }

  const index = createStore(() => ({ shownIn }));
  const announce = () => index.setState({});
  store.incidentTypes.subscribe(announce);

  const trees = PIN_KINDS.map((kind) => {
    const tree = new PinTree(kind);
    for (const record of store[kind].all()) tree.set(record.id, positionOf(record));
    store[kind].subscribe((ids) => {
      for (const id of ids) tree.set(id, positionOf(store[kind].get(id)));
      announce();
    });
    return tree;
  });
  return index;
}

export const pinIndexOf = perWorkspace(({ store }) => createPinIndex(store));
