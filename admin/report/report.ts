import { writeFile } from 'node:fs/promises';
import { uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { serverNow } from '@/adapters/server-clock';
import { refuse } from '@/admin/cli/output';
import { readAll } from '@/admin/cli/batches';
import { readEnvironment, type TargetOptions } from '@/admin/cli/target';
import { addDays } from '@/domain/local-time';
import { toCsv } from './csv';
import { monthFigures, type MonthRecords } from './figures';

/** A day to spare at each end covers every timezone. No client's name, text or position is fetched. */
async function readMonth(db: Firestore, month: string): Promise<MonthRecords> {
  const [first, last] = [addDays(`${month}-01`, -1), addDays(`${month}-01`, 32)];
  const [from, to] = [new Date(first), new Date(last)];
  const [encounters, services, made, held, inventory] = await Promise.all([
    readAll(
      'encounters',
      db.collection('encounters').where('at', '>=', from).where('at', '<', to).select('clientId', 'at'),
    ),
    readAll(
      'services',
      db
        .collection('services')
        .where('date', '>', first)
        .where('date', '<', last)
        .select('clientId', 'serviceType', 'quantity', 'date'),
    ),
    readAll(
      'reservations',
      db
        .collection('reservations')
        .where('wasRequested', '==', true)
        .where('createdAt', '>=', from)
        .where('createdAt', '<', to),
    ),
    readAll('reservations', db.collection('reservations').where('endDate', '>=', first).where('startDate', '<', last)),
    readAll('inventory', db.collection('inventory').select('name', 'kind', 'checkOut')),
  ]);
  return { encounters, services, inventory, reservations: uniqBy([...made, ...held], ({ id }) => id) };
}

export async function report(month: string, { out, ...options }: TargetOptions & { out?: string }) {
  if (!/^2\d{3}-(0[1-9]|1[0-2])$/.test(month)) refuse(`“${month}” is not a month such as 2027-01.`);
  const { db, environment } = await readEnvironment(options);
  const figures = monthFigures(month, await readMonth(db, month), serverNow(), environment.timezone);
  const csv = toCsv(month, figures);
  // Excel takes a file for UTF-8 only if it starts with this mark.
  if (out && !options.dryRun) await writeFile(out, `\uFEFF${csv}\n`);
  return { data: { month, figures }, text: out ? `${environment.name}, ${month}, to ${out}` : csv };
}
