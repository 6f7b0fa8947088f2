import { pick } from 'es-toolkit';
import { useEffect } from 'react';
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
