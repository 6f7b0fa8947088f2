import { ChooseOne } from '@/components/ui/Choices';
import { FormField } from '@/components/ui/FormField';
import { Pair } from '@/components/ui/Pair';
import { WhenField } from '@/components/ui/WhenField';
import { ITEM_LOOKS } from '@/constants/placement';
import { FIELD_LABELS } from '@/domain/inventory/facts';
import { DEFAULT_CHECK_OUT, inventoryFields, type InventoryItem } from '@/domain/records/shelter';
import { useItemField, type ItemControl } from '@/hooks/inventory/use-item-field';

const KINDS = inventoryFields.shape.kind.options.map((value) => ({ value, ...ITEM_LOOKS[value] }));

const REFERRALS = [
  { value: false, label: 'In the app', icon: 'cellphone' },
  { value: true, label: 'Confidential', icon: 'shield-lock-outline' },
] as const;

export function BasicsFields({ control, isNew }: { control: ItemControl; isNew: boolean }) {
  const kind = useItemField(control, 'kind');
  const checkOut = useItemField(control, 'checkOut');
  const confidential = useItemField(control, 'confidential');

  function chooseKind(chosen: InventoryItem['kind']) {
    if (isNew && checkOut.value === DEFAULT_CHECK_OUT[kind.value]) checkOut.onChange(DEFAULT_CHECK_OUT[chosen]);
    kind.onChange(chosen);
  }

  return (
    <>
      <FormField control={control} name="name" label={FIELD_LABELS.name} autoCapitalize="words" />
      <ChooseOne {...kind} options={KINDS} onChange={chooseKind} />
      <Pair>
        <FormField numeric control={control} name="capacity" label={FIELD_LABELS.capacity} hint="On a usual night" />
        <WhenField {...checkOut} mode="time" hint="When a stay ends" />
      </Pair>
      <ChooseOne
        {...confidential}
        options={REFERRALS}
        hint="A confidential shelter takes referrals by phone. No address, position or client is stored for it."
      />
    </>
  );
}
