import { lowerFirst } from 'es-toolkit';
import { useState } from 'react';
import { CapacitySheet } from '@/components/inventory/CapacitySheet';
import { ItemFacts } from '@/components/inventory/ItemFacts';
import { ItemSummary } from '@/components/inventory/ItemSummary';
import { ItemViews } from '@/components/inventory/ItemViews';
import { Retirement } from '@/components/inventory/Retirement';
import { Button } from '@/components/ui/Button';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { describeState } from '@/domain/hours';
import { availability } from '@/domain/inventory/capacity';
import { describeSpace } from '@/domain/inventory/overview';
import { QUERIES } from '@/domain/sync/queries';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRecord } from '@/hooks/use-records';

export function InventoryItemScreen({ route: { params } }: ScreenProps<'InventoryItem'>) {
  const { clock } = useFormat();
  const { now, timezone } = useNow();
  const { canAssign } = useAccount().user;
  const item = useRecord('inventory', params.id);
  const [changing, setChanging] = useState(false);
  if (!item) return <MissingRecord kind="inventory" />;

  const space = availability(item, now, timezone);
  const standing = item.confidential ? 'Phone referral only' : describeSpace(space);
  const state = lowerFirst(describeState(item.hours, now, timezone, clock));
  const summary = <ItemSummary item={item} over={space.over} />;
  const changeCapacity = !item.confidential && (
    <Button icon="plus-minus-variant" label="Change capacity" onPress={() => setChanging(true)} />
  );
  return (
    <Screen
      title={item.name}
      subtitle={item.reservable ? `${standing} · ${state}` : 'Not taking reservations'}
      scrolls={item.confidential}
      query={item.confidential ? undefined : QUERIES.rosterOf(item.id)}
      footer={canAssign && (item.reservable ? changeCapacity : <Retirement item={item} />)}
    >
      {item.confidential ? (
        <>
          {summary}
          <ItemFacts item={item} />
        </>
      ) : (
        <ItemViews item={item} availability={space} summary={summary} />
      )}
      {changing && <CapacitySheet item={item} onClose={() => setChanging(false)} />}
    </Screen>
  );
}
