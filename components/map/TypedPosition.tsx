import { useState } from 'react';
import { Field } from '@/components/ui/Field';
import { typedPosition } from '@/domain/places/placed';
import type { Position } from '@/domain/records/fields';

/** Places a pin without the map. The pin follows what is typed, so there is no second step to forget. */
export function TypedPosition({ onChange }: { onChange(position: Position): void }) {
  const [typed, setTyped] = useState('');
  const [left, setLeft] = useState(false);
  const [problem] = typedPosition.safeParse(typed).error?.issues ?? [];
  // Half a pair is not a mistake while it is still being typed.
  const tell = typed !== '' && (left || problem?.code !== 'custom');

  function type(text: string) {
    setTyped(text);
    const { data } = typedPosition.safeParse(text);
    if (data) onChange(data);
  }

  return (
    <Field
      autoFocus
      label="Latitude and longitude"
      hint="In degrees, such as 44.0521, -123.0868"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={typed}
      onChangeText={type}
      onFocus={() => setLeft(false)}
      onBlur={() => setLeft(true)}
      error={tell ? problem?.message : undefined}
    />
  );
}
