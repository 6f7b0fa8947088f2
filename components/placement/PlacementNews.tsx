import { STATE_LOOKS } from '@/constants/placement';
import { describeAction } from '@/domain/placement/action-words';
import { describeAnswer } from '@/domain/placement/answers';
import { shortName } from '@/domain/records/people';
import type { Reservation } from '@/domain/records/shelter';
import { useAnswers } from '@/hooks/placement/use-answers';
import { useLateOutcomes } from '@/hooks/placement/use-attempts';
import { useReading } from '@/hooks/placement/use-reading';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import type { Attempt, Outcome } from '@/services/placement/attempts';
import { NewsDock } from './NewsDock';

interface Turn {
  more: number;
  onSeen(): unknown;
}

function Answer({ answer, ...turn }: Turn & { answer: Reservation }) {
  const go = useGo();
  const reading = useReading();
  const client = useRecord('clients', answer.clientId);
  const item = useRecord('inventory', answer.inventoryId);
  if (!item) return null;
  const { state, ...words } = describeAnswer(answer, client ? shortName(client) : 'a client', item, reading);
  const open = () => go.to('Client', { id: answer.clientId, tab: 'placements' });
  return <NewsDock {...STATE_LOOKS[state]} {...words} {...turn} onOpen={open} />;
}

function LateOutcome({ attempt, outcome, ...turn }: Turn & { attempt: Attempt; outcome: Outcome }) {
  const go = useGo();
  const client = useRecord('clients', attempt.clientId);
  const item = useRecord('inventory', attempt.inventoryId);
  const action = describeAction(attempt.name, client, item);
  const words =
    'result' in outcome
      ? { ...STATE_LOOKS.confirmed, title: 'That went through', detail: `${action} worked.` }
      : { ...STATE_LOOKS.declined, title: 'That did not go through', detail: `${action}. ${outcome.refusal.message}.` };
  const open = client
    ? () => go.to('Client', { id: client.id, tab: 'placements' })
    : item && (() => go.toRecord('inventory', item.id));
  return <NewsDock {...words} {...turn} onOpen={open} />;
}

/** Tells the user, on any screen, of answers to their requests and of outcomes that came late. */
export function PlacementNews() {
  const { settled, forget } = useLateOutcomes();
  const { answers, markSeen } = useAnswers();
  const more = settled.length + answers.length - 1;
  const [[attempt], [answer]] = [settled, answers];
  if (attempt?.outcome) {
    const { id, outcome } = attempt;
    return <LateOutcome key={id} attempt={attempt} outcome={outcome} more={more} onSeen={() => forget(id)} />;
  }
  return answer && <Answer key={answer.id} answer={answer} more={more} onSeen={() => markSeen(answer.id)} />;
}
