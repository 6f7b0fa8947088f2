import { useEffect } from 'react';

export function useBackKey(onBack: () => void) {
  useEffect(() => {
    const stop = new AbortController();
    addEventListener('keyup', ({ key }) => key === 'Escape' && onBack(), stop);
    return () => stop.abort();
  }, [onBack]);
}
