import { countBy } from 'es-toolkit';
import { inBatches } from '@/admin/cli/batches';
import { refuse, tally } from '@/admin/cli/output';
import { openEnvironment, type TargetOptions } from '@/admin/cli/target';
import { counted } from '@/domain/format';
import { OWNED } from '@/domain/records';
import { stamped } from '@/functions/src/platform/databases';
import { findMember } from './accounts';

/** Moves `ownerId` alone, so each record still names its author. */
export async function handOver(fromEmail: string, toEmail: string, options: TargetOptions) {
  const target = await openEnvironment(options);
  const [{ user: leaver }, { user: heir }] = await Promise.all([
    findMember(target, fromEmail),
    findMember(target, toEmail),
  ]);
  if (leaver.id === heir.id) refuse('Name two different people.');
  if (!heir.active) refuse(`${heir.displayName} is disabled. Choose an active colleague.`);

  const { db } = target;
  const found = await Promise.all(
    Object.keys(OWNED).map((kind) => db.collection(kind).where('ownerId', '==', leaver.id).select().get()),
  );
  const records = found.flatMap(({ docs }) => docs);
  if (!options.dryRun)
    await inBatches('Handing over', db, records, (batch, ref) => batch.update(ref, stamped({ ownerId: heir.id })));

  const counts = countBy(records, ({ ref }) => ref.parent.id);
  const total = `${counted(records.length, 'record')} from ${leaver.displayName} to ${heir.displayName}`;
  return { data: { counts }, text: tally(total, counts) };
}
