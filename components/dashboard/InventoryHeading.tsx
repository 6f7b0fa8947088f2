import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { dotted, numeral } from '@/domain/format';
import type { InventoryList } from '@/hooks/inventory/use-inventory-list';
import { useAccount } from '@/hooks/use-account';
import { useAsOf } from '@/hooks/use-as-of';
import { useGo } from '@/hooks/use-go';

export function InventoryHeading({ list: { filters, source, narrowed, items } }: { list: InventoryList }) {
  const go = useGo();
  const asOf = useAsOf();
  const { canAssign } = useAccount().user;
  const found = narrowed && `${numeral(items.length)} found`;
  return (
    <Section
      title={filters.retired ? 'Retired inventory' : 'Inventory today'}
      aside={dotted(found, source.status === 'live' ? 'Live' : asOf)}
      action={
        canAssign && (
          <IconButton variant="outlined" icon="plus" label="Add inventory" onPress={() => go.to('InventoryForm')} />
        )
      }
    />
  );
}
