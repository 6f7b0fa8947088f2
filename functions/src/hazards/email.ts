import { Refusal } from '@/domain/refusal';
import { SEND_TIMEOUT, type Envelope } from './envelope';

const REASONS: Record<string, string> = {
  EAUTH: 'The mail server did not accept Roofward’s login. Contact support.',
  ETLS: 'The mail server offered no secure connection. Contact support.',
  EENVELOPE: 'The mail server did not accept their address.',
  EMESSAGE: 'The mail server did not accept the message.',
};

/** Plain text only, so nothing that a worker types can become markup. */
export async function sendEmail({ id, address, notice, photo }: Envelope) {
  const url = process.env.ROOFWARD_SMTP_URL;
  const from = process.env.ROOFWARD_MAIL_FROM;
  if (!url || !from) throw new Refusal('not-configured', 'Email is not set up for your organisation. Contact support.');
  const { createTransport } = await import('nodemailer');
  const timeouts = { connectionTimeout: SEND_TIMEOUT, greetingTimeout: SEND_TIMEOUT, socketTimeout: SEND_TIMEOUT };
  const requireTLS = new URL(url).hostname !== '127.0.0.1';
  await createTransport({ url, requireTLS, ...timeouts })
    .sendMail({
      from,
      to: address,
      subject: notice.subject,
      text: notice.text,
      headers: { 'Roofward-Delivery': id },
      attachments: photo ? [{ filename: 'hazard.jpg', content: photo }] : [],
    })
    .catch(({ code = '' }: { code?: string }) => {
      throw new Refusal('undelivered', REASONS[code] ?? 'The mail server could not be reached.', { code });
    });
}
