import { localTime } from '@/domain/local-time';
import type { Environment } from '@/domain/records/organisation';
import type { InventoryItem } from '@/domain/records/shelter';
import { STARTER_TYPES } from '@/domain/records/starter-types';
import { RIVER_COUNTY } from './environments';
import { MemoryRegion } from './memory-region';
import { addPeople } from './people';
import { addPlacements } from './placements';
import { addPlaces } from './places';
import { riverCountyShelters } from './shelters';

/** An environment with its starter lists and inventory, and nothing else. */
export function bareRegion(environment: Environment, shelters: Record<string, Partial<InventoryItem>> = {}) {
  const region = new MemoryRegion(environment);
  for (const [kind, types] of Object.entries(STARTER_TYPES)) {
    for (const type of types) region.put(kind as keyof typeof STARTER_TYPES, type.id, type);
  }
  for (const [id, shelter] of Object.entries(shelters)) region.put('inventory', id, shelter);
  return region;
}

export function riverCounty(now: number) {
  const region = bareRegion(RIVER_COUNTY, riverCountyShelters(localTime(now, RIVER_COUNTY.timezone).weekday));
  for (const add of [addPeople, addPlaces, addPlacements]) add(region, now);
  return region;
}
