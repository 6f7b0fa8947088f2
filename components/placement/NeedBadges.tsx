import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/Layout';
import { NEED_LOOKS } from '@/constants/placement';
import { NEEDS, type Need } from '@/domain/records/people';

/** `children` follow the last badge and wrap with the badges. */
export function NeedBadges({ needs, children }: { needs: readonly Need[]; children?: ReactNode }) {
  if (needs.length === 0) return null;
  return (
    <Inline wrap style={{ gap: 6, flexShrink: 1 }}>
      {NEEDS.filter((need) => needs.includes(need)).map((need) => (
        <Badge key={need} {...NEED_LOOKS[need]} />
      ))}
      {children}
    </Inline>
  );
}
