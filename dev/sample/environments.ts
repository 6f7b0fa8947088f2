import type { Environment } from '@/domain/records/organisation';
import manifest from '@/package.json';
import { TOWN_CENTRE } from './town';

export const sampleEnvironment = (id: string, name: string, level: Environment['level'] = 'region'): Environment => ({
  id,
  name,
  level,
  apiBase: id,
  supportContact: `support@${id}.roofward.test`,
  defaultCenter: TOWN_CENTRE,
  minVersion: '1.0.0',
  latestVersion: manifest.version,
  timezone: 'America/Los_Angeles',
});

export const RIVER_COUNTY = sampleEnvironment('river-county', 'River County');
export const STATE = sampleEnvironment('state', 'State', 'state');
export const ENVIRONMENTS = [RIVER_COUNTY, STATE];

/** The functions watch this one too, but it is listed only while a test uses it. */
export const TEST_REGION = sampleEnvironment('test-region', 'Test Region');
