import { groupBy } from 'es-toolkit';
import { DraftList } from '@/components/sync/DraftList';
import { EntryCard } from '@/components/sync/EntryCard';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Entry } from '@/domain/sync/changes';
import { heldUpIn } from '@/domain/sync/unsent';
import { useDraftKeys } from '@/hooks/use-draft-keys';
import { useWayBack } from '@/hooks/use-go';
import { useOutbox } from '@/hooks/use-outbox';

const TITLES = {
  conflict: 'Changed elsewhere',
  failed: 'Not sent',
  held: 'Held up by the work above',
  waiting: 'Waiting to send',
};
const NEEDIEST_FIRST = ['conflict', 'failed', 'held', 'waiting'] as const;

export function UnsentScreen() {
  const wayBack = useWayBack();
  const entries = useOutbox();
  const draftKeys = useDraftKeys();
  const held = heldUpIn(entries);
  const groupOf = (entry: Entry) => (held.has(entry) ? 'held' : entry.state);
  const groups = groupBy(entries, groupOf);
  return (
    <Screen title="Unsent work" subtitle="Kept on this phone until it is sent" scrolls={false}>
      <List
        cards
        header={draftKeys.length > 0 && <DraftList draftKeys={draftKeys} />}
        items={NEEDIEST_FIRST.flatMap((state) => groups[state] ?? [])}
        sectionOf={(entry) => ({ title: TITLES[groupOf(entry)], aside: groups[groupOf(entry)].length })}
        // Without the key, a recycled card could carry an open "Discard?" over to another entry.
        renderItem={(entry) => <EntryCard key={entry.id} entry={entry} />}
        empty={{
          icon: 'cloud-check-outline',
          tone: 'good',
          title: draftKeys.length > 0 ? 'Everything that you saved has been sent' : 'Nothing left to send',
          message: 'Work that you save with no signal waits here, and goes out by itself when you are back online.',
          action: wayBack,
        }}
      />
    </Screen>
  );
}
