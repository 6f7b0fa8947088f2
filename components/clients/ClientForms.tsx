import { pick } from 'es-toolkit';
import { useEffect } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { MeetingNotice, MeetingPicker } from '@/components/casework/MeetingPicker';
import { bound } from '@/components/forms/bound';
import { FormScreen } from '@/components/forms/FormScreen';
import { useWorkspace } from '@/context/session';
import { clientForm, firstMeeting, newClientForm } from '@/domain/clients/forms';
import { photoChanges } from '@/domain/media/staged-photos';
import { clientName, type Client } from '@/domain/records/people';
import { edit } from '@/domain/sync/changes';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { NEW_CLIENT_DRAFT } from '@/services/casework/draft-keys';
import { newId } from '@/services/ids';
import { soughtNameOf } from '@/services/search/sought-name';
import { ClientFields } from './ClientFields';
import { LikelyMatches } from './LikelyMatches';

export function NewClientForm() {
  const go = useGo();
  const workspace = useWorkspace();
  const draft = useDraftForm({
    key: NEW_CLIENT_DRAFT,
    schema: newClientForm(useFormat().today),
    initial: { firstName: '', alias: '', birthYear: null, description: '', portrait: [], met: null },
    async save(values) {
      const clientId = newId();
      await workspace.outbox.save(...firstMeeting(values, clientId, newId()));
      go.replace('Client', { id: clientId });
    },
  });
  const { form, restored } = draft;
  useEffect(() => {
    const name = soughtNameOf(workspace).take();
    if (name && !restored) form.setValue('firstName', name);
  }, [workspace, form, restored]);
  const met = bound(useController({ control: draft.control, name: 'met' }));
  return (
    <FormScreen
      title="New client"
      subtitle="A first name or an alias is enough"
      saveLabel="Save client"
      draft={draft}
      problems={draft.error ? undefined : <MeetingNotice {...met} />}
    >
      <FormProvider {...form}>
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
    async save({ portrait, ...fields }, checked) {
      await outbox.save(checked(edit('clients', client, fields)), ...photoChanges(portrait, 'clients', client.id));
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
