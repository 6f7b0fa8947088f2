import { Badge } from '@/components/ui/Badge';
import { NEED_LOOKS } from '@/constants/placement';
import { NEEDS, type Need } from '@/domain/records/people';

/** Goes inside a wrapping row. */
export function NeedBadges({ needs }: { needs: readonly Need[] }) {
  return NEEDS.filter((need) => needs.includes(need)).map((need) => <Badge key={need} {...NEED_LOOKS[need]} />);
}
