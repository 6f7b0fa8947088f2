import { readAll } from '@/admin/cli/batches';
import { columns } from '@/admin/cli/output';
import { readEnvironment, type TargetOptions } from '@/admin/cli/target';
import { localTime } from '@/domain/local-time';
import { clientName } from '@/domain/records/people';
import { fold, soughtWords } from '@/domain/search-text';

export async function findClient(name: string, options: TargetOptions) {
  const { db, environment } = await readEnvironment(options);
  const words = soughtWords(name);
  const everyone = db.collection('clients').select('firstName', 'alias', 'birthYear', 'createdAt', 'deleted');
  const found = await readAll('clients', everyone, (client) => {
    const known = fold(clientName(client));
    return !client.deleted && words.every((word) => known.includes(word));
  });
  const clients = found.map((client) => ({
    id: client.id,
    name: clientName(client),
    birthYear: client.birthYear,
    added: localTime(client.createdAt, environment.timezone).date,
  }));
  const lines = clients.map((one) => [
    one.id,
    one.name,
    one.birthYear ? `born ${one.birthYear}` : '',
    `added ${one.added}`,
  ]);
  return { data: { clients }, text: columns(lines) || 'Nobody has that name or alias.' };
}
