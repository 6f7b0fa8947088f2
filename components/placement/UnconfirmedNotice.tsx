import { Notice } from '@/components/ui/Notice';
import { describeAction } from '@/domain/placement/action-words';
import { useUnconfirmed, type Subject } from '@/hooks/placement/use-attempts';
import { useRecord } from '@/hooks/use-records';

/** Shows for as long as something done for this client or item has had no answer. */
export function UnconfirmedNotice(subject: Subject) {
  const attempt = useUnconfirmed(subject);
  const client = useRecord('clients', subject.clientId);
  const item = useRecord('inventory', attempt?.inventoryId);
  if (!attempt) return null;
  return (
    <Notice
      tone="waiting"
      icon="progress-clock"
      title="No answer yet"
      detail={`${describeAction(attempt.name, client, item)} may have gone through. You will be told as soon as there is signal.`}
    />
  );
}
