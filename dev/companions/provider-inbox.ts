import settings from '@/dev/emulator.settings.json';
import { openInbox } from '@/dev/inbox';
import { onStop, say } from '@/dev/launcher/processes';

/** Gives the functions a mail server, and the sample providers a webhook. */
export async function start() {
  const inbox = await openInbox(settings.webhookSecret);
  onStop(inbox.close);
  Object.assign(process.env, inbox.settings, { ROOFWARD_INBOX_URL: inbox.url });
  say(`Hazard notices arrive at ${inbox.url}`);
}
