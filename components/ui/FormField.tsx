import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues, Output> = FieldProps &
  Pick<UseControllerProps<Values, FieldPath<Values>, Output>, 'control' | 'name'> & {
    /** The form holds a whole number, or null while the field is empty. */
    numeric?: boolean;
  };

// Anything else stays as typed, for the schema to refuse.
const asNumber = (typed: string) =>
  typed.trim() === '' ? null : /^\s*-?\d{1,15}\s*$/.test(typed) ? Number(typed) : typed;

/** A Field that reads and writes one value of a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  numeric,
  ...rest
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(typed) => onChange(numeric ? asNumber(typed) : typed)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      inputMode={numeric ? 'numeric' : undefined}
      {...rest}
    />
  );
}
