import { FormScreen } from '@/components/forms/FormScreen';
import { FormField } from '@/components/ui/FormField';
import { useWorkspace } from '@/context/session';
import { noteForm } from '@/domain/clients/forms';
import { LIMITS } from '@/domain/limits';
import { clientName, type CaseNote } from '@/domain/records/people';
import { creation, edit } from '@/domain/sync/changes';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
import { entryDraft } from '@/services/casework/draft-keys';
import { newId } from '@/services/ids';
import type { EntryFormProps } from './props';

export function NoteForm({ client, editing }: EntryFormProps<CaseNote>) {
  const go = useGo();
  const { outbox } = useWorkspace();
  const draft = useDraftForm({
    key: entryDraft('note', client.id, editing?.id),
    schema: noteForm,
    initial: { body: editing?.body ?? '' },
    async save(fields, checked) {
      await outbox.save(
        editing
          ? checked(edit('notes', editing, fields))
          : creation('notes', newId(), { ...fields, clientId: client.id }),
      );
      go.back();
    },
  });
  return (
    <FormScreen
      title={editing ? 'Edit case note' : 'New case note'}
      subtitle={clientName(client)}
      saveLabel="Save note"
      draft={draft}
    >
      <FormField
        control={draft.control}
        name="body"
        label="Note"
        placeholder="What happened, and what comes next?"
        hint="Everyone on your team can read this."
        limit={LIMITS.note}
        multiline
        autoFocus
        style={{ minHeight: 200, maxHeight: 260 }}
      />
    </FormScreen>
  );
}
