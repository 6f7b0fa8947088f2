import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { Button } from './Button';
import type { LabelledProps } from './Labelled';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

export interface WhenFieldProps extends LabelledProps {
  /** A date is `YYYY-MM-DD` and a time `HH:mm`. Neither belongs to a timezone. */
  mode: 'date' | 'time';
  value: string | null;
  onChange(value: string): void;
  /** The earliest and latest dates on offer. */
  min?: string;
  max?: string;
}

/** A date or a time of day, chosen in the phone's own picker. */
export function WhenField({ mode, value, onChange, min, max, ...labels }: WhenFieldProps) {
  const format = useFormat();
  const [turning, setTurning] = useState<Date | null>(null);
  const look = { themeVariant: useScheme(), accentColor: usePalette().primary };
  const isDate = mode === 'date';
  // The pickers speak in the device's own days. A time sits on a day with no clock change.
  const shown = parseISO(isDate ? `${value ?? format.today}T12:00` : `2001-01-01T${value ?? '12:00'}`);
  const range = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
  };

  function choose(picked: Date) {
    setTurning(null);
    onChange(lightFormat(picked, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
  }

  function open() {
    if (Platform.OS === 'ios') setTurning(shown);
    else DateTimePickerAndroid.open({ mode, value: shown, ...range, onValueChange: (_, picked) => choose(picked) });
  }

  return (
    <>
      <PickerField
        {...labels}
        icon={isDate ? 'calendar' : 'clock-outline'}
        value={value && (isDate ? format.fullDate(value) : format.clock(value))}
        onPress={open}
      />
      {turning && (
        <Sheet title={labels.label} onClose={() => setTurning(null)}>
          <DateTimePicker
            {...range}
            {...look}
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            value={turning}
            onValueChange={(_, picked) => setTurning(picked)}
            style={{ alignSelf: 'center' }}
          />
          <Button label="Done" onPress={() => choose(turning)} />
        </Sheet>
      )}
    </>
  );
}
