import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { arrivalState } from '@/domain/placement/arrival';
import { expectedWords, type Reading } from '@/domain/placement/stay-words';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { useReading } from '@/hooks/placement/use-reading';
import { usePalette } from '@/hooks/use-palette';

interface Step {
  label: string;
  when: string;
  done: boolean;
  late?: boolean;
}

function stepsOf(reservation: Reservation, item: InventoryItem, reading: Reading): Step[] {
  const { now, timezone, format } = reading;
  const { state, wasRequested, movedFromId, createdAt, decidedAt, arrivedAt } = reservation;
  const stamp = (at: number) => (format.dateOf(at) === format.today ? format.time(at) : format.day(format.dateOf(at)));
  const step = (label: string, at: number | null, otherwise = 'not yet') => ({
    label,
    done: at !== null,
    when: at === null ? otherwise : stamp(at),
  });
  const confirmed = state === 'confirmed';
  const late = confirmed && arrivalState(reservation, item, now, timezone) === 'overdue';
  const expected = confirmed ? expectedWords(reservation, item, reading) : undefined;
  return [
    step(wasRequested ? 'Requested' : movedFromId ? 'Moved' : 'Assigned', createdAt),
    step('Confirmed', confirmed ? (decidedAt ?? createdAt) : null),
    { ...step(late ? 'Overdue' : 'Arrived', arrivedAt, late ? `due ${expected}` : expected), late },
  ];
}

/** From the request to the door, with the time of each step. */
export function Timeline({ reservation, item }: { reservation: Reservation; item: InventoryItem }) {
  const { good, line, muted, bad } = usePalette();
  const steps = stepsOf(reservation, item, useReading());
  const track = (towards?: Step) => (
    <View style={[styles.track, towards && { backgroundColor: towards.done ? good : line }]} />
  );
  return (
    <Inline gap="none" style={styles.steps}>
      {steps.map((step, index) => (
        <Stack key={step.label} fill accessible gap="none">
          <Inline gap="none" style={styles.rail}>
            {track(index > 0 ? step : undefined)}
            <View
              style={[
                styles.dot,
                step.done ? { borderColor: good, backgroundColor: good } : { borderColor: step.late ? bad : muted },
              ]}
            />
            {track(steps[index + 1])}
          </Inline>
          <Text variant="strong" centred colour={step.late ? 'bad' : step.done ? 'ink' : 'muted'}>
            {step.label}
          </Text>
          <Text variant="secondary" centred>
            {step.when}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  steps: { alignItems: 'flex-start' },
  rail: { marginBottom: 4 },
  track: { flex: 1, height: 2 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
