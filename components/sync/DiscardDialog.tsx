import { countBy } from 'es-toolkit';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { workLook } from '@/constants/work';
import { useWorkspace } from '@/context/session';
import { counted } from '@/domain/format';
import type { Entry } from '@/domain/sync/changes';
import { dependantsOf } from '@/domain/sync/unsent';
import { useOutbox } from '@/hooks/use-outbox';
import { useTask } from '@/hooks/use-task';
import { giveUp } from '@/services/sync/give-up';

const nounOf = ({ kind, baseRev }: Entry) => (baseRev > 0 ? 'edit' : workLook(kind).label.toLowerCase());

export function DiscardDialog({ entry, onClose }: { entry: Entry; onClose(): void }) {
  const { outbox } = useWorkspace();
  const { lost, freed } = dependantsOf(entry, useOutbox());
  const { run, busy, error } = useTask(() => giveUp(outbox, entry).then(onClose), { inline: true });
  const others = Object.entries(countBy(lost, nounOf)).map(([noun, count]) => counted(count, noun));
  return (
    <Dialog
      icon="delete-outline"
      tone="bad"
      title={`Discard this ${nounOf(entry)}?`}
      message="It will be removed from this phone, and you cannot get it back."
      onDismiss={onClose}
    >
      {others.length > 0 && <Notice tone="waiting" title="What depends on it goes too" detail={others.join(', ')} />}
      {freed.length > 0 && <Notice tone="waiting" title="Its hazard report will go out with no photo" />}
      <Notice title={error} />
      <Button tone="bad" label="Discard for good" busy={busy} onPress={run} />
      <Button variant="plain" label="Keep it" onPress={onClose} />
    </Dialog>
  );
}
