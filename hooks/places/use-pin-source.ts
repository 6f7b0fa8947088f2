import { useMirror, type Source } from '@/hooks/use-mirror';

/** The map is only as current as the least current of its kinds. */
export function usePinSource(): Source {
  const behind = [useMirror('clients'), useMirror('encampments'), useMirror('incidents')].filter(
    ({ status }) => status !== 'live',
  );
  const worst = behind.find(({ status }) => status === 'failed') ?? behind[0];
  return { status: worst?.status ?? 'live', retry: () => behind.forEach((source) => source.retry()) };
}
