import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Layout';
import { NEED_LOOKS } from '@/constants/placement';
import { NEEDS, type Need } from '@/domain/records/people';

export function NeedBadges({ needs }: { needs: readonly Need[] }) {
  if (needs.length === 0) return null;
  return (
    <Inline wrap style={{ gap: 6, flexShrink: 1 }}>
      {NEEDS.filter((need) => needs.includes(need)).map((need) => (
        <Badge key={need} {...NEED_LOOKS[need]} />
      ))}
    </Inline>
  );
}
