import { KIND_LOOKS } from '@/constants/icons';
import type { Subject } from '@/domain/records/organisation';
import { useWayBack } from '@/hooks/use-go';
import { useMirror } from '@/hooks/use-mirror';
import { ListState } from './ListState';
import { Screen } from './Screen';

/** The screen for a record that this phone does not hold: not yet, or no longer. */
export function MissingRecord({ kind }: Pick<Subject, 'kind'>) {
  const { label, icon } = KIND_LOOKS[kind];
  const action = useWayBack();
  return (
    <Screen title={label}>
      <ListState
        source={useMirror(kind)}
        empty={{ icon, tone: 'muted', title: `This ${label.toLowerCase()} is no longer on record`, action }}
      />
    </Screen>
  );
}
