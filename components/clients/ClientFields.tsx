import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { PhotoField } from '@/components/media/PhotoField';
import { FormField } from '@/components/ui/FormField';
import { Inline, Stack } from '@/components/ui/Layout';
import type { ClientValues } from '@/domain/clients/forms';

const NAME = { autoCapitalize: 'words', autoCorrect: false } as const;

/** `matches` sits right under the names, where the keyboard leaves it in sight. */
export function ClientFields({ matches }: { matches?: ReactNode }) {
  const { control } = useFormContext<ClientValues>();
  const { value, onChange } = useController({ control, name: 'portrait' }).field;
  return (
    <>
      <FormField control={control} name="firstName" label="First name" {...NAME} />
      <Inline gap="medium" style={{ alignItems: 'flex-start' }}>
        <Stack style={{ flex: 3 }}>
          <FormField control={control} name="alias" label="Alias" {...NAME} />
        </Stack>
        <Stack style={{ flex: 2 }}>
          <FormField control={control} name="birthYear" label="Birth year" placeholder="Optional" numeric />
        </Stack>
      </Inline>
      {matches}
      <FormField
        control={control}
        name="description"
        label="Description"
        aside="Optional"
        placeholder="What would help a colleague recognise them?"
        multiline
      />
      <PhotoField label="Portrait" parentKind="clients" max={1} value={value} onChange={onChange} />
    </>
  );
}
