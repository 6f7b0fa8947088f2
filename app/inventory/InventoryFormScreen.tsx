import { FormScreen } from '@/components/forms/FormScreen';
import { BasicsFields } from '@/components/inventory/BasicsFields';
import { ContactFields } from '@/components/inventory/ContactFields';
import { FactFields } from '@/components/inventory/FactFields';
import { HoursFields } from '@/components/inventory/HoursFields';
import { Retirement } from '@/components/inventory/Retirement';
import { SaveProblems } from '@/components/inventory/SaveProblems';
import { EmptyState } from '@/components/ui/EmptyState';
import { Later } from '@/components/ui/Later';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import type { InventoryItem } from '@/domain/records/shelter';
import { useItemForm } from '@/hooks/inventory/use-item-form';
import { useAccount } from '@/hooks/use-account';
import { useGo, useWayBack } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';

function Editor({ item }: { item?: InventoryItem }) {
  const go = useGo();
  const draft = useItemForm(item);
  const { control, error, stale } = draft;
  return (
    <FormScreen
      title={item ? 'Edit inventory' : 'Add inventory'}
      subtitle={item?.name}
      saveLabel="Save"
      draft={draft}
      problems={<SaveProblems control={control} error={error} stale={stale} />}
    >
      <BasicsFields control={control} isNew={!item} />
      <HoursFields control={control} />
      <Later>
        <ContactFields control={control} />
        <FactFields control={control} />
        {item && <Retirement item={item} onDone={go.back} />}
      </Later>
    </FormScreen>
  );
}

export function InventoryFormScreen({ route: { params } }: ScreenProps<'InventoryForm'>) {
  const wayBack = useWayBack();
  const { canAssign } = useAccount().user;
  const item = useRecord('inventory', params?.id);
  if (canAssign) return params?.id && !item ? <MissingRecord kind="inventory" /> : <Editor item={item} />;
  return (
    <Screen title="Inventory">
      <EmptyState icon="lock-outline" tone="muted" title="Only a coordinator can edit inventory" action={wayBack} />
    </Screen>
  );
}
