import { compact } from 'es-toolkit';
import { refuse } from '@/admin/cli/output';
import { keyOf, oneOf, tidy, upTo } from '@/admin/table/cells';
import { IMPORT_LIMITS } from '@/admin/table/limits';
import type { Row } from '@/admin/table/table';
import { counted } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import type { AssessmentTemplate, Question } from '@/domain/records/people';
import type { Importer } from './importer';

const HEADINGS = {
  title:
    'template, template title, template name, assessment, assessment title, assessment name, title, form, form name',
  question: 'question text, question, text, prompt',
  kind: 'kind, type, question type, answer type, response type',
  options: 'options, choices, answer options, answers, responses',
};
type Column = keyof typeof HEADINGS;
type Template = Pick<AssessmentTemplate, 'title' | 'questions'>;

const kindNamed = oneOf(
  [
    ['choice', 'choice, single choice, multiple choice, select, select one, dropdown, radio, list'],
    ['yes-no', 'yes/no, y/n, yes or no, boolean'],
    ['text', 'text, free text, short text, long text, short answer, paragraph, string, open'],
    ['number', 'number, numeric, integer, decimal, count'],
  ],
  'is not choice, yes/no, text or number',
);

// The first of these that a cell holds divides it, so an option can hold any later one.
const DIVIDERS = [/\n/, /\|/, /;/, /,(?!\d{3}\b)/, /(?<!\bn)\/|\/(?!a\b)/i];

function optionsIn(cell: string) {
  const options = compact(cell.split(DIVIDERS.find((divider) => divider.test(cell.trim())) ?? '\n').map(tidy));
  if (options.length < 2) refuse('needs two or more options, with | between them');
  if (options.length > IMPORT_LIMITS.options) refuse(`has more than ${IMPORT_LIMITS.options} options`);
  if (new Set(options).size < options.length) refuse('has the same option twice');
  return options.map(upTo(LIMITS.caption));
}

function questionOf(row: Row<Column>): Omit<Question, 'id'> {
  const text = row.read('question', upTo(LIMITS.answer)) ?? row.missing('question');
  const options = row.read('options', () => optionsIn(row.raw('options')));
  const kind = row.read('kind', kindNamed) ?? (options ? 'choice' : 'text');
  if (kind === 'yes-no') return { text, kind: 'choice', options: options ?? ['Yes', 'No'] };
  if (kind === 'choice') return { text, kind, options: options ?? row.missing('options') };
  return options ? refuse(`A ${kind} question cannot have options`) : { text, kind };
}

export const importer: Importer<Column, Template> = {
  headings: HEADINGS,
  required: [['title'], ['question']],

  read(table) {
    const templates = new Map<string, Template>();
    let title: string | undefined;
    return table.collect((row) => {
      // A title is often written once, or in a merged cell, beside its first question.
      title = row.read('title', upTo(LIMITS.caption)) ?? title ?? row.missing('title');
      const question = questionOf(row);
      const template = templates.get(keyOf(title)) ?? { title, questions: [] };
      if (template.questions.length === LIMITS.questions)
        refuse(`A template has at most ${LIMITS.questions} questions`);
      template.questions.push({ id: `q${template.questions.length + 1}`, ...question });
      templates.set(keyOf(title), template);
      return template.questions.length === 1 ? template : undefined;
    });
  },

  toLine: ({ title, questions }) => [title, counted(questions.length, 'question')],
  summarise: (items) => counted(items.length, 'template'),
  store: async ({ db }, items) => (await import('./named-lists')).storeByName(db, 'assessmentTemplates', items),
};
