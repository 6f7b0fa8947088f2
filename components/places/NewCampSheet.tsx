import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/context/session';
import { coordinates } from '@/domain/format';
import { campWords } from '@/domain/places/forms';
import { handPlaced } from '@/domain/places/placed';
import type { Position } from '@/domain/records/fields';
import { creation } from '@/domain/sync/changes';
import { useDraftForm } from '@/hooks/use-draft-form';
import { newId } from '@/services/ids';
import { SITE_FIELDS } from './site-fields';

interface Props {
  position: Position;
  onSaved(id: string): void;
  onClose(): void;
}

function NewCampForm({ position, onSaved, onClose }: Props) {
  const { outbox } = useWorkspace();
  const { control, submit, busy, error } = useDraftForm({
    // The words outlast the sheet, so a pin that missed can be dropped again.
    key: 'encampments/on-map',
    schema: campWords,
    initial: { name: '', description: '' },
    async save(words) {
      const id = newId();
      await outbox.save(creation('encampments', id, { ...words, ...handPlaced(position) }));
      onClose();
      onSaved(id);
    },
  });
  return (
    <>
      <FormField control={control} {...SITE_FIELDS.encampments.name} />
      <FormField control={control} {...SITE_FIELDS.encampments.description} />
      <Notice title={error} />
      <Button label="Save encampment" busy={busy} onPress={submit} />
    </>
  );
}

export const NewCampSheet = (props: Props) => (
  <Sheet title="New encampment here" subtitle={coordinates(props.position)} onClose={props.onClose}>
    <NewCampForm {...props} />
  </Sheet>
);
