export function watchNetwork(listener: (connected: boolean) => void) {
  const stop = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, () => listener(navigator.onLine), stop);
  if (!navigator.onLine) listener(false);
  return () => stop.abort();
}
