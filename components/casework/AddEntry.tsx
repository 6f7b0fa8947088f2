import { UnsavedNotice } from '@/components/forms/UnsavedNotice';
import { Button } from '@/components/ui/Button';
import { useGo } from '@/hooks/use-go';
import { entryDraft } from '@/services/casework/draft-keys';

const FORMS = {
  note: { screen: 'NoteForm', label: 'Add case note' },
  service: { screen: 'ServiceForm', label: 'Log service' },
  encounter: { screen: 'EncounterForm', label: 'New encounter' },
} as const;

/** The way from a profile's tab into its form. */
export function AddEntry({ form, clientId }: { form: keyof typeof FORMS; clientId: string }) {
  const go = useGo();
  const { screen, label } = FORMS[form];
  const open = () => go.to(screen, { clientId });
  return (
    <>
      <Button variant="outlined" icon="plus" label={label} onPress={open} />
      <UnsavedNotice noun={form} draftKey={entryDraft(form, clientId)} onPress={open} />
    </>
  );
}
