import { Notice } from '@/components/ui/Notice';
import { describeAction } from '@/domain/action-words';
import { useUnconfirmed } from '@/hooks/placement/use-attempts';
import { useRecord } from '@/hooks/use-records';

/** Shows for as long as something done for this client has had no answer. */
export function UnconfirmedNotice({ clientId }: { clientId: string }) {
  const attempt = useUnconfirmed(clientId);
  const client = useRecord('clients', clientId);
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
