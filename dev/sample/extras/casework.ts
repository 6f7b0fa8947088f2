import { range } from 'es-toolkit';
import { LOGINS } from '@/dev/logins';
import type { MemoryRegion } from '@/dev/sample/memory-region';
import { TEMPLATES } from '@/dev/sample/templates';
import { HOUR, localTime, MINUTE } from '@/domain/local-time';
import { channelOf } from '@/domain/records/chat';
import type { Client, Question } from '@/domain/records/people';

const STAFF = [LOGINS.worker.id, LOGINS.colleague.id, LOGINS.coordinator.id];
const NOTES = [
  'Ready to try a shelter again if it is somewhere quiet. We agreed to meet at the same spot tomorrow evening.',
  'Birth certificate ordered. It will come to our office in about three weeks; then we can book the ID appointment.',
  'Cough is no better. Turned down the clinic today, but would see the nurse if she came out with us.',
  'Tent was taken in the last clearance, with a phone inside. Sister in the next county is happy to pass on messages.',
  'Talked over coffee. Used to work in a bakery and would like kitchen work again.',
];
const MEETINGS = ['Dropped off dry socks. In good spirits.', 'Asleep when we came, so we left water and a card.', ''];
const SERVICES = ['Meal', 'Blanket', 'Meal', 'Bus pass', 'Water', 'Hygiene kit', 'Meal'];
const WRITTEN: Record<string, string> = {
  help: 'Somewhere safe to leave my things during the day.',
  plan: 'The bus station, until it closes.',
  near: 'The clinic and a bus stop.',
  contact: 'Leave word at the library desk.',
};

const turn = (choices: string[], step: number) => choices[step % choices.length] ?? '';
const answerTo = ({ id, kind, options = [] }: Question, step: number) =>
  kind === 'choice' ? turn(options, step) : kind === 'number' ? (step * 7) % 4 : (WRITTEN[id] ?? '');

/** `depth` is how much history there is. All of it lies between first contact and the last sighting. */
function addHistory(region: MemoryRegion, { id: clientId, createdAt, lastSeen }: Client, seed: number, depth: number) {
  if (!lastSeen) return;
  const entries = (kind: string, count: number) =>
    range(count).map((step) => ({
      step: seed + step,
      id: `${clientId}-${kind}-${step}`,
      by: turn(STAFF, seed + step),
      at: Math.round(lastSeen.at - 5 * MINUTE - ((step + 0.2) / count) ** 1.6 * (lastSeen.at - createdAt - HOUR)),
    }));

  for (const { id, step, by, at } of entries('note', depth))
    region.create('notes', id, { clientId, body: turn(NOTES, step) }, by, at);

  for (const { id, step, by, at } of entries('service', depth ** 2)) {
    const { date } = localTime(at, region.environment.timezone);
    const serviceType = turn(SERVICES, step);
    const notes = serviceType === 'Bus pass' ? 'To the clinic and back.' : '';
    region.create('services', id, { clientId, serviceType, quantity: 1 + (step % 2), date, notes }, by, at);
  }

  for (const { id, step, by, at } of entries('encounter', depth - 1)) {
    const where = { lat: lastSeen.lat + (step % 3) / 5_000, lng: lastSeen.lng - (step % 4) / 5_000, accuracy: 12 };
    const facts = { clientId, at, note: turn(MEETINGS, step), chatChannel: channelOf('encounters', id) };
    region.create('encounters', id, { ...where, ...facts }, by, at);
  }

  const sittings = entries('assessment', Math.ceil(depth / 2)).reverse();
  for (const [index, [templateId, template]] of Object.entries(TEMPLATES).entries()) {
    const sitting = sittings[index];
    if (!sitting || seed % 3 === 1) break;
    const done = index < 2;
    const asked = template.questions.slice(0, done ? undefined : 2);
    const answers = Object.fromEntries(asked.map((question, step) => [question.id, answerTo(question, seed + step)]));
    const outcome = done
      ? ({ state: 'completed', completedAt: sitting.at } as const)
      : ({ state: 'draft', completedAt: null } as const);
    region.create(
      'assessments',
      sitting.id,
      { ...template, ...outcome, clientId, templateId, answers },
      sitting.by,
      sitting.at,
    );
  }
}

export function add(region: MemoryRegion) {
  for (const [id, template] of Object.entries(TEMPLATES)) region.put('assessmentTemplates', id, template);
  for (const [index, client] of region.all('clients').slice(0, 24).entries())
    addHistory(region, client, index, client.id === 'rosa' ? 5 : index < 6 ? 3 : 1 + (index % 2));
}
