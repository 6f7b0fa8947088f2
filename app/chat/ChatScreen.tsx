import { EncounterConversation } from '@/components/chat/EncounterConversation';
import { IncidentConversation } from '@/components/chat/IncidentConversation';
import { MissingRecord } from '@/components/ui/MissingRecord';
import type { ScreenProps } from '@/constants/routes';
import { subjectOfChannel } from '@/domain/records/chat';
import { useRecord } from '@/hooks/use-records';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { channel } = route.params;
  const subject = subjectOfChannel(channel);
  const incident = useRecord('incidents', subject?.id);
  if (subject?.kind !== 'incidents') return <EncounterConversation channel={channel} />;
  return incident ? <IncidentConversation incident={incident} /> : <MissingRecord kind="incidents" />;
}
