import { useRef, useState } from 'react';
import { useToast } from '@/context/toast';
import { explain } from '@/services/failures';

/** Runs work for a button, once however often it is tapped. A failure is toasted, unless the caller shows `error` inline. */
export function useTask<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>, { inline = false } = {}) {
  const toast = useToast();
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const error = await work(...args).then(() => undefined, explain);
    running.current = false;
    setState({ busy: false, error });
    if (error && !inline) toast({ message: error, tone: 'bad' });
  }

  return { ...state, run };
}
