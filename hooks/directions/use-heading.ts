import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { watchHeading } from '@/adapters/location';

const STEP = 5;

/** Where the phone points, in degrees from north. It stays 0 on a device with no compass. */
export function useHeading() {
  const [heading, setHeading] = useState(0);
  useEffect(() => {
    const watch = new AbortController();
    watchHeading((degrees) => setHeading(Math.round(degrees / STEP) * STEP), watch.signal).catch(noop);
    return () => watch.abort();
  }, []);
  return heading;
}
