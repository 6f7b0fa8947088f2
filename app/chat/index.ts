import type { Feature } from '@/app/feature';
import { useConflictNotice } from '@/hooks/chat/use-conflict-notice';
import { usePushes } from '@/hooks/chat/use-pushes';
import { ChatScreen } from './ChatScreen';
import { UnsentScreen } from './UnsentScreen';

function Resident() {
  usePushes();
  useConflictNotice();
  return null;
}

export const chat: Feature = {
  screens: {
    Chat: { path: 'chat/:channel', load: () => ChatScreen },
    Unsent: { path: 'unsent', load: () => UnsentScreen },
  },
  Resident,
};
