import { usePalette, useScheme } from '@/hooks/use-palette';
import { boxStyle } from './InputBox';
import { Labelled } from './Labelled';
import type { WhenFieldProps } from './WhenField';

export function WhenField({ mode, value, onChange, min, max, ...labels }: WhenFieldProps) {
  const palette = usePalette();
  const box = boxStyle(palette, labels.error ? 'bad' : 'muted');
  const text = { color: palette.ink, colorScheme: useScheme(), font: '16px Roboto, system-ui' };
  return (
    <Labelled {...labels}>
      <input
        type={mode}
        aria-label={labels.label}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{ ...box, ...text, borderStyle: 'solid', boxSizing: 'border-box', width: '100%', paddingRight: 10 }}
      />
    </Labelled>
  );
}
