import { xor } from 'es-toolkit';
import type { IconName } from '@/constants/icons';
import { Chip } from './Chip';
import { Labelled } from './Labelled';
import { Inline } from './Layout';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
}

interface Group<T> {
  label: string;
  options: readonly Option<T>[];
  hint?: string;
  error?: string;
}

function Chips<T>({
  options,
  role,
  chosen,
  onPick,
  ...labels
}: Group<T> & { role: 'radio' | 'checkbox'; chosen: readonly unknown[]; onPick(value: T): void }) {
  return (
    <Labelled {...labels}>
      <Inline wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={labels.label} style={{ rowGap: 2 }}>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={String(value)}
            role={role}
            label={label}
            icon={icon}
            selected={chosen.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

export function ChooseOne<T>({
  value,
  onChange,
  ...group
}: Group<T> & { value: T | undefined; onChange(value: T): void }) {
  return <Chips {...group} role="radio" chosen={[value]} onPick={onChange} />;
}

export function ChooseMany<T>({
  value,
  onChange,
  ...group
}: Group<T> & { value: readonly T[]; onChange(value: T[]): void }) {
  const toggle = (picked: T) => onChange(xor(value, [picked]));
  return <Chips {...group} role="checkbox" chosen={value} onPick={toggle} />;
}
