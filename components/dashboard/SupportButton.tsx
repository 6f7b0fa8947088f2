import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useToast } from '@/context/toast';
import { useAccount } from '@/hooks/use-account';
import { useTask } from '@/hooks/use-task';
import { StripButton } from './StripButton';

export function SupportButton() {
  const toast = useToast();
  const { name, supportContact } = useAccount().environment;
  const [noMailApp, setNoMailApp] = useState(false);
  const close = () => setNoMailApp(false);
  const subject = encodeURIComponent(`Roofward ${Constants.expoConfig?.version} (${Platform.OS}), ${name}`);
  const compose = () => Linking.openURL(`mailto:${supportContact}?subject=${subject}`).catch(() => setNoMailApp(true));
  const copy = useTask(async () => {
    await setStringAsync(supportContact);
    close();
    toast({ message: 'Address copied' });
  });
  return (
    <>
      <StripButton icon="email-outline" label="Contact support" onPress={compose} />
      {noMailApp && (
        <Dialog
          icon="email-outline"
          title="This phone has no mail app"
          message={`Write to ${supportContact} from any mail account.`}
          onDismiss={close}
        >
          <Button icon="content-copy" label="Copy address" onPress={copy.run} />
          <Button variant="plain" label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
