import { sortBy } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { PositionPicker } from '@/components/map/PositionPicker';
import { PhotoField } from '@/components/media/PhotoField';
import { ChooseMany, ChooseOne } from '@/components/ui/Choices';
import { FormField } from '@/components/ui/FormField';
import { knownIcon } from '@/components/ui/Icon';
import { KIND_LOOKS } from '@/constants/icons';
import { LIMITS } from '@/domain/limits';
import type { HazardForm } from '@/hooks/hazards/use-hazard-form';
import { useRecords } from '@/hooks/use-records';
import { routeLook } from './looks';

const OTHER = { label: 'Other', icon: 'dots-horizontal' };

export function HazardFields({ control }: Pick<HazardForm, 'control'>) {
  const types = sortBy(useRecords('hazardTypes'), ['label']).filter(({ label }) => label !== OTHER.label);
  const providers = sortBy(useRecords('providers'), ['name']);
  const type = useController({ control, name: 'type' });
  const providerIds = useController({ control, name: 'providerIds' });
  const photos = useController({ control, name: 'photos' });
  const position = useController({ control, name: 'position' });
  return (
    <>
      <ChooseOne
        label="Hazard type"
        options={[...types, OTHER].map(({ label, icon }) => ({
          value: label,
          label,
          icon: knownIcon(icon, KIND_LOOKS.hazardReports.icon),
        }))}
        value={type.field.value}
        onChange={type.field.onChange}
        error={type.fieldState.error?.message}
      />
      <ChooseMany
        label="Send to"
        options={providers.map((provider) => ({
          value: provider.id,
          label: provider.name,
          icon: routeLook(provider).icon,
        }))}
        value={providerIds.field.value}
        onChange={providerIds.field.onChange}
        error={providerIds.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="description"
        label="Description"
        multiline
        limit={LIMITS.description}
        hint="Providers will read this, so name nobody."
      />
      <PhotoField parentKind="hazardReports" max={1} value={photos.field.value} onChange={photos.field.onChange} />
      <PositionPicker
        label="Where it is"
        kind="hazardReports"
        value={position.field.value}
        onChange={position.field.onChange}
        error={position.fieldState.error?.message}
      />
    </>
  );
}
