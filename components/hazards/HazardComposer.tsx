import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { Encampment, Incident } from '@/domain/records/places';
import { useHazardForm } from '@/hooks/hazards/use-hazard-form';
import { HazardFields } from './HazardFields';
import { HazardPreview } from './HazardPreview';

export function HazardComposer({ place }: { place: Encampment | Incident }) {
  const { control, preview, openPreview, closePreview, submit, busy, error } = useHazardForm(place);
  const footer = preview ? (
    <>
      <Notice title={error} />
      <ButtonRow>
        <Button label="Edit" icon="pencil-outline" variant="outlined" onPress={closePreview} />
        <Button label="Send" icon="send" busy={busy} onPress={submit} />
      </ButtonRow>
    </>
  ) : (
    <Button label="Preview report" icon="eye-outline" onPress={openPreview} />
  );
  const title = preview ? 'Check and send' : 'Report hazard';
  return (
    // Each step starts at its top.
    <Screen key={title} title={title} subtitle={preview ? undefined : place.name} footer={footer}>
      {preview ? <HazardPreview {...preview} /> : <HazardFields control={control} />}
    </Screen>
  );
}
