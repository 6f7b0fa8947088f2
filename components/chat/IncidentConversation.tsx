import { IconButton } from '@/components/ui/IconButton';
import type { Incident } from '@/domain/records/places';
import { useFollowing } from '@/hooks/chat/use-following';
import { useGo } from '@/hooks/use-go';
import { Conversation } from './Conversation';

export function IncidentConversation({ incident: { id, name, chatChannel } }: { incident: Incident }) {
  const go = useGo();
  const { muted, toggleMute } = useFollowing(chatChannel);
  return (
    <Conversation
      channel={chatChannel}
      title={name}
      subtitle={muted ? 'Incident chat · muted' : 'Incident chat'}
      actions={
        <>
          <IconButton
            variant="outlined"
            icon={muted ? 'bell-off-outline' : 'bell-outline'}
            colour={muted ? 'muted' : 'primary'}
            label={muted ? 'Unmute this chat' : 'Mute this chat'}
            onPress={toggleMute}
          />
          <IconButton
            variant="outlined"
            icon="information-outline"
            label="Open incident"
            onPress={() => go.to('Incident', { id })}
          />
        </>
      }
    />
  );
}
