import type { ComponentType } from 'react';
import { EncounterForm } from '@/components/casework/EncounterForm';
import { NoteForm } from '@/components/casework/NoteForm';
import type { EntryFormProps } from '@/components/casework/props';
import { ServiceForm } from '@/components/casework/ServiceForm';
import { OwnRecord } from '@/components/forms/OwnRecord';
import { MissingRecord } from '@/components/ui/MissingRecord';
import type { Routes, ScreenProps } from '@/constants/routes';
import type { Records } from '@/domain/records';
import { useRecord } from '@/hooks/use-records';

function EntryScreen<K extends 'notes' | 'services' | 'encounters'>({
  kind,
  Form,
  clientId,
  id,
}: Routes['NoteForm'] & { kind: K; Form: ComponentType<EntryFormProps<Records[K]>> }) {
  const client = useRecord('clients', clientId);
  if (!client) return <MissingRecord kind="clients" />;
  if (!id) return <Form client={client} />;
  return (
    <OwnRecord kind={kind} id={id}>
      {(editing) => <Form client={client} editing={editing} />}
    </OwnRecord>
  );
}

export const NoteFormScreen = ({ route }: ScreenProps<'NoteForm'>) => (
  <EntryScreen {...route.params} kind="notes" Form={NoteForm} />
);

export const ServiceFormScreen = ({ route }: ScreenProps<'ServiceForm'>) => (
  <EntryScreen {...route.params} kind="services" Form={ServiceForm} />
);

export const EncounterFormScreen = ({ route }: ScreenProps<'EncounterForm'>) => (
  <EntryScreen {...route.params} kind="encounters" Form={EncounterForm} />
);
