import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { freeTone } from '@/constants/placement';
import { numeral } from '@/domain/format';

export function FreeCount({ free }: { free: number }) {
  return (
    <Stack gap="none" style={{ alignItems: 'flex-end' }}>
      <Text variant="figure" colour={freeTone({ free })}>
        {numeral(free)}
      </Text>
      <Text variant="secondary">free</Text>
    </Stack>
  );
}
