import { useFormState } from 'react-hook-form';
import { Notice } from '@/components/ui/Notice';
import { FIELD_NAMES } from '@/domain/inventory/editing';
import { FIELD_LABELS } from '@/domain/inventory/facts';
import type { ItemControl } from '@/hooks/inventory/use-item-field';

// It takes the whole state because the library changes `errors` in place.
const fieldsAtFault = ({ errors }: { errors: object }) =>
  FIELD_NAMES.filter((name) => name in errors).map((name) => FIELD_LABELS[name]);

/** The form is long, so the fields to look at are named beside Save too. */
export function SaveProblems({ control, error, stale }: { control: ItemControl; error?: string; stale: boolean }) {
  const labels = fieldsAtFault(useFormState({ control }));
  const check = labels.length > 0 ? `Check: ${labels.join(', ')}` : undefined;
  const advice = `${check ?? 'Their changes are in the form beside yours'}. Save again to keep what you typed.`;
  return <Notice title={error ?? check} detail={error && (stale ? advice : check)} />;
}
