import { STATE_LOOKS } from '@/constants/placement';
import { describeAction, describeLateResult } from '@/domain/placement/action-words';
import { stateNow } from '@/domain/stays';
import { byId } from '@/domain/sync/queries';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useQuery } from '@/hooks/use-query';
import { useRecord } from '@/hooks/use-records';
import type { Attempt, Outcome } from '@/services/placement/attempts';
import { NewsDock, type NewsQueueProps } from './NewsDock';

interface Props extends NewsQueueProps {
  attempt: Attempt;
  outcome: Outcome;
}

/** Shows an `outcome` that arrived after the action timed out, with its reservation's current state. */
export function LateOutcome({ attempt, outcome, ...queueProps }: Props) {
  const navigation = useGo();
  const { now, timezone } = useNow();
  const client = useRecord('clients', attempt.clientId);
  const item = useRecord('inventory', attempt.inventoryId);
  const result = 'result' in outcome ? outcome.result : undefined;
  const { records, status } = useQuery(byId('reservations', result?.reservationId ?? attempt.id));
  const reservation = status === 'live' ? records[0] : undefined;
  const currentState = reservation && item && stateNow(reservation, item.checkOut, now, timezone);
  const action = describeAction(attempt.name, client, item);
  const { state, ...text } =
    'refusal' in outcome
      ? {
          state: 'declined' as const,
          title: 'That did not go through',
          detail: `${action}. ${outcome.refusal.message}.`,
        }
      : describeLateResult(action, result?.state, currentState);

  function openRecord() {
    if (client) navigation.to('Client', { id: client.id, tab: 'placements' });
    else if (item) navigation.toRecord('inventory', item.id);
  }

  const onOpen = client || item ? openRecord : undefined;
  return <NewsDock {...STATE_LOOKS[state]} {...text} {...queueProps} onOpen={onOpen} />;
}
