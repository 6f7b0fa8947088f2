import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/context/session';
import { useTask } from '@/hooks/use-task';
import { removePhoto } from '@/services/media/removal';

interface Props {
  keys: string[];
  onClose(): void;
  /** For photos that a form holds, which have no record yet. */
  remove?(key: string): void;
}

export function RemovePhotosDialog({ keys, onClose, remove }: Props) {
  const workspace = useWorkspace();
  const { run, busy, error } = useTask(
    () => Promise.all(keys.map(remove ?? ((key) => removePhoto(workspace, key)))).then(onClose),
    { inline: true },
  );
  const [these, photos] = keys.length > 1 ? [`these ${keys.length}`, 'photos'] : ['this', 'photo'];
  return (
    <Dialog
      icon="trash-can-outline"
      tone="bad"
      title={`Remove ${these} ${photos}?`}
      message="Roofward keeps no copy, for you or your team. This cannot be undone."
      onDismiss={onClose}
    >
      <Notice title={error} />
      <Button label={`Remove ${photos}`} tone="bad" busy={busy} onPress={run} />
      <Button label={`Keep ${photos}`} variant="outlined" onPress={onClose} />
    </Dialog>
  );
}
