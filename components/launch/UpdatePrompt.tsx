import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/context/session';
import { useTask } from '@/hooks/use-task';
import type { Update } from '@/hooks/use-update';
import { KeptWork, LeaveButton } from './KeptWork';

export function UpdatePrompt({ update }: { update: Update }) {
  const { required, installed, environment, openStore } = update;
  const { name, minVersion, latestVersion } = environment;
  const session = useSession();
  const { workspace, environments } = useStore(session.state);
  const [putOff, setPutOff] = useState<string>();
  const { run, error } = useTask(openStore, { inline: true });
  const later = () => setPutOff(latestVersion);
  if (!required && putOff === latestVersion) return null;

  const news = required ? `${name} needs Roofward ${minVersion} or later.` : `Roofward ${latestVersion} is out.`;
  const hasChoice = !workspace && environments !== null && environments.length > 1;
  return (
    <Dialog
      icon="cellphone-arrow-down"
      tone={required ? 'waiting' : 'primary'}
      title={required ? 'Update required' : 'Update available'}
      message={`${news} This phone has ${installed}.`}
      onDismiss={required ? undefined : later}
    >
      {workspace && <KeptWork workspace={workspace} />}
      <Notice title={error && 'The store did not open. Find Roofward in your phone’s app store.'} />
      <Button label="Update" onPress={run} />
      {!required && <Button variant="plain" label="Not now" onPress={later} />}
      {required && workspace && <LeaveButton />}
      {required && hasChoice && (
        <Button variant="plain" label="Choose another environment" onPress={() => session.choose('')} />
      )}
    </Dialog>
  );
}
