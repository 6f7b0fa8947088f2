import { noop, once, pick } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { answersIn, entryFor, readAnswer, type Answers } from '@/domain/clients/assessments';
import { inOrder } from '@/domain/in-order';
import type { Assessment } from '@/domain/records/people';
import { creation, edit } from '@/domain/sync/changes';
import type { Workspace } from '@/services/workspace';

/** An assessment that is being filled in, whether or not it is on record yet. */
export type Paper = Pick<Assessment, 'id' | 'clientId' | 'templateId' | 'title' | 'questions'>;

const isBlank = (entries: Answers) => Object.keys(entries).length === 0;
const keyOf = ({ clientId, templateId }: Paper) => `assessment/${clientId}/${templateId}`;

/** If another device has completed it, answers are saved against the draft before, so they are kept as a conflict. */
const lastDraftOf = (record?: Assessment): Assessment | undefined =>
  record?.state === 'completed' ? { ...record, state: 'draft', completedAt: null, rev: record.rev - 1 } : record;

/** What was entered on this phone and is not in the record yet. */
export const unfiled = ({ drafts }: Workspace, paper: Paper) => drafts.get<Answers>(keyOf(paper)) ?? {};

/**
 * One visit to an assessment. Every change goes to a draft on the phone at once. The record is written only by
 * `file` and `complete`, since each write is a request to send and a line in My Activities.
 */
export function openSitting(workspace: Workspace, paper: Paper) {
  const { drafts, outbox, store, clock } = workspace;
  const { id, clientId, templateId, title, questions } = paper;
  const entered = createStore(() => unfiled(workspace, paper));
  entered.subscribe((now) => (isBlank(now) ? drafts.remove(keyOf(paper)) : drafts.set(keyOf(paper), now)));
  const inTurn = inOrder();

  const write = (entries: Answers, completedAt: number | null) =>
    inTurn(async () => {
      if (!store.clients.get(clientId)) return;
      const record = lastDraftOf(store.assessments.get(id));
      const answers = answersIn(questions, { ...record?.answers, ...entries });
      const fields = { answers, completedAt, state: completedAt === null ? 'draft' : 'completed' } as const;
      await outbox.save(
        record
          ? edit('assessments', record, fields)
          : creation('assessments', id, { clientId, templateId, title, questions, ...fields }),
      );
    });

  const start = once(() => write(entered.getState(), null));

  async function finish(completedAt: number | null) {
    const filing = entered.getState();
    if (completedAt === null && isBlank(filing)) return;
    await write(filing, completedAt);
    // What could not be read as an answer stays in the draft, to be put right.
    const now = entered.getState();
    const kept = questions.filter(
      (question) => now[question.id] !== filing[question.id] || readAnswer(question, entryFor(now, question)).problem,
    );
    entered.setState(
      pick(
        now,
        kept.map((question) => question.id),
      ),
      true,
    );
  }

  return {
    entered,
    /** The first answer also puts the assessment on record, which fixes its questions. */
    enter(questionId: string, entry: string) {
      entered.setState({ [questionId]: entry });
      // If this fails, filing tries again, and is what tells the user.
      if (!store.assessments.get(id)) start().catch(noop);
    },
    file: () => finish(null),
    complete: () => finish(clock.now()),
  };
}
