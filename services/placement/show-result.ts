import type { ActionName, ActionResult } from '@/domain/placement/actions';
import type { ReleaseReason, Reservation } from '@/domain/records/shelter';
import { toRecord } from '@/domain/sync/wire';
import type { Workspace } from '@/services/workspace';

/** The fields that reservation actions take. */
export interface Named {
  clientId?: string;
  companionIds?: string[];
  inventoryId?: string | null;
  reservationId?: string;
  reason?: string;
  arrived?: boolean;
  wholeParty?: boolean;
}

/** Puts the server's answer in the store, since on a weak link its listeners can be many seconds behind. */
export function showResult(workspace: Workspace, name: ActionName, input: Named, result: ActionResult) {
  const { store, replica, clock, userId, environmentId } = workspace;
  const { reservationId, alreadyHeld: _, ...facts } = result;
  if (!reservationId) return;
  const now = clock.now();
  const before = store.reservations.get(input.reservationId ?? '');
  const decided = { decidedBy: userId, decidedAt: now };
  const cancelled = { state: 'cancelled', closedAt: now } as const;
  const changes: { [N in ActionName]?: Partial<Reservation> } = {
    approveReservation: { ...facts, ...decided },
    declineReservation: { ...decided, state: 'declined', closedAt: now, declineReason: input.reason ?? null },
    cancelReservation: cancelled,
    releaseReservation: { ...cancelled, releaseReason: (input.reason as ReleaseReason | undefined) ?? null },
    moveReservation: { ...cancelled, releaseReason: 'moved' },
    markArrival: { arrivedAt: input.arrived === false ? null : now },
  };

  const records: Reservation[] = [];
  if (before) {
    const together = (before.state === 'requested' || input.wholeParty) && before.partyIds.length > 0;
    for (const member of together ? before.partyIds.map(store.reservations.get) : [before]) {
      if (member?.state === before.state) records.push({ ...member, ...(changes[name] ?? facts) });
    }
  }
  const clientId = input.clientId ?? before?.clientId;
  if (clientId && !store.reservations.get(reservationId)) {
    const origin = facts.state === 'requested' ? { wasRequested: true } : decided;
    const stamps = { environmentId, requestedBy: before?.requestedBy ?? userId, createdAt: now, updatedAt: 0 };
    records.push(toRecord('reservations', reservationId, { ...facts, ...origin, ...stamps, clientId }));
  }
  replica.receive('reservations', records);
}
