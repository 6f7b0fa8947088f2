import { createHmac } from 'node:crypto';
import { Refusal } from '@/domain/refusal';
import { SEND_TIMEOUT, type Envelope } from './envelope';
import { signingKeyOf } from './signing-key';

export async function postWebhook({ id, address, notice, photo }: Envelope) {
  const secret = process.env.ROOFWARD_WEBHOOK_SECRET;
  if (!secret) throw new Refusal('not-configured', 'Sending to providers’ systems is not set up. Contact support.');
  const key = signingKeyOf(secret, address);
  const body = JSON.stringify({ id, ...notice, photo: photo?.toString('base64') ?? null });
  const timestamp = String(Math.floor(Date.now() / 1000));
  const headers = {
    'Content-Type': 'application/json',
    'Roofward-Delivery': id,
    'Roofward-Timestamp': timestamp,
    'Roofward-Signature': createHmac('sha256', key).update(`${timestamp}.${body}`).digest('hex'),
  };
  // A redirect could take the notice to someone whom the worker did not choose.
  const request = {
    method: 'POST',
    headers,
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(SEND_TIMEOUT),
  } as const;
  const response = await fetch(address, request).catch(({ name }: Error) => {
    throw new Refusal('undelivered', 'Their system did not answer.', { code: name });
  });
  await response.body?.cancel();
  if (!response.ok) throw new Refusal('undelivered', 'Their system did not accept it.', { code: response.status });
}
