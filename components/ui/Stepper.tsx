import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { Labelled, type LabelledProps } from './Labelled';
import { Inline, Stack } from './Layout';

interface Props extends LabelledProps {
  value: number;
  onChange(value: number): void;
  min?: number;
  max: number;
}

/** A whole number, by tap or by typing. A typed one outside the range is passed on, for the form to refuse. */
export function Stepper({ value, onChange, min = 0, max, ...labels }: Props) {
  const [emptied, setEmptied] = useState(false);
  const step = (by: number) => onChange(clamp(value + by, min, max));
  function type(typed: string) {
    if (!/^\d{0,9}$/.test(typed)) return;
    setEmptied(typed === '');
    onChange(Number(typed));
  }
  return (
    <Labelled {...labels}>
      <Inline>
        <IconButton
          variant="outlined"
          icon="minus"
          label={`${labels.label}: one fewer`}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <Stack style={{ width: 112 }}>
          <InputBox
            aria-label={labels.label}
            border={labels.error ? 'bad' : 'muted'}
            inputMode="numeric"
            selectTextOnFocus
            value={emptied && value === 0 ? '' : String(value)}
            onChangeText={type}
            onBlur={() => setEmptied(false)}
            style={{ textAlign: 'center', fontWeight: '700' }}
          />
        </Stack>
        <IconButton
          variant="outlined"
          icon="plus"
          label={`${labels.label}: one more`}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </Inline>
    </Labelled>
  );
}
