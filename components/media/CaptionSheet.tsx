import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/context/session';
import { LIMITS } from '@/domain/limits';
import { photoFields, type Photo } from '@/domain/records/places';
import { edit } from '@/domain/sync/changes';
import { useDraftForm } from '@/hooks/use-draft-form';

const schema = photoFields.pick({ caption: true });

interface Props {
  photo: Photo;
  onClose(): void;
}

function CaptionForm({ photo, onClose }: Props) {
  const { outbox } = useWorkspace();
  const [opened] = useState(photo);
  const { control, submit, busy, error } = useDraftForm({
    key: `caption/${opened.id}`,
    schema,
    initial: { caption: opened.caption },
    save: (fields, checked) => outbox.save(checked(edit('photos', opened, fields))).then(onClose),
  });
  return (
    <>
      <FormField control={control} name="caption" label="What it shows" limit={LIMITS.caption} multiline />
      <Notice title={error} />
      <Button label="Save caption" busy={busy} onPress={submit} />
    </>
  );
}

export const CaptionSheet = (props: Props) => (
  <Sheet title="Caption" onClose={props.onClose}>
    <CaptionForm {...props} />
  </Sheet>
);
