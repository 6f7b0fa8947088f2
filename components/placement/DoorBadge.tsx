import { Badge } from '@/components/ui/Badge';
import type { Intake } from '@/domain/placement/intake';

const SHUT = { ended: 'Past last intake', closed: 'Closed tonight', retired: 'Not taking reservations' };

/** Says why a free bed may still not be had tonight. */
export const DoorBadge = ({ state }: { state: Intake['state'] | 'retired' }) =>
  state !== 'possible' && <Badge tone="waiting" icon="door-closed" label={SHUT[state]} />;
