import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/context/session';
import type { HazardReport } from '@/domain/records/places';
import { useUpload } from '@/hooks/media/use-upload';
import { useOnline } from '@/hooks/use-online';
import { useOutbox } from '@/hooks/use-outbox';
import { useTask } from '@/hooks/use-task';
import { giveUp } from '@/services/sync/give-up';

/** Why a report is still on the phone, and what can be done about it. */
export function QueuedHazard({ report }: { report: HazardReport }) {
  const { outbox } = useWorkspace();
  const online = useOnline();
  const upload = useUpload(report.photoKey);
  const stuck = useOutbox().find(
    ({ recordId, state }) => state !== 'waiting' && (recordId === report.id || recordId === report.photoKey),
  );
  const retry = useTask(outbox.retry);
  const dropPhoto = useTask(giveUp);

  if (!stuck) {
    return online && upload ? (
      <Notice tone="waiting" icon="image-sync-outline" title="Waiting for its photo" detail={upload.label} />
    ) : (
      <Notice
        tone="waiting"
        icon="clock-outline"
        title="Not sent yet"
        detail="It is safe on this phone, and goes when there is signal."
      />
    );
  }
  return (
    <>
      <Notice title={stuck.kind === 'photos' ? 'Not sent: its photo failed' : 'Not sent'} detail={stuck.reason} />
      <ButtonRow>
        <Button label="Retry" icon="refresh" onPress={() => retry.run(stuck.id)} />
        {stuck.kind === 'photos' && (
          <Button label="Send without photo" variant="outlined" onPress={() => dropPhoto.run(outbox, stuck)} />
        )}
      </ButtonRow>
    </>
  );
}
