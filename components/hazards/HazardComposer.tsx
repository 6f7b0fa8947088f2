import { useEffect, useState } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Encampment, Incident } from '@/domain/records/places';
import { useHazardForm } from '@/hooks/hazards/use-hazard-form';
import { HazardFields } from './HazardFields';
import { HazardPreview } from './HazardPreview';

const DOUBLE_TAP = 600;

/** It takes the place of Preview, so it waits out a double tap: a notice cannot be recalled. */
function SendButton(props: Pick<ButtonProps, 'busy' | 'onPress'>) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, []);
  return <Button label="Send" icon="send" disabled={!ready} {...props} />;
}

export function HazardComposer({ place }: { place: Encampment | Incident }) {
  const { preview, openPreview, closePreview, ...draft } = useHazardForm(place);
  if (!preview) {
    return (
      <FormScreen
        title="Report hazard"
        subtitle={place.name}
        saveLabel="Preview report"
        draft={{ ...draft, submit: openPreview }}
      >
        <HazardFields control={draft.control} />
      </FormScreen>
    );
  }
  return (
    <Screen
      title="Check and send"
      footer={
        <>
          <Notice title={draft.error} />
          <ButtonRow>
            <Button label="Edit" icon="pencil-outline" variant="outlined" onPress={closePreview} />
            <SendButton busy={draft.busy} onPress={draft.submit} />
          </ButtonRow>
        </>
      }
    >
      <HazardPreview {...preview} />
    </Screen>
  );
}
