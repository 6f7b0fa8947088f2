import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChooseOne } from '@/components/ui/Choices';
import { RELEASE_WORDS } from '@/domain/placement/stay-words';
import { RELEASE_REASONS, type ReleaseReason } from '@/domain/records/shelter';
import { PartyScopePicker } from './PartyScopePicker';

const REASONS = RELEASE_REASONS.map((value) => ({ value, label: RELEASE_WORDS[value] }));

interface Props {
  inParty: boolean;
  busy: boolean;
  onRelease(reason: ReleaseReason, wholeParty: boolean): void;
}

export function ReleaseForm({ inParty, busy, onRelease }: Props) {
  const [reason, setReason] = useState<ReleaseReason>();
  const [wholeParty, setWholeParty] = useState(false);
  const [tried, setTried] = useState(false);
  return (
    <>
      <ChooseOne
        label="Reason"
        hint="It becomes free for someone else at once."
        error={tried && !reason ? 'Choose a reason' : undefined}
        options={REASONS}
        value={reason}
        onChange={setReason}
      />
      {inParty && <PartyScopePicker wholeParty={wholeParty} onChange={setWholeParty} />}
      <Button
        label="Release now"
        tone="bad"
        busy={busy}
        onPress={() => (reason ? onRelease(reason, wholeParty) : setTried(true))}
      />
    </>
  );
}
