import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { STREET_CREDIT } from '@/constants/directions';
import { KIND_LOOKS } from '@/constants/icons';
import { SCREEN_OF } from '@/constants/routes';
import { travelTime, wholeMinutes, type Guidance } from '@/domain/directions/guidance';
import { coordinates } from '@/domain/format';
import { MINUTE } from '@/domain/local-time';
import type { Destination } from '@/hooks/directions/use-destination';
import type { Journey } from '@/hooks/directions/use-journey';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { StepsSheet } from './StepsSheet';

function headlineOf(guidance: Guidance | null) {
  const cue = guidance?.cues[0];
  if (guidance?.seconds) return travelTime(guidance.seconds);
  return cue?.turn === 'head' ? `Bearing ${Math.round(cue.bearing) % 360}°` : 'Destination';
}

/** How long and how far is left. With no street route it gives what a compass or a radio call needs. */
export function TripSummary({ journey, destination }: { journey: Journey; destination: Destination }) {
  const { stage, guidance } = journey;
  const { kind, id, position } = destination;
  const go = useGo();
  const format = useFormat();
  const { now } = useNow();
  const [listing, setListing] = useState(false);
  const routed = guidance?.seconds ? { ...guidance, seconds: guidance.seconds } : null;
  if (listing && !routed) setListing(false);

  if (stage === 'arrived') {
    const { label, icon } = KIND_LOOKS[kind];
    return (
      <Button icon={icon} label={`Open ${label.toLowerCase()}`} onPress={() => go.backTo(SCREEN_OF[kind], { id })} />
    );
  }
  const detail = routed
    ? `${format.distance(routed.metres)} · arrive ${format.time(+now + wholeMinutes(routed.seconds) * MINUTE)}`
    : coordinates(position);
  return (
    <>
      <Inline>
        <Stack fill gap="none">
          <Text variant="figure" colour="primary">
            {headlineOf(guidance)}
          </Text>
          <Text>{detail}</Text>
        </Stack>
        {routed && (
          <Button variant="outlined" icon="format-list-numbered" label="Steps" onPress={() => setListing(true)} />
        )}
      </Inline>
      {routed && <Text variant="secondary">{STREET_CREDIT}</Text>}
      {routed && listing && <StepsSheet cues={routed.cues} summary={detail} onClose={() => setListing(false)} />}
    </>
  );
}
