import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { useWorkspace } from '@/context/session';
import { useGo } from '@/hooks/use-go';
import { useRecordName } from '@/hooks/use-record-name';
import { getDraftLink } from '@/services/draft-links';

function DraftRow({ draftKey }: { draftKey: string }) {
  const navigation = useGo();
  const { label, subject, destination } = getDraftLink(draftKey, useWorkspace().store);
  const subjectName = useRecordName(subject);
  // Tabs is the stack's root, so it is popped to and not pushed.
  const navigate = destination[0] === 'Tabs' ? navigation.backTo : navigation.to;
  return (
    <Row
      icon="progress-pencil"
      tone="waiting"
      title={label}
      detail={subjectName}
      onPress={() => navigate(...destination)}
    />
  );
}

export function DraftList({ draftKeys }: { draftKeys: string[] }) {
  return (
    <>
      <Section title="Drafts, not saved yet" aside={draftKeys.length} />
      <Rows>
        {draftKeys.map((draftKey) => (
          <DraftRow key={draftKey} draftKey={draftKey} />
        ))}
      </Rows>
    </>
  );
}
