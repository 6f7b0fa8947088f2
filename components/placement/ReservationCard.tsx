import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/IconSquare';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getStateLook, ITEM_LOOKS, STALE_LOOK } from '@/constants/placement';
import { describeReservation } from '@/domain/placement/stay-words';
import { isOpenState, isStale, stateNow } from '@/domain/stays';
import { usePartySubscription } from '@/hooks/placement/use-party';
import { useReading } from '@/hooks/placement/use-reading';
import { useGo } from '@/hooks/use-go';
import { CachedStayNotice } from './CachedStayNotice';
import { CardHead } from './CardHead';
import { RequestActions, type ActionsProps } from './RequestActions';
import { ReservationOrigin } from './ReservationOrigin';
import { StayActions } from './StayActions';
import { Timeline } from './Timeline';

/** One request or stay, with whatever this user may do to it. */
export function ReservationCard(props: ActionsProps) {
  const { reservation, item, onLeave } = props;
  const go = useGo();
  const reading = useReading();
  usePartySubscription(reservation.partyIds);
  const state = stateNow(reservation, item.checkOut, reading.now, reading.timezone);
  const isBlockedByRetirement = !item.reservable && isOpenState(reservation.state) && state !== 'confirmed';

  function openShelter() {
    onLeave?.();
    go.toRecord('inventory', item.id);
  }

  return (
    <Card>
      <CardHead onPress={openShelter}>
        <IconSquare icon={ITEM_LOOKS[item.kind].icon} />
        <Stack fill style={{ gap: 2 }}>
          <Inline wrap style={{ justifyContent: 'space-between', rowGap: 2 }}>
            <Text variant="section">{item.name}</Text>
            <Badge {...getStateLook(state, reservation.releaseReason)} />
          </Inline>
          <Text variant="secondary">{describeReservation(reservation, item, reading)}</Text>
        </Stack>
      </CardHead>
      {isOpenState(state) && <Timeline reservation={reservation} item={item} />}
      {isStale(reservation, reading.now) && (
        <Notice {...STALE_LOOK} title={STALE_LOOK.label} detail="Over a day old. Is it still needed?" />
      )}
      {isBlockedByRetirement && (
        <Notice tone="waiting" title="No longer taking reservations" detail="Another place is needed." />
      )}
      {state === 'confirmed' && !item.reservable && !reservation.arrivedAt && (
        <Notice
          tone="waiting"
          title="No longer taking reservations"
          detail="This stay still stands. Call before you go."
        />
      )}
      {state === 'confirmed' && <CachedStayNotice stay={reservation} />}
      {item.kind === 'other' && state === 'confirmed' && (
        <Text variant="secondary" centred>
          A client holds one place at a time. For a bed, a coordinator can move this one.
        </Text>
      )}
      {state === 'requested' && (
        <Text variant="secondary" centred>
          Nothing is held until a coordinator approves.
        </Text>
      )}
      {reservation.state === 'requested' && <RequestActions key={reservation.id} {...props} />}
      {reservation.state === 'confirmed' && !isBlockedByRetirement && <StayActions key={reservation.id} {...props} />}
      <ReservationOrigin {...props} />
    </Card>
  );
}
