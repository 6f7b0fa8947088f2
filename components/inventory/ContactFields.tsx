import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PositionPicker } from '@/components/map/PositionPicker';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Labelled } from '@/components/ui/Labelled';
import { Section } from '@/components/ui/Section';
import { FIELD_LABELS } from '@/domain/inventory/facts';
import { useItemField, type ItemControl } from '@/hooks/inventory/use-item-field';

function PositionField({ control }: { control: ItemControl }) {
  const { value, onChange, ...labels } = useItemField(control, 'position');
  const [placing, setPlacing] = useState(false);
  if (!value && !placing) {
    return (
      <Labelled {...labels} hint="Directions and distances need one.">
        <Button
          variant="outlined"
          icon="map-marker-plus-outline"
          label="Add position"
          onPress={() => setPlacing(true)}
        />
      </Labelled>
    );
  }
  return (
    <>
      <PositionPicker
        {...labels}
        byHand
        kind="inventory"
        value={value && { ...value, accuracy: null }}
        onChange={({ lat, lng }) => onChange({ lat, lng })}
      />
      <Button
        variant="plain"
        icon="map-marker-off-outline"
        label="Remove position"
        onPress={() => {
          onChange(null);
          setPlacing(false);
        }}
      />
    </>
  );
}

export function ContactFields({ control }: { control: ItemControl }) {
  const confidential = useWatch({ control, name: 'confidential' });
  return (
    <>
      <Section title="Contact" aside="Optional" />
      <FormField control={control} name="phone" label={FIELD_LABELS.phone} icon="phone-outline" inputMode="tel" />
      {!confidential && (
        <>
          <FormField control={control} name="address" label={FIELD_LABELS.address} icon="map-marker-outline" />
          <PositionField control={control} />
        </>
      )}
    </>
  );
}
