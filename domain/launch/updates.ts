import lt from 'semver/functions/lt';
import valid from 'semver/functions/valid';
import type { Environment } from '@/domain/records/organisation';

// A version that was mistyped must lock nobody out.
const isBelow = (installed = '', wanted: string) => Boolean(valid(installed) && valid(wanted) && lt(installed, wanted));

export function updateNeed(
  installed: string | undefined,
  { minVersion, latestVersion }: Pick<Environment, 'minVersion' | 'latestVersion'>,
) {
  if (isBelow(installed, minVersion)) return 'required';
  return isBelow(installed, latestVersion) ? 'offered' : null;
}

/** Google Play finds an app by its package. The App Store needs the link that the environment gives. */
export function storeLink({ storeLinks }: Pick<Environment, 'storeLinks'>, platform: string, androidPackage?: string) {
  if (platform === 'ios') return storeLinks?.ios || 'itms-apps://apps.apple.com';
  return (
    storeLinks?.android || `https://play.google.com/store/apps${androidPackage ? `/details?id=${androidPackage}` : ''}`
  );
}
