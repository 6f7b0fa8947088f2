import { numeral } from '@/domain/format';
import { countCharacters } from '@/domain/records/fields';
import { InputBox, type InputBoxProps } from './InputBox';
import { Labelled, type LabelledProps } from './Labelled';

export interface FieldProps extends InputBoxProps, LabelledProps {
  /** Shows a counter. Longer text is kept and refused on save, never cut. */
  limit?: number;
}

export function Field({ label, hint, error, aside, limit, ...input }: FieldProps) {
  const counter = limit && [countCharacters(input.value ?? ''), limit].map((count) => numeral(count)).join(' / ');
  return (
    <Labelled label={label} hint={hint} error={error} aside={counter || aside}>
      <InputBox aria-label={label} border={error ? 'bad' : 'muted'} {...input} />
    </Labelled>
  );
}
