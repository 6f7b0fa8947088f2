import { metresBetween } from '@/domain/map/geo';
import { perObject } from '@/domain/per-object';
import type { Position } from '@/domain/records/fields';
import type { IncidentType } from '@/domain/records/organisation';
import type { Encampment, Incident } from '@/domain/records/places';
import { fold, soughtWords } from '@/domain/search-text';

export type Site = Encampment | Incident;

/** With nowhere to measure from, the newest come first. */
export const nearestFirst = <T extends Site>(sites: readonly T[], from: Position | null) =>
  sites
    .map((site) => ({ site, away: from ? metresBetween(from, site) : 0 }))
    .sort((a, b) => a.away - b.away || b.site.createdAt - a.site.createdAt)
    .map(({ site }) => site);

const foldedName = perObject(({ name }: Site) => fold(name));

/** The sites whose name or incident type holds every word typed, in any order. */
export function sitesMatching<T extends Site>(sites: readonly T[], typed: string, types: readonly IncidentType[]) {
  const words = soughtWords(typed);
  if (words.length === 0) return sites;
  const labels = new Map(types.map(({ id, label }) => [id, fold(label)]));
  return sites.filter((site) => {
    const name = foldedName(site);
    const type = 'typeId' in site ? labels.get(site.typeId) : undefined;
    return words.every((word) => name.includes(word) || type?.includes(word));
  });
}
