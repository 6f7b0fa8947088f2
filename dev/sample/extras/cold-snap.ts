import { LOGINS } from '@/dev/logins';
import type { MemoryRegion } from '@/dev/sample/memory-region';
import { addDays, localTime } from '@/domain/local-time';

/** Extra beds for three cold nights ahead. */
export function add(region: MemoryRegion, now: number) {
  const { date } = localTime(now, region.environment.timezone);
  const change = { from: addDays(date, 2), to: addDays(date, 4), delta: 15 };
  region.act(LOGINS.coordinator, new Date(now), 'addCapacityChange', { inventoryId: 'harbor-house', change });
}
