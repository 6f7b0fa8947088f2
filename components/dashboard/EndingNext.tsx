import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ReservationSheet } from '@/components/placement/ReservationSheet';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Shelf } from '@/components/ui/Shelf';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useWorkspace } from '@/context/session';
import { endingFirst, type Stay } from '@/domain/inventory/roster';
import { untilWords } from '@/domain/placement/stay-words';
import { QUERIES } from '@/domain/sync/queries';
import { nameOf, useStays } from '@/hooks/inventory/use-stays';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useRecord } from '@/hooks/use-records';

const AT_A_TIME = 5;

function StayCard({ reservation, item, onPress }: Stay & { onPress(): void }) {
  const format = useFormat();
  const { card, client: stripe } = usePalette();
  const client = useRecord('clients', reservation.clientId);
  return (
    <Touchable onPress={onPress} style={[styles.card, { backgroundColor: card, borderColor: stripe }]}>
      <Inline gap="hair">
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {nameOf(client)}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          · {item.name}
        </Text>
      </Inline>
      <Text variant="secondary">{upperFirst(untilWords(reservation.endDate, item, format))}</Text>
    </Touchable>
  );
}

/** The stays that this user asked for, soonest to end first. */
export function EndingNext() {
  const { stays } = useStays(QUERIES.staysAskedBy(useWorkspace().userId));
  const [count, setCount] = useState(AT_A_TIME);
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      {stays.length > 0 && (
        <Stack gap="small">
          <Section title="Your placements" aside={stays.length} />
          <Shelf>
            {endingFirst(stays)
              .slice(0, count)
              .map((stay) => (
                <StayCard key={stay.id} {...stay} onPress={() => setOpenId(stay.id)} />
              ))}
            {stays.length > count && <Button variant="plain" label="Show more" onPress={() => setCount(count * 2)} />}
          </Shelf>
        </Stack>
      )}
      {openId && <ReservationSheet reservationId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 260,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.control,
    borderLeftWidth: SIZE.stripe,
  },
  name: { flexShrink: 0, maxWidth: 150 },
});
