import { once } from 'es-toolkit';
import { getCalendars, getLocales } from 'expo-localization';
import { formatFor } from '@/domain/format';
import { useNow } from './use-now';

const deviceHabits = once(() => {
  const [{ regionCode, languageTag }] = getLocales();
  const clock24 =
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
  return { clock24, miles: regionCode === 'US' || regionCode === 'GB', monthFirst: regionCode === 'US' };
});

/** Writes times, dates and distances as this device's owner reads them. */
export function useFormat() {
  const { now, timezone } = useNow();
  return formatFor({ ...deviceHabits(), timezone }, now);
}
