import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { partyName } from '@/domain/placement/action-words';
import { useClients, useCompanions } from '@/hooks/placement/use-party';
import { usePalette } from '@/hooks/use-palette';
import { useRecord, useStaffName } from '@/hooks/use-records';
import { CallButton } from './CallButton';
import { ShelterDirections } from './ShelterDirections';
import type { ActionsProps } from './RequestActions';

/** Who arranged a reservation, and the ways to reach its shelter. */
export function ReservationOrigin({ reservation, item, onLeave }: ActionsProps) {
  const { state, wasRequested, movedFromId, decidedBy } = reservation;
  const requester = useStaffName(reservation.requestedBy);
  const decider = useStaffName(decidedBy);
  const asked = useRecord('inventory', reservation.askedInventoryId);
  const companions = useClients(useCompanions(reservation).map(({ clientId }) => clientId));
  const decision = state === 'declined' ? 'Declined' : wasRequested ? 'Approved' : movedFromId ? 'Moved' : 'Assigned';
  const lines = [
    wasRequested && `Asked by ${requester}${asked ? ` for ${asked.name}` : ''}`,
    decidedBy && `${decision} by ${decider}`,
    companions.length > 0 && `Booked with ${partyName(companions)}`,
  ];
  return (
    <Inline style={{ borderTopWidth: 1, borderColor: usePalette().line, paddingTop: SPACE.medium }}>
      <Text variant="secondary" style={{ flex: 1 }}>
        {lines.filter(Boolean).join('\n')}
      </Text>
      <CallButton item={item} compact />
      <ShelterDirections item={item} onLeave={onLeave} />
    </Inline>
  );
}
