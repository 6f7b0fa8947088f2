import { useState } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { keptWords, previewExtension, unitOf } from '@/domain/placement/stay-words';
import { hasLapsed } from '@/domain/stays';
import { useCompanions } from '@/hooks/placement/use-party';
import { useReading } from '@/hooks/placement/use-reading';
import { useReservationActions } from '@/hooks/placement/use-reservation-actions';
import { useAccount } from '@/hooks/use-account';
import { useGo } from '@/hooks/use-go';
import { LastNightForm } from './LastNightForm';
import { RefusalNotice } from './RefusalNotice';
import { ReleaseForm } from './ReleaseForm';
import type { ActionsProps } from './RequestActions';
import { UnconfirmedNotice } from './UnconfirmedNotice';

export function StayActions({ reservation: stay, item, onLeave }: ActionsProps) {
  const go = useGo();
  const { user } = useAccount();
  const reading = useReading();
  const [asking, setAsking] = useState<'release' | 'last-night' | null>(null);
  const stopAsking = () => setAsking(null);
  const { who, busy, refusal, ...acts } = useReservationActions(stay, item, () => {
    stopAsking();
    onLeave?.();
  });
  const inParty = useCompanions(stay).length > 0;
  const live = !hasLapsed(stay.endDate, item.checkOut, reading.now, reading.timezone);
  const release = `Release ${unitOf(item)}`;
  const notices = (
    <>
      <UnconfirmedNotice clientId={stay.clientId} />
      <RefusalNotice refusal={refusal} kept={keptWords(stay, item, reading)} />
    </>
  );

  function move() {
    onLeave?.();
    go.to('PlaceClient', { clientId: stay.clientId, reservationId: stay.id });
  }

  return (
    <Stack gap="small">
      {live && !stay.arrivedAt && (
        <Button label="Mark arrived" icon="door-open" busy={busy === 'markArrival'} onPress={acts.markArrived} />
      )}
      {!asking && notices}
      <ButtonRow>
        <Button
          label="Extend"
          icon="calendar-plus"
          variant="outlined"
          busy={busy === 'extendReservation'}
          onPress={acts.extend}
        />
        {live && (user.canAssign || stay.requestedBy === user.id) && (
          <Button label={release} variant="outlined" onPress={() => setAsking('release')} />
        )}
      </ButtonRow>
      <Text variant="secondary" centred>
        {previewExtension(stay, item, reading)}
        {inParty && ` It is for ${who} only.`}
      </Text>
      {(user.canAssign || (live && stay.arrivedAt !== null)) && (
        <ButtonRow>
          {user.canAssign && live && <Button label="Move" variant="plain" onPress={move} />}
          {user.canAssign && <Button label="Set last night" variant="plain" onPress={() => setAsking('last-night')} />}
          {live && stay.arrivedAt !== null && (
            <Button label="Undo arrival" variant="plain" busy={busy === 'markArrival'} onPress={acts.undoArrival} />
          )}
        </ButtonRow>
      )}
      {asking && (
        <Sheet
          title={asking === 'release' ? release : 'Set last night'}
          subtitle={`${who} · ${item.name}`}
          onClose={stopAsking}
        >
          {notices}
          {asking === 'release' ? (
            <ReleaseForm inParty={inParty} busy={Boolean(busy)} onRelease={acts.release} />
          ) : (
            <LastNightForm stay={stay} item={item} inParty={inParty} busy={Boolean(busy)} onSave={acts.setLastNight} />
          )}
        </Sheet>
      )}
    </Stack>
  );
}
