import { pick } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { bound } from '@/components/forms/bound';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormField } from '@/components/ui/FormField';
import { useWorkspace } from '@/context/session';
import { encounterAt, encounterForm } from '@/domain/clients/forms';
import { channelOf } from '@/domain/records/chat';
import { clientName, type Encounter } from '@/domain/records/people';
import { edit } from '@/domain/sync/changes';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
import { entryDraft } from '@/services/casework/draft-keys';
import { newId } from '@/services/ids';
import { MeetingNotice, MeetingPicker } from './MeetingPicker';
import type { EntryFormProps } from './props';

/** Once it is saved, only an encounter's note can change. */
export function EncounterForm({ client, editing }: EntryFormProps<Encounter>) {
  const go = useGo();
  const { outbox } = useWorkspace();
  const draft = useDraftForm({
    key: entryDraft('encounter', client.id, editing?.id),
    schema: encounterForm,
    initial: { note: editing?.note ?? '', met: editing ? pick(editing, ['lat', 'lng', 'accuracy', 'at']) : null },
    async save({ note, met }, checked) {
      const id = newId();
      await outbox.save(
        editing ? checked(edit('encounters', editing, { note })) : encounterAt(met, id, client.id, note),
      );
      if (editing) go.back();
      else go.replace('Chat', { channel: channelOf('encounters', id) });
    },
  });
  const met = bound(useController({ control: draft.control, name: 'met' }));
  return (
    <FormScreen
      title={editing ? 'Edit encounter' : 'New encounter'}
      subtitle={clientName(client)}
      saveLabel="Save encounter"
      draft={draft}
      problems={editing || draft.error ? undefined : <MeetingNotice {...met} />}
    >
      {!editing && <MeetingPicker {...met} />}
      <FormField
        control={draft.control}
        name="note"
        label="Note"
        aside="Optional"
        placeholder="How were they? What did they ask for?"
        multiline
      />
    </FormScreen>
  );
}
