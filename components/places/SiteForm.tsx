import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { bound } from '@/components/forms/bound';
import { FormScreen } from '@/components/forms/FormScreen';
import { PositionPicker } from '@/components/map/PositionPicker';
import { PhotoField } from '@/components/media/PhotoField';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { KIND_LOOKS } from '@/constants/icons';
import type { SiteFormState } from '@/hooks/places/use-site-form';
import { LeftBehind } from './LeftBehind';
import { SITE_FIELDS } from './site-fields';

interface Props {
  form: SiteFormState;
  /** Fields of this kind's own, which come first. */
  children?: ReactNode;
}

export function SiteForm({ form, children }: Props) {
  const { kind, isNew, control } = form;
  const position = bound(useController({ control, name: 'position' }));
  const photos = bound(useController({ control, name: 'photos' }));
  const [draftPin] = useState(isNew ? position.value : null);
  const noun = KIND_LOOKS[kind].label.toLowerCase();
  return (
    // The map may have scrolled away, so its error is repeated beside the button.
    <FormScreen
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      saveLabel={`Save ${noun}`}
      draft={form}
      problems={
        <>
          {draftPin && isEqual(draftPin, position.value) && (
            <LeftBehind pin={draftPin} onFetch={() => position.onChange(null)} />
          )}
          <Notice title={form.error ?? (position.error && `The ${noun} needs a position`)} />
        </>
      }
    >
      {children}
      <PositionPicker label="Position" kind={kind} {...position} />
      <FormField control={control} {...SITE_FIELDS[kind].name} />
      <FormField control={control} {...SITE_FIELDS[kind].description} />
      {isNew && <PhotoField parentKind={kind} {...photos} />}
    </FormScreen>
  );
}
