import { useEffect, useState } from 'react';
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
  const { control, preview, openPreview, closePreview, submit, busy, error } = useHazardForm(place);
  const footer = (
    <>
      <Notice title={error} />
      {preview ? (
        <ButtonRow>
          <Button label="Edit" icon="pencil-outline" variant="outlined" onPress={closePreview} />
          <SendButton busy={busy} onPress={submit} />
        </ButtonRow>
      ) : (
        <Button label="Preview report" icon="eye-outline" onPress={openPreview} />
      )}
    </>
  );
  const title = preview ? 'Check and send' : 'Report hazard';
  return (
    // Each step starts at its top.
    <Screen key={title} title={title} subtitle={preview ? undefined : place.name} footer={footer}>
      {preview ? <HazardPreview {...preview} /> : <HazardFields control={control} />}
    </Screen>
  );
}
