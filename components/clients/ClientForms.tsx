import { pick } from 'es-toolkit';
import { FormProvider, useController } from 'react-hook-form';
import { bound } from '@/components/casework/bound';
import { FormScreen } from '@/components/casework/FormScreen';
import { MeetingNotice, MeetingPicker } from '@/components/casework/MeetingPicker';
import { useWorkspace } from '@/context/session';
import { edit } from '@/domain/changes';
import { clientForm, firstMeeting, newClientForm } from '@/domain/client-forms';
import { clientName, type Client } from '@/domain/records/people';
import { photoChanges } from '@/domain/staged-photos';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { newId } from '@/services/ids';
import { ClientFields } from './ClientFields';
import { LikelyMatches } from './LikelyMatches';

export function NewClientForm() {
  const go = useGo();
  const { outbox } = useWorkspace();
  const draft = useDraftForm({
    key: 'client/new',
    schema: newClientForm(useFormat().today),
    initial: { firstName: '', alias: '', birthYear: null, description: '', portrait: [], met: null },
    async save(values) {
      const clientId = newId();
      await outbox.save(...firstMeeting(values, clientId, newId()));
      go.replace('Client', { id: clientId });
    },
  });
  const met = bound(useController({ control: draft.control, name: 'met' }));
  return (
    <FormScreen
      title="New client"
      subtitle="A first name or an alias is enough"
      saveLabel="Save client"
      draft={draft}
      problems={draft.error ? undefined : <MeetingNotice {...met} />}
    >
      <FormProvider {...draft.form}>
        <ClientFields matches={<LikelyMatches />} />
      </FormProvider>
      <MeetingPicker {...met} />
    </FormScreen>
  );
}

export function EditClientForm({ client }: { client: Client }) {
  const go = useGo();
  const { outbox } = useWorkspace();
  const draft = useDraftForm({
    key: `client/${client.id}`,
    schema: clientForm(useFormat().today),
    initial: { ...pick(client, ['firstName', 'alias', 'birthYear', 'description']), portrait: [] },
    async save({ portrait, ...fields }) {
      await outbox.save(edit('clients', client, fields), ...photoChanges(portrait, 'clients', client.id));
      go.back();
    },
  });
  return (
    <FormScreen title="Edit client" subtitle={clientName(client)} saveLabel="Save client" draft={draft}>
      <FormProvider {...draft.form}>
        <ClientFields />
      </FormProvider>
    </FormScreen>
  );
}
