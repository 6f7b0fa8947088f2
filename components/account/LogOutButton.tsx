import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StripButton } from '@/components/dashboard/StripButton';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useSession } from '@/context/session';
import { counted } from '@/domain/format';
import { useUnanswered } from '@/hooks/placement/use-attempts';
import { useDraftKeys } from '@/hooks/use-draft-keys';
import { useGo } from '@/hooks/use-go';
import { useOutbox } from '@/hooks/use-outbox';
import { useTask } from '@/hooks/use-task';

interface WarningProps {
  unsent: number;
  onLogOut(options?: { discardUnsent: boolean }): unknown;
  onClose(): void;
}

function Warning({ unsent, onLogOut, onClose }: WarningProps) {
  const go = useGo();
  const [discarding, setDiscarding] = useState(false);
  const unanswered = useUnanswered().length;
  const draftCount = useDraftKeys().length;
  const changes = counted(unsent, 'change');
  const stay = <Button variant="plain" label="Stay signed in" onPress={onClose} />;

  function review() {
    onClose();
    go.to('Unsent');
  }

  if (unsent === 0) {
    const warnings = compact([
      unanswered > 0 && `Still waiting for an answer to ${counted(unanswered, 'action')}.`,
      draftCount > 0 &&
        `Your team cannot see ${counted(draftCount, 'unsaved draft')}, kept locked on this phone for your return.`,
    ]);
    const message = `${warnings.join(' ') || 'Everything has been sent.'} You will need your password and a connection to sign in again.`;
    return (
      <Dialog icon="logout" title="Log out?" message={message} onDismiss={onClose}>
        <Button label="Log out now" onPress={onLogOut} />
        {draftCount > 0 && <Button variant="outlined" label="See drafts" onPress={review} />}
        {stay}
      </Dialog>
    );
  }
  if (discarding) {
    const message = 'This work exists only on this phone. It will be gone for good, and so will your drafts.';
    return (
      <Dialog icon="delete-outline" tone="bad" title={`Discard ${changes}?`} message={message} onDismiss={onClose}>
        <Button tone="bad" label="Discard for good" onPress={() => onLogOut({ discardUnsent: true })} />
        {stay}
      </Dialog>
    );
  }
  return (
    <Dialog
      icon="cloud-upload-outline"
      tone="waiting"
      title={`${changes}${draftCount > 0 ? ` and ${counted(draftCount, 'draft')}` : ''} not sent yet`}
      message="Your team cannot see this work. If you keep it, it stays locked on this phone until you sign in here again."
      onDismiss={onClose}
    >
      <Button label="See unsent work" onPress={review} />
      <Button variant="outlined" label="Keep and log out" onPress={onLogOut} />
      <Button variant="outlined" tone="bad" label="Discard and log out" onPress={() => setDiscarding(true)} />
      {stay}
    </Dialog>
  );
}

/** Always asks first: logging out empties the phone, and filling it again takes a good signal. */
export function LogOutButton() {
  const unsent = useOutbox().length;
  const [warning, setWarning] = useState(false);
  const { run, busy } = useTask(useSession().logOut);

  const logOut: WarningProps['onLogOut'] = (options) => {
    setWarning(false);
    return run(options);
  };

  return (
    <>
      <StripButton icon="logout" label="Log out" busy={busy} onPress={() => setWarning(true)} />
      {warning && <Warning unsent={unsent} onLogOut={logOut} onClose={() => setWarning(false)} />}
    </>
  );
}
