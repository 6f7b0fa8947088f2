import { pick } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { ChooseOne } from '@/components/ui/Choices';
import { FormField } from '@/components/ui/FormField';
import { Stepper } from '@/components/ui/Stepper';
import { WhenField } from '@/components/ui/WhenField';
import { useWorkspace } from '@/context/session';
import { creation, edit } from '@/domain/changes';
import { serviceForm } from '@/domain/client-forms';
import { LIMITS } from '@/domain/limits';
import { clientName, type ServiceRecord } from '@/domain/records/people';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { newId } from '@/services/ids';
import { bound } from './bound';
import { FormScreen } from './FormScreen';
import type { EntryFormProps } from './props';
import { serviceOptions } from './service-options';

export function ServiceForm({ client, editing }: EntryFormProps<ServiceRecord>) {
  const go = useGo();
  const { outbox } = useWorkspace();
  const { today } = useFormat();
  const draft = useDraftForm({
    key: `service/${client.id}/${editing?.id ?? 'new'}`,
    schema: serviceForm(today),
    initial: editing
      ? pick(editing, ['serviceType', 'quantity', 'date', 'notes'])
      : { serviceType: '', quantity: 1, date: today, notes: '' },
    async save(fields) {
      await outbox.save(
        editing ? edit('services', editing, fields) : creation('services', newId(), { ...fields, clientId: client.id }),
      );
      go.back();
    },
  });
  const { control } = draft;
  const options = serviceOptions(useRecords('serviceTypes'), editing?.serviceType);
  return (
    <FormScreen
      title={editing ? 'Edit service' : 'Log service'}
      subtitle={clientName(client)}
      saveLabel="Save service"
      draft={draft}
    >
      <ChooseOne label="Service" options={options} {...bound(useController({ control, name: 'serviceType' }))} />
      <Stepper
        label="Quantity"
        min={1}
        max={LIMITS.quantity}
        {...bound(useController({ control, name: 'quantity' }))}
      />
      <WhenField label="Date" mode="date" max={today} {...bound(useController({ control, name: 'date' }))} />
      <FormField control={control} name="notes" label="Notes" aside="Optional" multiline />
    </FormScreen>
  );
}
