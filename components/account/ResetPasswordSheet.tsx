import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/context/session';
import { useTask } from '@/hooks/use-task';
import { EmailField } from './EmailField';

interface Props {
  email: string;
  onClose(): void;
}

function ResetForm({ email: typed, onClose }: Props) {
  const session = useSession();
  const [email, setEmail] = useState(typed);
  const [sent, setSent] = useState(false);
  const { run, busy, error } = useTask(() => session.resetPassword(email).then(() => setSent(true)), { inline: true });
  return sent ? (
    <>
      <Notice
        tone="good"
        icon="email-check-outline"
        title="Check your email"
        detail={`If ${email.trim()} has an account, a link is on its way.`}
      />
      <Button label="Back to sign-in" onPress={onClose} />
    </>
  ) : (
    <>
      <EmailField label="Work email" value={email} onChangeText={setEmail} error={error} />
      <Button label="Send reset link" busy={busy} onPress={run} />
    </>
  );
}

export const ResetPasswordSheet = (props: Props) => (
  <Sheet title="Reset your password" subtitle="We will email you a link to choose a new one." onClose={props.onClose}>
    <ResetForm {...props} />
  </Sheet>
);
