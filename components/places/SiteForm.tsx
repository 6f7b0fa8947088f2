import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { bound } from '@/components/casework/bound';
import { FormScreen } from '@/components/casework/FormScreen';
import { PositionPicker } from '@/components/map/PositionPicker';
import { PhotoField } from '@/components/media/PhotoField';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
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
  const { kind, isNew, control } = form;
  const position = bound(useController({ control, name: 'position' }));
  const photos = bound(useController({ control, name: 'photos' }));
  const noun = KIND_LOOKS[kind].label.toLowerCase();
  const prompts = SITE_PROMPTS[kind];
  return (
    // The map may have scrolled away, so its error is repeated beside the button.
    <FormScreen
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      saveLabel={`Save ${noun}`}
      draft={form}
      problems={<Notice title={form.error ?? (position.error && `The ${noun} needs a position`)} />}
    >
      {children}
      <PositionPicker label="Position" kind={kind} {...position} />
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
      {isNew && <PhotoField parentKind={kind} {...photos} />}
    </FormScreen>
  );
}
