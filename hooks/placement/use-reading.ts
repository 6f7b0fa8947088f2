import type { Reading } from '@/domain/placement/stay-words';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

export function useReading(): Reading {
  const { now, timezone } = useNow();
  return { now, timezone, format: useFormat() };
}
