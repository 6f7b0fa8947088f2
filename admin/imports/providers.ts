import { z } from 'zod';
import { refuse } from '@/admin/cli/output';
import { emailAddress, upTo } from '@/admin/table/cells';
import { onlyOnce } from '@/admin/table/table';
import { counted } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import type { Provider } from '@/domain/records/organisation';
import type { Importer } from './importer';

// "Website" and "URL" are left out on purpose: a notice posted to a home page would show as sent.
const HEADINGS = {
  name: `provider, provider name, service provider, organisation, organization, organisation name, organization name,
    agency, agency name, name, department`,
  email: 'email, email address, contact email, notification email',
  webhook: 'webhook, webhook url',
  contact: 'contact channel, channel, send to, notify, contact',
};

const secureUrl = z.url({ protocol: /^https$/, normalize: true }).max(2_000);

function webhook(text: string) {
  const url = secureUrl.safeParse(text).data;
  if (!url || text.includes(' ')) refuse('is not an https:// address');
  const { username, password } = new URL(url);
  return username || password
    ? refuse('holds a login, which every worker could read. Notices are signed instead')
    : url;
}

const mailbox = (text: string) => `mailto:${emailAddress(text)}`;
const either = (text: string) => (/^https?:/i.test(text) ? webhook(text) : mailbox(text));

export const importer: Importer<keyof typeof HEADINGS, Pick<Provider, 'name' | 'contactChannel'>> = {
  headings: HEADINGS,
  required: [['name'], ['email', 'webhook', 'contact']],

  read(table) {
    const requireNew = onlyOnce();
    return table.collect((row) => {
      const name = row.read('name', upTo(LIMITS.caption)) ?? row.missing('name');
      const [email, hook] = [row.read('email', mailbox), row.read('webhook', webhook)];
      if (email && hook) refuse('It has both an email address and a webhook. Keep one');
      const contactChannel =
        email ?? hook ?? row.read('contact', either) ?? refuse('It has no email address or webhook');
      requireNew(name, row.number);
      return { name, contactChannel };
    });
  },

  toLine: ({ name, contactChannel }) => [name, contactChannel],
  summarise: (items) => counted(items.length, 'provider'),
  store: async ({ db }, items) => (await import('./named-lists')).storeByName(db, 'providers', items),
};
