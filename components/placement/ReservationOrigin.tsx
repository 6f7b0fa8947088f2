import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { counted } from '@/domain/format';
import { usePalette } from '@/hooks/use-palette';
import { useRecord, useStaffName } from '@/hooks/use-records';
import { CallButton } from './CallButton';
import { ShelterDirections } from './ShelterDirections';
import type { ActionsProps } from './RequestActions';

/** Who arranged a reservation, and the ways to reach its shelter. */
export function ReservationOrigin({ reservation, item, onLeave }: ActionsProps) {
  const { state, wasRequested, movedFromId, decidedBy, partyIds } = reservation;
  const requester = useStaffName(reservation.requestedBy);
  const decider = useStaffName(decidedBy);
  const asked = useRecord('inventory', reservation.askedInventoryId);
  const decision = state === 'declined' ? 'Declined' : wasRequested ? 'Approved' : movedFromId ? 'Moved' : 'Assigned';
  const lines = [
    wasRequested && `Asked by ${requester}${asked ? ` for ${asked.name}` : ''}`,
    decidedBy && `${decision} by ${decider}`,
    partyIds.length > 1 && `Booked with ${counted(partyIds.length - 1, 'other')}`,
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
