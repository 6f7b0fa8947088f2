import { STATE_LOOKS } from '@/constants/placement';
import { describeAnswer } from '@/domain/placement/answers';
import { shortName } from '@/domain/records/people';
import type { Reservation } from '@/domain/records/shelter';
import { useAnswers } from '@/hooks/placement/use-answers';
import { useLateOutcomes } from '@/hooks/placement/use-attempts';
import { useReading } from '@/hooks/placement/use-reading';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { LateOutcome } from './LateOutcome';
import { NewsDock, type NewsQueueProps } from './NewsDock';

function Answer({ answer, ...queueProps }: NewsQueueProps & { answer: Reservation }) {
  const go = useGo();
  const reading = useReading();
  const client = useRecord('clients', answer.clientId);
  const item = useRecord('inventory', answer.inventoryId);
  if (!item) return null;
  const { state, ...words } = describeAnswer(answer, client ? shortName(client) : 'a client', item, reading);
  const open = () => go.to('Client', { id: answer.clientId, tab: 'placements' });
  return <NewsDock {...STATE_LOOKS[state]} {...words} {...queueProps} onOpen={open} />;
}

/** Tells the user, on any screen, of answers to their requests and of outcomes that came late. */
export function PlacementNews() {
  const { settled, forget } = useLateOutcomes();
  const { answers, markSeen } = useAnswers();
  const remainingCount = settled.length + answers.length - 1;
  const [[attempt], [answer]] = [settled, answers];
  if (attempt?.outcome) {
    const { id, outcome } = attempt;
    return (
      <LateOutcome
        key={id}
        attempt={attempt}
        outcome={outcome}
        remainingCount={remainingCount}
        onSeen={() => forget(id)}
      />
    );
  }
  return (
    answer && (
      <Answer key={answer.id} answer={answer} remainingCount={remainingCount} onSeen={() => markSeen(answer.id)} />
    )
  );
}
