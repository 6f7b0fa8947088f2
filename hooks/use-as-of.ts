import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { useFormat } from './use-format';

/** "as of 19:42": when this phone last knew that its copy was current. */
export function useAsOf() {
  const format = useFormat();
  const at = useStore(useWorkspace().replica.state, ({ currentAt }) => currentAt);
  return at === null
    ? null
    : `as of ${format.dateOf(at) === format.today ? '' : `${format.date(format.dateOf(at))} `}${format.time(at)}`;
}
