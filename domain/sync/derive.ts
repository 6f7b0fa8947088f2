import type { Kind, Records } from '@/domain/records';
import type { Client } from '@/domain/records/people';
import type { Encampment, Incident } from '@/domain/records/places';

/**
 * Shared fields follow from members' own documents. Each rule gives the same result however often and in
 * whatever order it runs, which lets the server's triggers and the phone's pending changes share it.
 */
export interface Derivation {
  kind: 'clients' | 'encampments' | 'incidents';
  id: string;
  /** The fields of the parent to set. */
  patch(parent: Client | Encampment | Incident): object;
}

const on = <K extends Derivation['kind']>(kind: K, id: string, patch: (parent: Records[K]) => Partial<Records[K]>) =>
  ({ kind, id, patch }) as Derivation;

function withMember(list: string[], member: string, present: boolean) {
  if (list.includes(member) === present) return list;
  return present ? [...list, member] : list.filter((other) => other !== member);
}

// A phone whose clock runs ahead must not outrank everything that is reported after it.
const timeOf = ({ at, updatedAt }: { at: number; updatedAt: number }) => Math.min(at, updatedAt || at);

const RULES: { [K in Kind]?: (record: Records[K]) => Derivation | null } = {
  encounters: (seen) =>
    on('clients', seen.clientId, ({ lastSeen }) =>
      lastSeen && lastSeen.at > timeOf(seen) ? {} : { lastSeen: { lat: seen.lat, lng: seen.lng, at: timeOf(seen) } },
    ),
  needsReports: (report) =>
    on('clients', report.clientId, ({ needsAt }) =>
      needsAt > timeOf(report) ? {} : { needs: report.needs, needsAt: timeOf(report) },
    ),
  assessments: ({ id, clientId, state }) =>
    on('clients', clientId, (client) => ({
      completedAssessmentIds: withMember(client.completedAssessmentIds, id, state === 'completed'),
    })),
  campReports: (report) =>
    on('encampments', report.encampmentId, ({ statusAt }) =>
      statusAt > timeOf(report) ? {} : { status: report.status, statusAt: timeOf(report) },
    ),
  incidentLinks: (link) =>
    on('incidents', link.incidentId, (incident) => {
      // An incident has many clients but one camp, so all camp links compete for one slot.
      const slot = link.targetKind === 'clients' ? link.targetId : 'encampment';
      if ((incident.linkTimes[slot] ?? 0) > timeOf(link)) return {};
      const linkTimes = { ...incident.linkTimes, [slot]: timeOf(link) };
      return link.targetKind === 'clients'
        ? { linkTimes, clientIds: withMember(incident.clientIds, link.targetId, link.linked) }
        : { linkTimes, encampmentId: link.linked ? link.targetId : null };
    }),
  photos: ({ id, parentKind, parentId, removed }) => {
    if (parentKind === 'hazardReports') return null;
    return parentKind === 'clients'
      ? on(parentKind, parentId, ({ photoKeys }) => ({ photoKeys: withMember(photoKeys, id, !removed) }))
      : on(parentKind, parentId, ({ mediaKeys }) => ({ mediaKeys: withMember(mediaKeys, id, !removed) }));
  },
};

export const CONTRIBUTION_KINDS = Object.keys(RULES) as Kind[];

/** What this record does to the record it belongs to, if anything. */
export function derivationOf<K extends Kind>(kind: K, record: Records[K]): Derivation | null {
  return record.deleted ? null : (RULES[kind]?.(record) ?? null);
}
