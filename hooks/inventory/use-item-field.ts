import { useController, type Control } from 'react-hook-form';
import type { ItemDraft } from '@/domain/inventory/editing';
import { FIELD_LABELS, type FieldName } from '@/domain/inventory/facts';
import type { InventoryFields } from '@/domain/records/shelter';

export type ItemControl = Control<ItemDraft, unknown, InventoryFields>;

/** The props of the editor's control for one field. */
export function useItemField<Name extends FieldName>(control: ItemControl, name: Name) {
  const { field, fieldState } = useController({ control, name: name as FieldName });
  const onChange: (value: ItemDraft[Name]) => void = field.onChange;
  return {
    label: FIELD_LABELS[name],
    value: field.value as ItemDraft[Name],
    onChange,
    error: fieldState.error?.message,
  };
}
