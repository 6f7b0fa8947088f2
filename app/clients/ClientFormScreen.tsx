import { EditClientForm, NewClientForm } from '@/components/clients/ClientForms';
import { OwnRecord } from '@/components/forms/OwnRecord';
import type { ScreenProps } from '@/constants/routes';

export function ClientFormScreen({ route: { params } }: ScreenProps<'ClientForm'>) {
  if (!params?.id) return <NewClientForm />;
  return (
    <OwnRecord kind="clients" id={params.id}>
      {(client) => <EditClientForm client={client} />}
    </OwnRecord>
  );
}
