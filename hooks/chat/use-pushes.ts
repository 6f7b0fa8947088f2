import { NavigationContainerRefContext } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useContext, useEffect, useEffectEvent } from 'react';
import { push } from '@/adapters/push';
import { useWorkspace } from '@/context/session';
import { clientOfChannel, REQUESTS_CHANNEL, type PushAddress } from '@/domain/chat/push';
import { subjectOfChannel } from '@/domain/records/chat';
import { useGo } from '@/hooks/use-go';
import { keepRegistered } from '@/services/push/registration';

/** Registers this phone, and opens what a tapped push is about. A push meant for the phone's last user does nothing. */
export function usePushes() {
  const workspace = useWorkspace();
  const navigation = useContext(NavigationContainerRefContext);
  const go = useGo();
  const isMine = ({ userId, environmentId }: PushAddress) =>
    userId === workspace.userId && environmentId === workspace.environmentId;

  const open = useEffectEvent((address: PushAddress) => {
    if (!isMine(address)) return;
    const { channel } = address;
    const clientId = clientOfChannel(channel);
    if (clientId) go.to('Client', { id: clientId, tab: 'placements' });
    else if (channel === REQUESTS_CHANNEL) go.to('Requests');
    else if (subjectOfChannel(channel)) go.to('Chat', { channel });
  });

  // In front, the app itself tells of an answer, and of a message in the open chat.
  const isNews = useEffectEvent((address: PushAddress) => {
    const { channel } = address;
    return isMine(address) && !clientOfChannel(channel) && !isEqual(navigation?.getCurrentRoute()?.params, { channel });
  });

  useEffect(() => keepRegistered(workspace, push), [workspace]);
  useEffect(() => push.onTap((address) => open(address)), []);
  useEffect(() => push.onArrive((address) => isNews(address)), []);
}
