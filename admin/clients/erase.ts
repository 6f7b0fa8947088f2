import { uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { inBatches } from '@/admin/cli/batches';
import { tally } from '@/admin/cli/output';
import { inSteps } from '@/admin/cli/progress';
import { openEnvironment, type Target, type TargetOptions } from '@/admin/cli/target';
import { amend, close } from '@/domain/placement/bookkeeping';
import type { Ledger } from '@/domain/placement/ledger';
import { clientName } from '@/domain/records/people';
import { isOpenState } from '@/domain/stays';
import { removeMedia } from '@/functions/src/media/store';
import { commit } from '@/functions/src/placement/commit';
import { stamped } from '@/functions/src/platform/databases';
import { countsOf, holdingsOf, readClient, type Holdings } from './holdings';

const pathOf = (id: string) => `reservations/${id}`;

/** Frees the client's bed, and leaves anyone placed with them where they are. */
function dropReservations(ledger: Ledger, ids: string[]) {
  const stored = (some: string[]) => some.flatMap((id) => ledger.get('reservations', id) ?? []);
  const isOthers = (id: string) => !ids.includes(id);
  const companionIds = stored(ids).flatMap(({ partyIds }) => partyIds.filter(isOthers));
  ledger.need(companionIds.map(pathOf));
  close(
    ledger,
    stored(ids).filter(({ state }) => isOpenState(state)),
    { state: 'cancelled' },
  );
  for (const companion of stored(companionIds)) {
    const rest = companion.partyIds.filter(isOthers);
    amend(ledger, companion, { partyIds: rest.length > 1 ? rest : [] });
  }
  for (const id of ids) ledger.set('reservations', id, null);
}

/** Whatever leads to another document goes after it, so a run that is cut short can be repeated. */
async function remove(
  { db, environment }: Target,
  clientId: string,
  { leaves, branches, reservations, incidents }: Holdings,
) {
  const ids = reservations.map(({ id }) => id);
  await commit(environment, (ledger) => dropReservations(ledger, ids), ids.map(pathOf));
  await inSteps('Erasing photos', branches.photos, ({ id }) => removeMedia(db, id));

  const everLinked = [
    ...incidents.map(({ id }) => id),
    ...branches.incidentLinks.map((link) => String(link.get('incidentId'))),
  ];
  const unlinked = stamped({
    clientIds: FieldValue.arrayRemove(clientId),
    [`linkTimes.${clientId}`]: FieldValue.delete(),
  });
  await inSteps('Unlinking incidents', uniq(everLinked), (id) => db.doc(`incidents/${id}`).update(unlinked));

  for (const group of [leaves, branches]) {
    await inBatches('Erasing records', db, Object.values(group).flat(), (batch, ref) => batch.delete(ref));
  }
}

const isEmpty = (holdings: Holdings) => Object.values(countsOf(holdings)).every((count) => count === 0);

export async function eraseClient(id: string, options: TargetOptions & { yes?: boolean }) {
  const erasing = Boolean(options.yes && !options.dryRun);
  const target = await openEnvironment({ ...options, dryRun: !erasing });
  const name = clientName(await readClient(target, id)) || id;
  // The tombstone goes first: phones purge the client on seeing it, and the rules let nothing more be attached.
  if (erasing) await target.db.doc(`clients/${id}`).set(stamped({ deleted: true }));
  let holdings = await holdingsOf(target.db, id);
  const data = { id, erased: erasing, counts: countsOf(holdings) };
  if (!erasing) {
    const text = `${tally(`This would erase ${name}`, data.counts)}\nIt cannot be undone. Add --yes to go ahead.`;
    return { data, text, failed: !options.dryRun };
  }
  // A placement or a trigger that was already under way can still land, so look again until nothing is left.
  while (!isEmpty(holdings)) {
    await remove(target, id, holdings);
    holdings = await holdingsOf(target.db, id);
  }
  return { data, text: tally(`Erased ${name}`, data.counts) };
}
