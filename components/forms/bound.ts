import type { ControllerFieldState } from 'react-hook-form';

/** A form's controller, as the props that the kit's controls take. */
export const bound = <T>({
  field,
  fieldState,
}: {
  field: { value: T; onChange(value: NoInfer<T>): void };
  fieldState: ControllerFieldState;
}) => ({
  value: field.value,
  onChange: field.onChange,
  error: fieldState.error?.message,
});
