import { pick, pickBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { answersIn, readAnswer, type Answers } from '@/domain/assessments';
import { creation, edit } from '@/domain/changes';
import { inOrder } from '@/domain/in-order';
import type { Assessment } from '@/domain/records/people';
import type { Workspace } from '@/services/workspace';

/** An assessment that is being filled in, whether or not it is on record yet. */
export type Paper = Pick<Assessment, 'id' | 'clientId' | 'templateId' | 'title' | 'questions'>;

const keyOf = ({ clientId, templateId }: Paper) => `assessment/${clientId}/${templateId}`;

/** What was entered on this phone and is not in the record yet. */
export const unfiled = ({ drafts }: Workspace, paper: Paper) => drafts.get<Answers>(keyOf(paper)) ?? {};

/**
 * One visit to an assessment. Every change goes to a draft on the phone at once. The record is written only by
 * `file` and `complete`, since each write is a request to send and a line in My Activities.
 */
export function openSitting(workspace: Workspace, paper: Paper) {
  const { drafts, outbox, store, clock } = workspace;
  const entered = createStore(() => unfiled(workspace, paper));
  const inTurn = inOrder();
  entered.subscribe((now) =>
    Object.keys(now).length > 0 ? drafts.set(keyOf(paper), now) : drafts.remove(keyOf(paper)),
  );

  const hasProblem = (entry: Answers[string], id: string) =>
    paper.questions.some((question) => question.id === id && readAnswer(question, entry).problem);

  const write = (outcome: Pick<Assessment, 'state' | 'completedAt'>) =>
    inTurn(async () => {
      const record = store.assessments.get(paper.id);
      const filing = entered.getState();
      const nothingNew = outcome.state === 'draft' && Object.keys(filing).length === 0;
      if (nothingNew || record?.state === 'completed' || !store.clients.get(paper.clientId)) return;
      const fields = { ...outcome, answers: answersIn(paper.questions, { ...record?.answers, ...filing }) };
      await outbox.save(
        record
          ? edit('assessments', record, fields)
          : creation('assessments', paper.id, {
              ...pick(paper, ['clientId', 'templateId', 'title', 'questions']),
              ...fields,
            }),
      );
      return filing;
    });

  async function finish(outcome: Parameters<typeof write>[0]) {
    const filed = await write(outcome);
    // What could not be read as an answer stays in the draft, to be put right.
    if (filed)
      entered.setState(
        pickBy(entered.getState(), (entry, id) => entry !== filed[id] || hasProblem(entry, id)) as Answers,
        true,
      );
  }

  const AS_DRAFT = { state: 'draft', completedAt: null } as const;
  let starting = false;

  return {
    entered,
    /** The first answer also puts the assessment on record, which fixes its questions. */
    async enter(questionId: string, entry: string) {
      entered.setState({ [questionId]: entry });
      if (starting || store.assessments.get(paper.id)) return;
      starting = true;
      await write(AS_DRAFT);
    },
    file: () => finish(AS_DRAFT),
    complete: () => finish({ state: 'completed', completedAt: clock.now() }),
  };
}
