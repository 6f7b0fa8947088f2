import { partition, sortBy } from 'es-toolkit';

export interface Layered {
  id: string;
  /** Its zIndex, by which React Native sorts siblings before it mounts them. */
  layer: number;
}

export interface Mounted extends Layered {
  key: number;
}

/**
 * Orders and keys a map's children so that they only ever leave, or join at the end. On Android react-native-maps
 * 1.27 overwrites the child at a newcomer's index, and from then on removes the wrong pins. So whatever lies above a
 * newcomer gets a new key, and joins again after it. Returns `before` itself if nothing changed.
 */
export function mountOrder(before: readonly Mounted[], wanted: readonly Layered[]): readonly Mounted[] {
  const newcomers = new Map(wanted.map((one) => [one.id, one]));
  const kept = before.filter(({ id, layer }) => newcomers.get(id)?.layer === layer && newcomers.delete(id));
  if (newcomers.size === 0) return kept.length === before.length ? before : kept;

  const lowest = Math.min(...Array.from(newcomers.values(), ({ layer }) => layer));
  const [below, above] = partition(kept, ({ layer }) => layer <= lowest);
  const firstKey = (before.at(-1)?.key ?? 0) + 1;
  const joining = sortBy([...above, ...newcomers.values()], ['layer']);
  return [...below, ...joining.map(({ id, layer }, index) => ({ id, layer, key: firstKey + index }))];
}
