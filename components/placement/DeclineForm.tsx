import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChooseOne } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { LIMITS } from '@/domain/limits';
import { requiredText } from '@/domain/records/fields';

const USUAL = ['Full tonight', 'Not eligible', 'Intake has closed', 'No longer needed'].map((label) => ({
  label,
  value: label,
}));
const schema = requiredText(LIMITS.reason, 'Choose or write a reason');

export function DeclineForm({ busy, onDecline }: { busy: boolean; onDecline(reason: string): void }) {
  const [reason, setReason] = useState('');
  const [tried, setTried] = useState(false);
  const { data, error } = schema.safeParse(reason);
  return (
    <>
      <ChooseOne label="Usual reasons" options={USUAL} value={reason} onChange={setReason} />
      <Field
        label="Reason"
        hint="The person who asked will see this."
        limit={LIMITS.reason}
        value={reason}
        onChangeText={setReason}
        error={tried ? error?.issues[0]?.message : undefined}
      />
      <Button
        label="Decline request"
        tone="bad"
        busy={busy}
        onPress={() => (data ? onDecline(data) : setTried(true))}
      />
    </>
  );
}
