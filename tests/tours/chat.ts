import { DAY, MINUTE } from '@/domain/local-time';
import { button, cutServer, field, shown } from '@/tests/support/browser';
import { addClient, addIncident, HERE } from '@/tests/support/records';
import { db, freshRegion, TEAM } from '@/tests/support/region';
import type { Tour } from '@/tests/support/tours';

const channel = 'incidents_flood';
const LINES = [
  [DAY + 20 * MINUTE, 'kofi', 'The lower path is under water. Come in from Main Street.'],
  [DAY, 'wren', 'Bringing two tents and dry blankets.'],
  [9 * MINUTE, 'cleo', 'More rain is due tonight.'],
  [8 * MINUTE, 'cleo', 'Can someone look in before dark?'],
  [5 * MINUTE, 'wren', 'Yes'],
];

export const tour: Tour = {
  name: 'chat',
  async walk({ phone, see }) {
    await freshRegion((region) => {
      addIncident(region, 'flood', { name: 'Flooding' });
      for (const [ago, senderId, text] of LINES)
        region.documents.set(`channels/${channel}/messages/${ago}`, {
          channel,
          senderId,
          text,
          key: `${ago}`,
          sentAt: Date.now() - ago,
        });
      addClient(region, 'max', {
        firstName: 'Maximiliana Featherstonehaugh',
        alias: 'Duchess of the Old Ferry Landing',
      });
      const met = { ...HERE, clientId: 'max', at: Date.now(), note: '', chatChannel: 'encounters_met' };
      region.create('encounters', 'met', met, 'wren', met.at);
    });
    const page = await phone(TEAM.worker, { at: '/chat/encounters_met' });
    async function send(text, mark) {
      await field(page, 'Message').fill(text);
      await button(page, 'Send').click();
      await page.getByRole('img', { name: mark }).waitFor();
    }

    await shown(page, 'No messages yet').waitFor();
    await see(page, 'empty');
    await send(`https://example.org/${'unbroken'.repeat(12)}`, 'Sent');
    await field(page, 'Message').fill('Far too much to say. '.repeat(100));
    await see(page, 'too-long');

    await page.goto(`/chat/${channel}`);
    await shown(page, 'More rain').waitFor();
    await see(page, 'thread');

    await db.doc('incidents/flood').delete();
    await send('Both tents are up the bank now.', 'Failed');
    await cutServer(page);
    await button(page, 'Mute this chat').click();
    await send('Heading back to the van.', 'Waiting to send');
    await see(page, 'unsent');
  },
};
