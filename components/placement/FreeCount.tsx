import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { freeTone } from '@/constants/placement';

export function FreeCount({ free }: { free: number }) {
  return (
    <Stack gap="none" style={{ alignItems: 'flex-end' }}>
      <Text variant="figure" colour={freeTone({ free })}>
        {free.toLocaleString('en')}
      </Text>
      <Text variant="secondary">free</Text>
    </Stack>
  );
}
