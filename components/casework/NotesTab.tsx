import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import type { Look } from '@/constants/icons';
import { QUERIES } from '@/domain/queries';
import { useGo } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';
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
          <Button
            variant="outlined"
            icon="plus"
            label="Add case note"
            onPress={() => go.to('NoteForm', { clientId })}
          />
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
          onEdit={() => go.to('NoteForm', { clientId, id: note.id })}
        />
      )}
    />
  );
}
