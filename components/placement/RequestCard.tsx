import { ClientAvatar } from '@/components/clients/ClientAvatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STALE_LOOK } from '@/constants/placement';
import { RADIUS, SPACE } from '@/constants/theme';
import { describeToday } from '@/domain/hours';
import { partyName } from '@/domain/placement/action-words';
import { offerOf } from '@/domain/placement/offers';
import { describeReservation } from '@/domain/placement/stay-words';
import { clientName } from '@/domain/records/people';
import type { Reservation } from '@/domain/records/shelter';
import { isStale } from '@/domain/stays';
import { useClients, useCompanions } from '@/hooks/placement/use-party';
import { useReading } from '@/hooks/placement/use-reading';
import { useGo } from '@/hooks/use-go';
import { usePalette } from '@/hooks/use-palette';
import { useRecord, useStaffName } from '@/hooks/use-records';
import { CardHead } from './CardHead';
import { DoorBadge } from './DoorBadge';
import { FreeCount } from './FreeCount';
import { NeedBadges } from './NeedBadges';
import { ReasonBadges } from './ReasonBadges';
import { RequestActions } from './RequestActions';

/** One request in the queue, with all that is needed to answer it. */
export function RequestCard({ request, moved }: { request: Reservation; moved: boolean }) {
  const go = useGo();
  const reading = useReading();
  const { now, timezone, format } = reading;
  const inset = { backgroundColor: usePalette().page, borderRadius: RADIUS.control, padding: SPACE.medium };
  const requester = useStaffName(request.requestedBy);
  const item = useRecord('inventory', request.inventoryId);
  const companionIds = useCompanions(request).map(({ clientId }) => clientId);
  const party = useClients([request.clientId, ...companionIds]);
  if (!item) return null;
  const [client] = party;
  const name = client && party.length === 1 ? clientName(client) : partyName(party);
  const needs = party.flatMap((person) => person.needs);
  const { reasons, free, intake } = offerOf(item, { party, from: null, now, timezone });
  const warnings = reasons.filter(({ verdict }) => verdict !== 'yes');
  const door = item.reservable ? intake : 'retired';
  return (
    <Card role="group" aria-label={name} style={{ gap: 10 }}>
      <CardHead onPress={() => go.to('Client', { id: request.clientId, tab: 'placements' })}>
        {client && <ClientAvatar client={client} />}
        <Stack fill gap="none">
          <Text variant="section">{name}</Text>
          <Text variant="secondary">{`${describeReservation(request, item, reading)} · ${requester}`}</Text>
        </Stack>
        {isStale(request, now) && <Badge {...STALE_LOOK} />}
      </CardHead>
      <NeedBadges needs={needs} />
      <Touchable onPress={() => go.toRecord('inventory', item.id)} style={[inset, { gap: SPACE.small }]}>
        <Inline gap="medium">
          <Stack fill gap="none">
            <Text variant="strong">{item.name}</Text>
            <Text variant="secondary">{describeToday(item.hours, now, timezone, format.clock)}</Text>
          </Stack>
          {item.reservable && <FreeCount free={free} />}
        </Inline>
        {(warnings.length > 0 || door !== 'possible') && (
          <Inline wrap style={{ gap: 6 }}>
            <ReasonBadges reasons={warnings} />
            <DoorBadge state={door} />
          </Inline>
        )}
      </Touchable>
      {/* The list reuses cards, and one request's refusal must not show on another. */}
      <RequestActions key={request.id} reservation={request} item={item} disabled={moved} />
    </Card>
  );
}
