import { Notice } from '@/components/ui/Notice';
import type { Refusal } from '@/domain/refusal';
import { shortName } from '@/domain/records/people';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';

interface Props {
  refusal: Refusal | undefined;
  /** What the client still has, said beneath "No space available". */
  kept?: string;
}

type Facts = { clientId?: string; free?: number; needed?: number; fullNight?: string };

/** Why an action was refused, and the way on from there. */
export function RefusalNotice({ refusal, kept }: Props) {
  const go = useGo();
  const format = useFormat();
  const { clientId, free, needed = 1, fullNight }: Facts = refusal?.facts ?? {};
  const client = useRecord('clients', clientId);
  if (!refusal) return null;
  const { reason, message } = refusal;

  if (reason === 'already-open' && client) {
    const open = () => go.to('Client', { id: client.id, tab: 'placements' });
    return <Notice title={message} detail={`Open ${shortName(client)}’s placement`} onPress={open} />;
  }
  if (reason === 'unsent') return <Notice title={message} onPress={() => go.to('Unsent')} />;
  if (reason === 'offline') {
    return <Notice title={message} detail="Nothing was changed. Placements need signal." icon="cloud-off-outline" />;
  }
  const shortage = [
    needed > 1 && `${needed} needed, ${free} free.`,
    fullNight && `${format.fullDate(fullNight)} is full.`,
    kept,
  ];
  return <Notice title={message} detail={reason === 'no-space' ? shortage.filter(Boolean).join(' ') : undefined} />;
}
