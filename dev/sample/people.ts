import { LOGINS } from '@/dev/logins';
import { DAY, MINUTE } from '@/domain/local-time';
import { channelOf } from '@/domain/records/chat';
import type { Need } from '@/domain/records/people';
import { fold } from '@/domain/search-text';
import type { MemoryRegion } from './memory-region';
import { isInRiver, spot } from './town';

// Everyone here is invented. A name after a slash is an alias.
const WOMEN =
  'Rosa/Sparrow Imani Katherine Lucía Denise Mei Yolanda/Yoyo Tasha June Fatima Carol Bree Alma Noelle Wanda/Duchess Ximena Odette Gail Shawna Pilar Joy Renée Tess Hattie';
const MEN =
  'Marcus /Captain Walter Andre Tomás/Muñoz Declan/O’Brien Earl Hassan Victor Ray/Preacher Jonah Curtis Luis Otis Felix Dmitri Calvin/Red Amos Isaac Terrence Gus Hector Lamar Pete/Slim Nate Omar Floyd Wes';
const OTHERS = 'Lee Jordan Alex/Moth Casey Sky Robin /Doc Morgan Ash Quinn Frankie /Blue';

const FURTHER: Record<string, { age?: number; needs?: Need[]; description?: string }> = {
  rosa: {
    age: 47,
    needs: ['pet', 'stepFree'],
    description: 'Green parka, walks with a cane. Her terrier is called Biscuit.',
  },
  walter: {
    age: 71,
    needs: ['stepFree', 'noId'],
    description: 'Uses a wheelchair. Usually by the library steps after dark.',
  },
  jordan: { age: 19, description: 'New in town. Prefers texts to calls.' },
  casey: { age: 20 },
  sky: { age: 22 },
  ash: { age: 21 },
  june: { needs: ['couple'], description: 'Stays with Earl, and will not go in without him.' },
  earl: { needs: ['couple'] },
  fatima: { age: 31, needs: ['children'] },
  otis: { needs: ['serviceAnimal'], description: 'Low vision. Guide dog, black Labrador.' },
};

const LOOKS = [
  'Grey beanie, blue rucksack.',
  'Pushes a red bicycle with a trailer.',
  '',
  'Tall, army jacket. Hard of hearing on the left.',
  'Often at the bus station in the morning.',
];
const MEETINGS = [
  'Gave socks and water.',
  'Asked about a bed for later in the week.',
  'Doing well. Wants help replacing an ID.',
  'Cold and tired; left a blanket.',
  '',
];

export function addPeople(region: MemoryRegion, now: number) {
  const group = (names: string, needs: Need[]) => names.split(' ').map((name, order) => ({ name, needs, order }));
  const people = [...group(WOMEN, ['woman']), ...group(MEN, ['man']), ...group(OTHERS, [])].sort(
    (a, b) => a.order - b.order,
  );
  const staff = [LOGINS.worker, LOGINS.colleague, LOGINS.coordinator];

  for (const [index, person] of people.entries()) {
    const [firstName = '', alias = ''] = person.name.split('/');
    const clientId = fold(firstName || alias);
    const {
      age = 26 + ((index * 7) % 41),
      needs = [],
      description = LOOKS[index % LOOKS.length] ?? '',
    } = FURTHER[clientId] ?? {};
    const by = staff[index % staff.length]?.id ?? '';
    const metAt = now - (170 - 2 * index) * DAY;
    const birthYear = firstName ? new Date(now).getFullYear() - age : null;
    region.create('clients', clientId, { firstName, alias, birthYear, description }, by, metAt);
    region.create(
      'needsReports',
      `${clientId}-needs`,
      { clientId, needs: [...person.needs, ...needs], at: metAt },
      by,
      metAt,
    );

    // A sunflower spiral spreads people evenly from the centre.
    const [radius, angle] = [135 * Math.sqrt(index + 1), index * 2.4 + 1];
    const [east, north] = [radius * Math.cos(angle), radius * Math.sin(angle)];
    const at = now - (20 + 3 * index ** 2) * MINUTE;
    const id = `${clientId}-met`;
    const where = { ...spot(east, isInRiver(east, north) ? north + 150 : north), accuracy: 6 + (index % 20) };
    const note = MEETINGS[index % MEETINGS.length] ?? '';
    region.create('encounters', id, { ...where, clientId, at, note, chatChannel: channelOf('encounters', id) }, by, at);
  }
}
