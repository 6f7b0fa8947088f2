import { PositionPicker } from '@/components/map/PositionPicker';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/context/session';
import type { Meeting } from '@/domain/clients/forms';
import { MINUTE } from '@/domain/local-time';
import { sightingOf } from '@/domain/places/placed';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

const ONE_VISIT = 15 * MINUTE;

interface Props {
  value: Meeting | null;
  onChange(value: Meeting | null): void;
  error?: string;
}

export function MeetingPicker({ value, onChange, error }: Props) {
  const { clock } = useWorkspace();
  const format = useFormat();
  return (
    <PositionPicker
      label="Where you met"
      aside={value ? format.moment(value.at) : undefined}
      value={value && sightingOf(value)}
      onChange={(place) => onChange({ ...place, at: clock.now() })}
      error={error}
    />
  );
}

/** Goes beside Save, since the map may be scrolled out of sight. */
export function MeetingNotice({ value, onChange, error }: Props) {
  const { now } = useNow();
  const format = useFormat();
  if (!value) return <Notice title={error && 'Mark where you met'} />;
  return (
    +now - value.at > ONE_VISIT && (
      <Notice
        tone="waiting"
        icon="map-clock-outline"
        title={`Time and place are from ${format.ago(value.at)}`}
        detail="Tap to use here and now instead."
        onPress={() => onChange(null)}
      />
    )
  );
}
