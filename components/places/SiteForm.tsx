import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PositionPicker } from '@/components/map/PositionPicker';
import { PhotoField } from '@/components/media/PhotoField';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { KIND_LOOKS } from '@/constants/icons';
import { SITE_PROMPTS } from '@/constants/map';
import { LIMITS } from '@/domain/limits';
import type { SiteFormState } from '@/hooks/places/use-site-form';

interface Props {
  form: SiteFormState;
  /** Fields of this kind's own, which come first. */
  children?: ReactNode;
}

export function SiteForm({ form, children }: Props) {
  const { kind, isNew, control, submit, busy, error } = form;
  const position = useController({ control, name: 'position' });
  const photos = useController({ control, name: 'photos' });
  const noun = KIND_LOOKS[kind].label.toLowerCase();
  const prompts = SITE_PROMPTS[kind];
  return (
    <Screen
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      footer={
        <>
          <Notice title={error} />
          <Button label={`Save ${noun}`} busy={busy} onPress={submit} />
        </>
      }
    >
      {children}
      <PositionPicker
        label="Position"
        kind={kind}
        value={position.field.value}
        onChange={position.field.onChange}
        error={position.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder={prompts.name}
        {...(kind === 'incidents' ? { aside: 'Optional' } : { limit: LIMITS.name, autoCapitalize: 'words' })}
      />
      <FormField
        control={control}
        name="description"
        label="Description"
        aside="Optional"
        placeholder={prompts.description}
        multiline
      />
      {isNew && <PhotoField parentKind={kind} value={photos.field.value} onChange={photos.field.onChange} />}
    </Screen>
  );
}
