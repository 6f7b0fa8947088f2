import { useState } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { useReservationActions } from '@/hooks/placement/use-reservation-actions';
import { useAccount } from '@/hooks/use-account';
import { useGo } from '@/hooks/use-go';
import { DeclineForm } from './DeclineForm';
import { RefusalNotice } from './RefusalNotice';
import { UnconfirmedNotice } from './UnconfirmedNotice';

export interface ActionsProps {
  reservation: Reservation;
  item: InventoryItem;
  /** Called when an action is done or another screen is about to open, so that a sheet can close. */
  onLeave?(): void;
}

export function RequestActions({ reservation, item, onLeave }: ActionsProps) {
  const go = useGo();
  const { user } = useAccount();
  const [declining, setDeclining] = useState(false);
  const { busy, refusal, approve, decline, cancel } = useReservationActions(reservation, item, onLeave);
  const isMine = reservation.requestedBy === user.id;
  const notices = (
    <>
      <UnconfirmedNotice clientId={reservation.clientId} />
      <RefusalNotice refusal={refusal} kept="The request stays in the queue." />
    </>
  );

  function placeElsewhere() {
    onLeave?.();
    go.to('PlaceClient', { clientId: reservation.clientId, reservationId: reservation.id });
  }

  return (
    <Stack gap="small">
      {!declining && notices}
      {user.canAssign && (
        <>
          <Button label="Approve" icon="check" busy={busy === 'approveReservation'} onPress={approve} />
          <ButtonRow>
            <Button label="Place elsewhere" variant="outlined" onPress={placeElsewhere} />
            <Button label="Decline" variant="outlined" onPress={() => setDeclining(true)} />
          </ButtonRow>
        </>
      )}
      {isMine && (
        <Button
          label="Cancel request"
          variant={user.canAssign ? 'plain' : 'outlined'}
          busy={busy === 'cancelReservation'}
          onPress={cancel}
        />
      )}
      {!user.canAssign && (
        <Text variant="secondary" centred>
          Nothing is held until a coordinator approves.
        </Text>
      )}
      {declining && (
        <Sheet title="Decline" subtitle={item.name} onClose={() => setDeclining(false)}>
          {notices}
          <DeclineForm busy={busy === 'declineReservation'} onDecline={decline} />
        </Sheet>
      )}
    </Stack>
  );
}
