import { isEqual } from 'es-toolkit';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Inline, Stack } from '@/components/ui/Layout';
import { Pair } from '@/components/ui/Pair';
import { WhenField } from '@/components/ui/WhenField';
import { SPACE } from '@/constants/theme';
import { ALL_DAY, OVERNIGHT, periodAfter, runsOvernight, WEEK, type Period } from '@/domain/inventory/week';
import { LIMITS } from '@/domain/limits';

const PRESETS = { Closed: [], '24 hours': [ALL_DAY], 'Set times': [OVERNIGHT] };
const MOST_PERIODS = LIMITS.hoursRows / WEEK.length;

interface Props {
  day: string;
  periods: Period[];
  onChange(periods: Period[]): void;
  onCopy(): void;
}

export function DayEditor({ day, periods, onChange, onCopy }: Props) {
  const last = periods.at(-1);
  const preset = !last ? 'Closed' : isEqual(periods, [ALL_DAY]) ? '24 hours' : 'Set times';
  const timeField = (period: Period, index: number, end: keyof Period, label: string) => ({
    label: index === 0 ? label : `${label} (${index + 1})`,
    value: period[end],
    onChange: (time: string) => onChange(periods.map((one) => (one === period ? { ...one, [end]: time } : one))),
  });
  return (
    <Stack gap="small" style={{ padding: SPACE.medium, paddingTop: 0 }}>
      <Inline wrap gap="hair" role="radiogroup" aria-label={`Hours on ${day}`}>
        {Object.entries(PRESETS).map(([label, given]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={label === preset}
            onPress={() => label !== preset && onChange(given)}
          />
        ))}
      </Inline>
      {periods.map((period, index) => (
        <Stack key={index} gap="none">
          <Pair>
            <WhenField mode="time" {...timeField(period, index, 'open', 'Opens')} />
            <WhenField
              mode="time"
              hint={runsOvernight(period) ? 'The next day' : undefined}
              {...timeField(period, index, 'close', 'Closes')}
            />
          </Pair>
          {periods.length > 1 && (
            <Button
              variant="plain"
              tone="muted"
              icon="close"
              label={`Remove period ${index + 1}`}
              onPress={() => onChange(periods.filter((one) => one !== period))}
              style={{ alignSelf: 'flex-end' }}
            />
          )}
        </Stack>
      ))}
      <Inline wrap gap="hair">
        {last && preset === 'Set times' && periods.length < MOST_PERIODS && (
          <Chip
            role="button"
            icon="plus"
            label="Add period"
            onPress={() => onChange([...periods, periodAfter(last)])}
          />
        )}
        <Chip role="button" icon="content-copy" label="Copy to all days" onPress={onCopy} />
      </Inline>
    </Stack>
  );
}
