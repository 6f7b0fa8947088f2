import { pick } from 'es-toolkit';
import { FormProvider, useController } from 'react-hook-form';
import { bound } from '@/components/casework/bound';
import { FormScreen } from '@/components/casework/FormScreen';
import { PositionPicker } from '@/components/map/PositionPicker';
import { Notice } from '@/components/ui/Notice';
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
  const { outbox, clock } = useWorkspace();
  const draft = useDraftForm({
    key: 'client/new',
    schema: newClientForm(useFormat().today),
    initial: { firstName: '', alias: '', birthYear: null, description: '', portrait: [], place: null },
    async save(values) {
      const clientId = newId();
      await outbox.save(...firstMeeting(values, { clientId, encounterId: newId(), at: clock.now() }));
      go.replace('Client', { id: clientId });
    },
  });
  const place = bound(useController({ control: draft.control, name: 'place' }));
  return (
    // The map is below the fold, so its error is repeated beside the button.
    <FormScreen
      title="New client"
      subtitle="A first name or an alias is enough"
      saveLabel="Save client"
      draft={draft}
      problems={<Notice title={draft.error ?? (place.error && 'Mark where you met, at the end of the form')} />}
    >
      <FormProvider {...draft.form}>
        <ClientFields matches={<LikelyMatches />} />
      </FormProvider>
      <PositionPicker label="Where you met" kind="clients" {...place} />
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
