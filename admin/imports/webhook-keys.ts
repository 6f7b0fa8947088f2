import { readAll } from '@/admin/cli/batches';
import { columns, refuse } from '@/admin/cli/output';
import { readEnvironment, type TargetOptions } from '@/admin/cli/target';
import { routeOf } from '@/domain/hazards/notice';
import { signingKeyOf } from '@/functions/src/hazards/signing-key';

export async function listWebhookKeys(options: TargetOptions) {
  const { db, settings } = await readEnvironment(options);
  const secret = settings.webhookSecret ?? refuse('Put a webhookSecret in the settings file first, and deploy.');
  const keys = (await readAll('providers', db.collection('providers'))).flatMap(({ name, contactChannel }) => {
    const route = routeOf(contactChannel);
    return route?.by === 'webhook' ? { name, key: signingKeyOf(secret, route.address) } : [];
  });
  return { data: { keys }, text: columns(keys.map(({ name, key }) => [name, key])) || 'No provider has a webhook.' };
}
