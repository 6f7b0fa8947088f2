import { useState } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { availability } from '@/domain/inventory/capacity';
import { keptWords } from '@/domain/placement/stay-words';
import type { InventoryItem, Reservation } from '@/domain/records/shelter';
import { useReading } from '@/hooks/placement/use-reading';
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

export function RequestActions({ reservation, item, onLeave, disabled }: ActionsProps & { disabled?: boolean }) {
  const go = useGo();
  const { user } = useAccount();
  const [declining, setDeclining] = useState(false);
  const { who, busy, refusal, approve, decline, cancel } = useReservationActions(reservation, item, onLeave);
  const reading = useReading();
  const { free } = availability(item, reading.now, reading.timezone);
  const hasRoom = item.reservable && free >= Math.max(1, reservation.partyIds.length);
  const isMine = reservation.requestedBy === user.id;
  const notices = (
    <>
      <UnconfirmedNotice clientId={reservation.clientId} />
      <RefusalNotice refusal={refusal} kept={keptWords(reservation, item, reading)} />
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
          <ButtonRow>
            <Button
              label="Approve"
              icon="check"
              variant={hasRoom ? 'filled' : 'outlined'}
              busy={busy === 'approveReservation'}
              disabled={disabled || !item.reservable}
              onPress={approve}
            />
            <Button label="Decline" variant="outlined" onPress={() => setDeclining(true)} />
          </ButtonRow>
          <Button
            label="Place elsewhere"
            icon="swap-horizontal"
            variant={hasRoom ? 'plain' : 'filled'}
            onPress={placeElsewhere}
          />
        </>
      )}
      {isMine && (
        <Button
          label="Cancel request"
          variant={user.canAssign ? 'plain' : 'outlined'}
          busy={busy === 'cancelReservation'}
          disabled={disabled}
          onPress={cancel}
        />
      )}
      {declining && (
        <Sheet title="Decline" subtitle={`${who} · ${item.name}`} onClose={() => setDeclining(false)}>
          {notices}
          <DeclineForm busy={busy === 'declineReservation'} onDecline={decline} />
        </Sheet>
      )}
    </Stack>
  );
}
