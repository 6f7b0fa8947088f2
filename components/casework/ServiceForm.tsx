import { findKey, pick } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { bound } from '@/components/forms/bound';
import { FormScreen } from '@/components/forms/FormScreen';
import { ChooseOne } from '@/components/ui/Choices';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { WhenField } from '@/components/ui/WhenField';
import { useWorkspace } from '@/context/session';
import { serviceForm } from '@/domain/clients/forms';
import { LIMITS } from '@/domain/limits';
import { clientName, type ServiceRecord } from '@/domain/records/people';
import { creation, edit } from '@/domain/sync/changes';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { entryDraft } from '@/services/casework/draft-keys';
import { newId } from '@/services/ids';
import type { EntryFormProps } from './props';
import { serviceOptions } from './service-options';

export function ServiceForm({ client, editing }: EntryFormProps<ServiceRecord>) {
  const go = useGo();
  const { outbox } = useWorkspace();
  const { today } = useFormat();
  const draft = useDraftForm({
    key: entryDraft('service', client.id, editing?.id),
    schema: serviceForm(today),
    initial: editing
      ? pick(editing, ['serviceType', 'quantity', 'date', 'notes'])
      : { serviceType: '', quantity: 1, date: today, notes: '' },
    async save(fields, checked) {
      await outbox.save(
        editing
          ? checked(edit('services', editing, fields))
          : creation('services', newId(), { ...fields, clientId: client.id }),
      );
      go.back();
    },
  });
  const { control } = draft;
  const options = serviceOptions(useRecords('serviceTypes'), editing?.serviceType);
  const serviceType = bound(useController({ control, name: 'serviceType' }));
  const quantity = bound(useController({ control, name: 'quantity' }));
  const date = bound(useController({ control, name: 'date' }));
  // These cannot take the focus, so their errors may be scrolled out of sight.
  const wrong = findKey({ service: serviceType, quantity, date }, ({ error }) => error !== undefined);
  return (
    <FormScreen
      title={editing ? 'Edit service' : 'Log service'}
      subtitle={clientName(client)}
      saveLabel="Save service"
      draft={draft}
      problems={wrong && <Notice title={`Check the ${wrong}`} />}
    >
      <ChooseOne label="Service" options={options} {...serviceType} />
      <Stepper label="Quantity" min={1} max={LIMITS.quantity} {...quantity} />
      <WhenField label="Date" mode="date" max={today} {...date} />
      <FormField control={control} name="notes" label="Notes" aside="Optional" multiline />
    </FormScreen>
  );
}
