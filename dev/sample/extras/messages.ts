import { LOGINS } from '@/dev/logins';
import type { MemoryRegion } from '@/dev/sample/memory-region';
import { MINUTE } from '@/domain/local-time';
import { channelOf, followId, subjectOfChannel } from '@/domain/records/chat';

const [sam, priya, dana] = [LOGINS.worker.id, LOGINS.colleague.id, LOGINS.coordinator.id];

const CHATS: Record<string, [minutesAgo: number, senderId: string, text: string][]> = {
  [channelOf('incidents', 'ramp-welfare')]: [
    [116, sam, 'No answer at his tent, and his chair is outside. Is anyone close?'],
    [113, priya, 'Ten minutes away with the van.'],
    [112, priya, 'I have water and a spare sleeping bag.'],
    [97, sam, 'He is awake and talking. Cold, and has not eaten since yesterday.'],
    [92, dana, 'Harbor House is step-free and has room. Send the request and I will approve it.'],
    [88, sam, 'He wants to think it over. We will call back in after our round.'],
  ],
  [channelOf('incidents', 'ramp-flood')]: [
    [2990, priya, 'The lower path is under water. Come in from Main Street.'],
    [2975, sam, 'Bringing two tents and dry blankets.'],
    [1500, priya, 'Both tents are now up the bank. Everyone is accounted for.'],
    [45, dana, 'More rain is due tonight. Can someone look in before dark?'],
  ],
  [channelOf('incidents', 'yard-notice')]: [
    [1600, sam, 'Nine people here. Four would take a bed if they can store their things.'],
    [1570, dana, 'There are day lockers free. I will ask Foundry Mission about overflow mats.'],
  ],
  [channelOf('encounters', 'rosa-met')]: [
    [18, sam, 'She will go in tonight if Biscuit can come too.'],
    [14, dana, 'Harbor House takes dogs. Ask them for a ground-floor bed.'],
  ],
};

export function add(region: MemoryRegion, now: number) {
  for (const [channel, lines] of Object.entries(CHATS)) {
    for (const [minutesAgo, senderId, text] of lines) {
      const key = `${channel}-${minutesAgo}`;
      const sentAt = now - minutesAgo * MINUTE;
      region.documents.set(`channels/${channel}/messages/${key}`, { channel, senderId, key, text, sentAt });
      if (subjectOfChannel(channel)?.kind === 'incidents')
        region.put('chatFollows', followId(senderId, channel), { userId: senderId, channel });
    }
  }
}
