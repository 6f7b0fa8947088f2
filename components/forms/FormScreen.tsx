import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

interface Props {
  title: string;
  subtitle?: string;
  saveLabel: string;
  /** From useDraftForm. */
  draft: { submit(): unknown; discard(): void; busy: boolean; restored: boolean; error?: string };
  /** Takes the place of the draft's error, beside the button. */
  problems?: ReactNode;
  children: ReactNode;
}

/** A form that says when it has opened on an earlier draft, and offers to discard it. */
export function FormScreen({ saveLabel, draft, problems, children, ...titles }: Props) {
  const [earlier, setEarlier] = useState<'kept' | 'asking' | null>(draft.restored ? 'kept' : null);
  const keep = () => setEarlier('kept');
  return (
    <Screen
      {...titles}
      footer={
        <>
          {problems ?? <Notice title={draft.error} />}
          <Button label={saveLabel} busy={draft.busy} onPress={draft.submit} />
        </>
      }
    >
      {earlier && (
        <Notice
          tone="primary"
          icon="history"
          title="Your unsaved draft is back"
          detail="Tap to discard it and start again."
          onPress={() => setEarlier('asking')}
        />
      )}
      {children}
      {earlier === 'asking' && (
        <Dialog
          icon="trash-can-outline"
          tone="bad"
          title="Discard this draft?"
          message="What you typed here will be lost."
          onDismiss={keep}
        >
          <Button
            tone="bad"
            label="Discard draft"
            onPress={() => {
              draft.discard();
              setEarlier(null);
            }}
          />
          <Button variant="plain" label="Keep it" onPress={keep} />
        </Dialog>
      )}
    </Screen>
  );
}
