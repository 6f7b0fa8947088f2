import { List } from '@/components/ui/List';
import type { Look } from '@/constants/icons';
import { QUERIES } from '@/domain/sync/queries';
import { useGo } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';
import { entryDraft } from '@/services/casework/draft-keys';
import { AddEntry } from './AddEntry';
import { EntryCard } from './EntryCard';
import type { TabProps } from './props';

const NOTE: Look = { label: 'note', icon: 'note-text-outline', tone: 'primary' };

export function NotesTab({ client: { id: clientId }, header }: TabProps) {
  const go = useGo();
  const notes = useQuery(QUERIES.notesOf(clientId));
  return (
    <List
      cards
      items={notes.records}
      source={notes}
      onEndReached={notes.loadMore}
      header={
        <>
          {header}
          <AddEntry form="note" clientId={clientId} />
        </>
      }
      empty={{ icon: NOTE.icon, title: 'No case notes yet', message: 'Write down what the next worker should know.' }}
      renderItem={(note) => (
        <EntryCard
          look={NOTE}
          entry={note}
          authorId={note.authorId}
          at={note.createdAt}
          text={note.body}
          draftKey={entryDraft('note', clientId, note.id)}
          onEdit={() => go.to('NoteForm', { clientId, id: note.id })}
        />
      )}
    />
  );
}
