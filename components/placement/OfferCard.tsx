import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { describeToday } from '@/domain/hours';
import type { Offer } from '@/domain/placement/offers';
import { useReading } from '@/hooks/placement/use-reading';
import { useGo } from '@/hooks/use-go';
import { CallButton } from './CallButton';
import { CardHead } from './CardHead';
import { DoorBadge } from './DoorBadge';
import { FreeCount } from './FreeCount';
import { ReasonBadges } from './ReasonBadges';
import { ShelterDirections } from './ShelterDirections';

interface Props {
  offer: Offer;
  waiting: number;
  label: string;
  busy: boolean;
  onChoose(): void;
}

export function OfferCard({ offer, waiting, label, busy, onChoose }: Props) {
  const go = useGo();
  const { now, timezone, format } = useReading();
  const { item, reasons, mismatches, free, hasRoom, intake, metres } = offer;
  const approach = [
    item.lastIntake && `Intake by ${format.clock(item.lastIntake)}`,
    metres !== null && `${format.distance(metres)} away`,
    waiting > 0 && `${waiting}\u00A0waiting`,
  ].filter(Boolean);
  return (
    <Card role="group" aria-label={item.name} style={{ gap: 10, paddingTop: 10 }}>
      <CardHead onPress={() => go.toRecord('inventory', item.id)} style={{ alignItems: 'flex-start' }}>
        <Stack fill gap="none" style={{ paddingTop: 4 }}>
          <Text variant="section">{item.name}</Text>
          <Text variant="secondary">{describeToday(item.hours, now, timezone, format.clock)}</Text>
          {approach.length > 0 && <Text variant="secondary">{approach.join(' · ')}</Text>}
        </Stack>
        {!item.confidential && <FreeCount free={free} />}
      </CardHead>
      {(reasons.length > 0 || intake !== 'possible' || item.confidential) && (
        <Inline wrap style={{ gap: 6 }}>
          {item.confidential && <Badge icon="shield-lock-outline" label="Phone referral only" />}
          <ReasonBadges reasons={reasons} />
          <DoorBadge state={intake} />
        </Inline>
      )}
      {item.confidential ? (
        <>
          <Text variant="secondary">Confidential. Who goes there is never recorded in Roofward.</Text>
          <CallButton item={item} />
        </>
      ) : (
        <Inline>
          <CallButton item={item} compact />
          <ShelterDirections item={item} />
          <Button
            label={label}
            variant={hasRoom && mismatches === 0 && intake === 'possible' ? 'filled' : 'outlined'}
            busy={busy}
            onPress={onChoose}
            style={{ flex: 1 }}
          />
        </Inline>
      )}
    </Card>
  );
}
