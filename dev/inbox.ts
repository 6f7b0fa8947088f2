import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { signingKeyOf } from '@/functions/src/hazards/signing-key';
import { LOOPBACK } from './local';

/**
 * Plays every provider: a real SMTP server and a webhook, on this computer only. Nothing is passed on.
 * `GET /` lists what has arrived, `POST /<name>` is a webhook, and `PUT /<name>` makes that webhook or mailbox
 * refuse everything until `DELETE /<name>`.
 */
export async function openInbox(secret: string) {
  const received: object[] = [];
  const refusing = new Set<string>();

  const mail = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, answer) => answer(refusing.has(address) ? new Error('No such mailbox') : null),
    onData(stream, { envelope }, answer) {
      simpleParser(stream).then(({ subject, text, html, attachments }) => {
        const photo = attachments[0]?.content.toString('base64') ?? null;
        for (const { address } of envelope.rcptTo)
          received.push({ to: address, subject, text: text?.trim(), html, photo });
        answer();
      }, answer);
    },
  });

  async function statusFor(request: IncomingMessage) {
    const { method, headers, url = '' } = request;
    const to = url.slice(1);
    if (method === 'PUT') refusing.add(to);
    if (method === 'DELETE') refusing.delete(to);
    if (method !== 'POST') return 200;
    const body = await readText(request);
    const key = signingKeyOf(secret, `http://${headers.host}${url}`);
    const signature = createHmac('sha256', key).update(`${headers['roofward-timestamp']}.${body}`).digest('hex');
    if (headers['roofward-signature'] !== signature) return 401;
    if (refusing.has(to)) return 503;
    received.push({ to, ...(JSON.parse(body) as object) });
    return 204;
  }

  const web = createServer(async (request, response) => {
    response.writeHead(await statusFor(request).catch(() => 400), { 'Content-Type': 'application/json' });
    response.end(request.method === 'GET' ? JSON.stringify(received, null, 2) : undefined);
  });

  async function hostOf(server: Server) {
    await once(server.listen(0, LOOPBACK), 'listening');
    return `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  }

  return {
    received,
    refusing,
    url: `http://${await hostOf(web)}`,
    settings: {
      ROOFWARD_SMTP_URL: `smtp://${await hostOf(mail.server)}`,
      ROOFWARD_MAIL_FROM: 'Roofward <notices@roofward.test>',
      ROOFWARD_WEBHOOK_SECRET: secret,
    },
    close() {
      mail.server.close();
      web.close().closeAllConnections();
    },
  };
}
