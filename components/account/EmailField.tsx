import { Field, type FieldProps } from '@/components/ui/Field';

export const EmailField = (props: FieldProps) => (
  <Field
    icon="email-outline"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
