import { CallButton } from '@/components/placement/CallButton';
import { UnconfirmedNotice } from '@/components/placement/UnconfirmedNotice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { numeral } from '@/domain/format';
import { dialLink } from '@/domain/inventory/dial';
import type { InventoryItem } from '@/domain/records/shelter';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { HoursChart } from './HoursChart';

const GROW = { flexGrow: 1 };

function ItemActions({ item }: { item: InventoryItem }) {
  const go = useGo();
  const { canAssign } = useAccount().user;
  const { id, position } = item;
  const phone = dialLink(item.phone);
  const edit = {
    icon: 'pencil',
    label: 'Edit',
    variant: 'outlined',
    onPress: () => go.to('InventoryForm', { id }),
  } as const;
  if (!phone && !position) return canAssign && <Button {...edit} />;
  return (
    <Inline wrap>
      {phone ? (
        <Stack style={GROW}>
          <CallButton item={item} />
        </Stack>
      ) : null}
      {position && (
        <Button
          variant="outlined"
          icon="directions"
          label="Directions"
          onPress={() => go.to('Directions', { kind: 'inventory', id })}
          style={GROW}
        />
      )}
      {canAssign && <IconButton {...edit} />}
    </Inline>
  );
}

/** The top of an item's screen: how to reach it, anything unusual about it, and its hours. */
export function ItemSummary({ item, over }: { item: InventoryItem; over: number }) {
  const { clock } = useFormat();
  return (
    <>
      <ItemActions item={item} />
      <UnconfirmedNotice inventoryId={item.id} />
      {item.confidential && (
        <Notice
          tone="primary"
          icon="shield-lock-outline"
          title="Confidential shelter"
          detail="Call to ask for a place. Its address is not stored, and no client is ever linked to it."
        />
      )}
      {!item.reservable && <Notice tone="muted" icon="archive-outline" title="Retired" detail="It takes nobody new." />}
      {over > 0 && (
        <Notice
          title={`${numeral(over)} over capacity tonight`}
          detail="Everyone keeps their place until they are moved or released."
        />
      )}
      <Section title="Hours this week" aside={item.confidential ? undefined : `Check-out ${clock(item.checkOut)}`} />
      <HoursChart hours={item.hours} />
    </>
  );
}
