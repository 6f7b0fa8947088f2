import { sortBy } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { bound } from '@/components/forms/bound';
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
  const type = bound(useController({ control, name: 'type' }));
  const providerIds = bound(useController({ control, name: 'providerIds' }));
  const photos = bound(useController({ control, name: 'photos' }));
  const position = bound(useController({ control, name: 'position' }));
  return (
    <>
      <ChooseOne
        label="Hazard type"
        options={[...types, OTHER].map(({ label, icon }) => ({
          value: label,
          label,
          icon: knownIcon(icon, KIND_LOOKS.hazardReports.icon),
        }))}
        {...type}
      />
      <ChooseMany
        label="Send to"
        options={providers.map((provider) => ({
          value: provider.id,
          label: provider.name,
          icon: routeLook(provider).icon,
        }))}
        {...providerIds}
      />
      <FormField
        control={control}
        name="description"
        label="Description"
        multiline
        limit={LIMITS.description}
        hint="Providers will read this, so name nobody."
      />
      <PhotoField parentKind="hazardReports" max={1} {...photos} />
      <PositionPicker label="Where it is" kind="hazardReports" {...position} />
    </>
  );
}
