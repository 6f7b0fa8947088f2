import { range, sumBy } from 'es-toolkit';
import { TEMPLATES } from '@/dev/sample/templates';
import { answersIn, assessmentLines, progressOf, readAnswer } from '@/domain/clients/assessments';
import { firstMeeting, newClientForm, noteForm, serviceForm } from '@/domain/clients/forms';
import { chartedMonths, monthOf, serviceUse } from '@/domain/clients/service-use';
import { addDays } from '@/domain/local-time';
import { clientNamed, HERE } from '@/tests/support/records';

const TODAY = '2026-05-31';
const problems = (schema, values) =>
  (schema.safeParse(values).error?.issues ?? []).map(({ path, message }) => `${path}: ${message}`);

describe('forms', () => {
  const rosa = { ...clientNamed('Rosa'), portrait: [], met: { ...HERE, at: 5 } };

  test.each([
    [{ firstName: '', alias: 'Sparrow', birthYear: 2026 }, []],
    [{ firstName: '🌙'.repeat(80) }, []],
    [{ firstName: 'a'.repeat(81) }, ['firstName: Use at most 80 characters']],
    [{ firstName: '   ', alias: '\u00A0' }, ['firstName: Enter a first name or an alias']],
    [{ birthYear: 2027 }, ['birthYear: That year is in the future']],
    [{ birthYear: 80 }, ['birthYear: Enter a year such as 1980']],
    [{ birthYear: '198o' }, ['birthYear: Enter a year such as 1980']],
    [{ firstName: '', met: null }, ['met: Place the pin on the map', 'firstName: Enter a first name or an alias']],
  ])('a new client with %j', (fields, expected) => {
    expect(problems(newClientForm(TODAY), { ...rosa, ...fields })).toEqual(expected);
  });

  test('a new client comes with their first encounter, which has a chat', () => {
    expect(firstMeeting(rosa, 'rosa', 'met')).toMatchObject([
      { kind: 'clients', recordId: 'rosa', fields: clientNamed('Rosa') },
      { kind: 'encounters', fields: { ...HERE, clientId: 'rosa', at: 5, chatChannel: 'encounters_met' } },
    ]);
  });

  test('a note holds 5,000 characters and no more', () => {
    expect([5_000, 5_001].map((length) => problems(noteForm, { body: '🌙'.repeat(length) }))).toEqual([
      [],
      ['body: Use at most 5,000 characters'],
    ]);
  });

  test('a service names each thing that is wrong with it', () => {
    expect(problems(serviceForm(TODAY), { serviceType: '', quantity: 10_001, date: '2026-06-01', notes: '' })).toEqual([
      'serviceType: Choose a service',
      'quantity: Enter at most 10,000',
      'date: Choose today or an earlier day',
    ]);
  });
});

describe('assessments', () => {
  const { questions } = TEMPLATES['cold-weather'];
  const count = { id: 'count', text: 'How many?', kind: 'number' };

  test.each([
    ['0', 0],
    [0, 0],
    [' 12 ', 12],
    ['2.5', 2.5],
    ['2,5', 2.5],
    ['.5', 0.5],
    ['3.', 3],
    ['1,200', 1200],
    ['1,200.50', 1200.5],
    ['0,125', 0.125],
    ['-4', -4],
  ])('%j is the number %d', (typed, answer) => {
    expect(readAnswer(count, typed)).toEqual({ answer });
  });

  test.each(['two', '1e9', '0x10', '-', '.', '1,2,3', '9'.repeat(20)])('%j is not a number', (typed) => {
    expect(readAnswer(count, typed)).toEqual({ problem: 'Enter a number, such as 0 or 2.5' });
  });

  test('0 is an answer; spaces, an unlisted choice and an unknown question are not', () => {
    const entered = { meals: '0', plan: '  ', dry: 'Perhaps', gone: 'Yes' };
    expect(answersIn(questions, entered)).toEqual({ meals: 0 });
    expect(progressOf(questions, entered)).toEqual({ open: [1, 2, 4], share: 0.25, label: '1 of 4 answered' });
  });

  test('a question named like a built-in starts unanswered', () => {
    expect(progressOf([{ id: 'constructor', text: 'Who?', kind: 'text' }], {}).open).toEqual([1]);
  });

  test('each template shows its latest completion, and nothing else drops out of sight', () => {
    const templates = ['a', 'b', 'c'].map((id) => ({ id, title: id, questions }));
    const done = (id, templateId, completedAt) => ({ id, templateId, state: 'completed', completedAt });
    const draft = (id, templateId, ownerId, createdAt) => ({ id, templateId, state: 'draft', ownerId, createdAt });
    const held = [
      done('old', 'a', 1),
      done('new', 'a', 3),
      done('retired', 'x', 2),
      draft('mine', 'b', 'me', 5),
      draft('theirs', 'c', 'kofi', 4),
    ];
    expect(
      assessmentLines(templates, held, 'me').map((line) => [line.group, line.templateId, line.assessment?.id]),
    ).toEqual([
      ['drafts', 'b', 'mine'],
      ['drafts', 'c', 'theirs'],
      ['templates', 'a', 'new'],
      ['templates', 'c', undefined],
      ['earlier', 'x', 'retired'],
      ['earlier', 'a', 'old'],
    ]);
  });
});

describe('service totals', () => {
  const history = range(80).map((step) => ({
    date: addDays(TODAY, -3 * step),
    quantity: 1 + (step % 3),
    serviceType: step % 4 ? 'Meal' : 'Blanket',
  }));
  const trueTotal = (month) => sumBy(history, ({ date, quantity }) => (monthOf(date) === month ? quantity : 0));

  test('the chart runs back over a new year and short months', () => {
    expect(chartedMonths(TODAY)).toEqual(
      ['2025-12', '2026-01', '2026-02', '2026-03', '2026-04', '2026-05'].map(monthOf),
    );
  });

  test('wherever a page ends, a total is either right or withheld', () => {
    const whole = serviceUse(history, false, TODAY).chart;
    expect(whole.bars).toEqual(chartedMonths(TODAY).map((month) => ({ month, total: trueTotal(month) })));
    expect(whole.types).toEqual([
      ['Meal', 90],
      ['Blanket', 31],
    ]);
    for (const size of range(1, history.length)) {
      const { totalIn, chart } = serviceUse(history.slice(0, size), true, TODAY);
      const last = monthOf(history[size - 1].date);
      for (const month of chartedMonths(TODAY)) expect(totalIn(month)).toBe(month > last ? trueTotal(month) : null);
      expect(chart).toEqual(last < '2025-12-01' ? whole : null);
    }
  });
});
