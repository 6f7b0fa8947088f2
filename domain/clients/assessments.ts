import { orderBy, partition, sortBy } from 'es-toolkit';
import { counted } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import { text } from '@/domain/records/fields';
import type { Assessment, AssessmentTemplate, Question } from '@/domain/records/people';

export type Answers = Assessment['answers'];

// A comma before three digits groups thousands; before one or two it is a decimal point.
const GROUPED = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const PLAIN = /^-?(?=[.,]?\d)\d{0,12}([.,]\d{0,6})?$/;
const written = text(LIMITS.answer);

/** What an entry means as the answer to a question. A blank one has neither an answer nor a problem. */
export function readAnswer(
  { kind, options }: Question,
  entered: string | number = '',
): { answer?: string | number; problem?: string } {
  const typed = String(entered).trim();
  if (typed === '') return {};
  if (kind === 'number') {
    const digits = GROUPED.test(typed) ? typed.replaceAll(',', '') : typed;
    return PLAIN.test(digits)
      ? { answer: Number(digits.replace(',', '.')) || 0 }
      : { problem: 'Enter a number, such as 0 or 2.5' };
  }
  if (kind === 'choice' && options?.length) return options.includes(typed) ? { answer: typed } : {};
  const problem = written.safeParse(typed).error?.issues[0]?.message;
  return problem ? { problem } : { answer: typed };
}

/** A question's id may be any word, "constructor" included. */
export const entryFor = (entered: Answers, { id }: Question) => (Object.hasOwn(entered, id) ? entered[id] : undefined);

/** Only the entries that really answer one of the questions. */
export const answersIn = (questions: Question[], entered: Answers): Answers =>
  Object.fromEntries(
    questions.flatMap((question) => {
      const { answer } = readAnswer(question, entryFor(entered, question));
      return answer === undefined ? [] : [[question.id, answer]];
    }),
  );

export function progressOf(questions: Question[], entered: Answers) {
  const open = questions.flatMap((question, index) =>
    readAnswer(question, entryFor(entered, question)).answer === undefined ? index + 1 : [],
  );
  const answered = questions.length - open.length;
  return {
    /** The numbers of the questions that have no answer yet. */
    open,
    share: answered / questions.length,
    label: `${answered} of ${questions.length} answered`,
  };
}

const NAMED = 3;

/** What stands in the way of completing, if anything. An entry that cannot be read comes before those left blank. */
export function obstacleTo(questions: Question[], entered: Answers) {
  for (const [index, question] of questions.entries()) {
    const { problem } = readAnswer(question, entryFor(entered, question));
    if (problem) return `Question ${index + 1}: ${problem}`;
  }
  const { open } = progressOf(questions, entered);
  if (open.length === 0) return undefined;
  const named = open.slice(0, NAMED).join(', ') + (open.length > NAMED ? '…' : '');
  return `${counted(open.length, 'question')} still to answer: no. ${named}`;
}

/** The draft that this user would go on with, rather than start the template again. */
export const ownDraft = <T extends Assessment>(
  assessments: readonly T[],
  templateId: string | undefined,
  userId: string,
) =>
  sortBy(assessments, ['createdAt']).find(
    (other) => other.templateId === templateId && other.state === 'draft' && other.ownerId === userId,
  );

export interface AssessmentLine<T = Assessment> extends Pick<Assessment, 'id' | 'templateId' | 'title' | 'questions'> {
  /** `earlier` holds what has since been repeated, or whose template is gone. */
  group: 'drafts' | 'templates' | 'earlier';
  assessment?: T;
}

/** A client's drafts, then each template with its latest completed assessment, then the rest. */
export function assessmentLines<T extends Assessment>(
  templates: readonly AssessmentTemplate[],
  assessments: readonly T[],
  userId: string,
): AssessmentLine<T>[] {
  const latestFirst = orderBy(assessments, [({ completedAt, createdAt }) => completedAt ?? createdAt], ['desc']);
  const [drafts, completed] = partition(latestFirst, ({ state }) => state === 'draft');
  const standing = sortBy(templates, ['title']).flatMap((template) => {
    const assessment = completed.find(({ templateId }) => templateId === template.id);
    if (!assessment && ownDraft(drafts, template.id, userId)) return [];
    return { ...template, group: 'templates' as const, templateId: template.id, assessment };
  });
  const earlier = completed.filter((other) => !standing.some(({ assessment }) => assessment === other));
  const under = (group: AssessmentLine['group']) => (assessment: T) => ({ ...assessment, group, assessment });
  return [...drafts.map(under('drafts')), ...standing, ...earlier.map(under('earlier'))];
}
