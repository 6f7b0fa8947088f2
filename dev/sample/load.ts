import { modulesIn } from '@/dev/launcher/modules-in';
import { LOGINS } from '@/dev/logins';
import { ENVIRONMENTS, STATE } from './environments';
import type { MemoryRegion } from './memory-region';
import { bareRegion, riverCounty } from './river-county';
import { STATE_SHELTERS } from './shelters';
import { storeDocuments, storeEnvironment, storeLogin } from './store';

/** A module in dev/sample/extras: more of River County. */
export interface Extra {
  add(region: MemoryRegion, now: number): unknown;
}

export async function loadSampleData() {
  const now = Date.now();
  const county = riverCounty(now);
  for (const { add } of modulesIn<Extra>('dev/sample/extras')) await add(county, now);
  await Promise.all([
    ...ENVIRONMENTS.map(storeEnvironment),
    ...Object.values(LOGINS).map(storeLogin),
    ...[county, bareRegion(STATE, STATE_SHELTERS)].map(({ environment, documents }) =>
      storeDocuments(environment.id, documents),
    ),
  ]);
}
