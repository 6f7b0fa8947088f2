import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { WhenField } from '@/components/ui/WhenField';
import { NOT_KNOWN } from '@/domain/inventory/facts';
import { useItemField, type ItemControl } from '@/hooks/inventory/use-item-field';
import { HoursEditor } from './HoursEditor';

export function HoursFields({ control }: { control: ItemControl }) {
  const hours = useItemField(control, 'hours');
  const lastIntake = useItemField(control, 'lastIntake');
  return (
    <>
      <Section title="Hours" />
      <HoursEditor {...hours} />
      <Inline style={{ alignItems: 'flex-end' }}>
        <Stack fill>
          <WhenField {...lastIntake} mode="time" aside={lastIntake.value ? undefined : NOT_KNOWN} />
        </Stack>
        {lastIntake.value !== null && (
          <IconButton icon="close" colour="muted" label="Clear last intake" onPress={() => lastIntake.onChange(null)} />
        )}
      </Inline>
    </>
  );
}
