import { LOGINS } from '@/dev/logins';
import { DAY, HOUR } from '@/domain/local-time';
import { channelOf } from '@/domain/records/chat';
import type { MemoryRegion } from './memory-region';
import { spot } from './town';

const CAMPS = [
  {
    id: 'east-ramp',
    name: 'East Ramp Camp',
    at: spot(50, -110),
    description: 'Six tents under the east ramp. The path floods after rain; come in from Main Street.',
  },
  {
    id: 'alder-grove',
    name: 'Alder Park Grove',
    at: spot(-380, 250),
    description: 'Three tents behind the tennis courts. Two dogs, both friendly.',
  },
  {
    id: 'rail-yard',
    name: 'Rail Yard Fence',
    at: spot(-250, -880),
    description: 'Vehicles and tarps along the south fence. Visit in pairs after dark.',
  },
  {
    id: 'ferry-landing',
    name: 'Old Ferry Landing',
    at: spot(720, 210),
    description: 'Four people in the boathouse ruins.',
  },
  {
    id: 'lantern-steps',
    name: 'Lantern Green Steps',
    at: spot(400, 560),
    description: 'Cleared by the parks department. People moved towards the river.',
  },
];

const INCIDENTS = [
  {
    id: 'ramp-welfare',
    typeId: 'welfare-check',
    name: 'Welfare check',
    at: spot(130, -40),
    hoursAgo: 2,
    camp: 'east-ramp',
    client: 'walter',
    description: 'A neighbour has not seen him leave his tent since yesterday.',
  },
  {
    id: 'ramp-flood',
    typeId: 'flooding',
    name: 'Flooding',
    at: spot(-130, -200),
    hoursAgo: 50,
    camp: 'east-ramp',
    client: 'rosa',
    description: 'The river is over the lower path. Two tents are soaked.',
  },
  {
    id: 'yard-notice',
    typeId: 'clearance-notice',
    name: 'Clearance notice',
    at: spot(-250, -880),
    hoursAgo: 27,
    camp: 'rail-yard',
    client: 'pete',
    description: 'A 72-hour notice is posted on the gate.',
  },
  {
    id: 'landing-medical',
    typeId: 'medical',
    name: 'Infected foot wound',
    at: spot(640, 300),
    hoursAgo: 7,
    camp: 'ferry-landing',
    client: 'floyd',
    description: 'Declined an ambulance. The street nurse can come tomorrow.',
  },
];

export function addPlaces(region: MemoryRegion, now: number) {
  const author = (index: number) => (index % 2 === 0 ? LOGINS.worker : LOGINS.colleague).id;
  for (const [index, { id, at, ...camp }] of CAMPS.entries()) {
    region.create('encampments', id, { ...camp, ...at, accuracy: 8 }, author(index), now - (4 + 3 * index) * DAY);
  }
  const cleared = { encampmentId: 'lantern-steps', status: 'cleared', at: now - DAY } as const;
  region.create('campReports', 'lantern-cleared', cleared, author(1), cleared.at);

  for (const [index, { id, at: where, hoursAgo, camp, client, ...incident }] of INCIDENTS.entries()) {
    const at = now - hoursAgo * HOUR;
    region.create(
      'incidents',
      id,
      { ...incident, ...where, accuracy: 12, chatChannel: channelOf('incidents', id) },
      author(index),
      at,
    );
    for (const [targetKind, targetId] of [
      ['encampments', camp],
      ['clients', client],
    ] as const) {
      region.create(
        'incidentLinks',
        `${id}-${targetId}`,
        { incidentId: id, targetKind, targetId, linked: true, at },
        author(index),
        at,
      );
    }
  }
}
