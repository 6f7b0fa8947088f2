import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { VERDICT_LOOKS } from '@/constants/placement';
import type { Reason } from '@/domain/placement/fit';

/** Goes inside a wrapping row. "Ages 18–24" can be a match or a warning, so the verdict is read aloud too. */
export function ReasonBadges({ reasons }: { reasons: readonly Reason[] }) {
  return reasons.map(({ verdict, label }) => (
    <View
      key={label}
      accessible
      role="img"
      aria-label={`${VERDICT_LOOKS[verdict].label}: ${label}`}
      style={{ maxWidth: '100%' }}
    >
      <Badge {...VERDICT_LOOKS[verdict]} label={label} />
    </View>
  ));
}
