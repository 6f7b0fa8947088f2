import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useWorkspace } from '@/context/session';
import { assessmentLines, progressOf, type AssessmentLine } from '@/domain/clients/assessments';
import { counted } from '@/domain/format';
import type { Assessment } from '@/domain/records/people';
import { QUERIES } from '@/domain/sync/queries';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useQuery } from '@/hooks/use-query';
import { useRecords, useStaffName } from '@/hooks/use-records';
import { unfiled } from '@/services/casework/sitting';
import type { Local } from '@/services/sync/table';
import type { TabProps } from './props';

const HEADINGS: Record<AssessmentLine['group'], string> = {
  drafts: 'In progress',
  templates: 'Templates',
  earlier: 'Earlier',
};

function AssessmentRow({ title, assessment }: { title: string; assessment: Local<Assessment> }) {
  const { id, clientId, questions, answers, completedAt, ownerId, sync } = assessment;
  const go = useGo();
  const format = useFormat();
  const workspace = useWorkspace();
  const author = useStaffName(assessment.createdBy);
  const shared = {
    title,
    trailing: sync && <SyncBadge sync={sync} />,
    onPress: () => go.to('Assessment', { clientId, id }),
  };
  if (completedAt !== null) {
    return (
      <Row
        {...shared}
        stripe="good"
        tone="good"
        icon="check-circle"
        detail={`Completed ${format.date(format.dateOf(completedAt))} · ${author}`}
      />
    );
  }
  const mine = ownerId === workspace.userId;
  const { label, share } = progressOf(questions, { ...answers, ...(mine && unfiled(workspace, assessment)) });
  return (
    <Row
      {...shared}
      stripe="waiting"
      tone="waiting"
      icon="progress-pencil"
      detail={`${mine ? 'Your draft' : author} · ${label}`}
    >
      <Meter share={share} tone="waiting" />
    </Row>
  );
}

export function AssessmentsTab({ client: { id: clientId, completedAssessmentIds }, header }: TabProps) {
  const go = useGo();
  const assessments = useQuery(QUERIES.assessmentsOf(clientId));
  const { records, status } = assessments;
  const lines = assessmentLines(useRecords('assessmentTemplates'), records, useWorkspace().userId);
  // A template must not look untouched merely because its assessment has not been fetched.
  const unseen =
    status === 'live' ? 0 : completedAssessmentIds.filter((id) => !records.some((held) => held.id === id)).length;
  return (
    <List
      items={unseen > 0 && status === 'loading' ? [] : lines}
      source={assessments}
      header={
        <>
          {header}
          {unseen > 0 && status === 'offline' && (
            <Notice
              tone="waiting"
              title={`${counted(unseen, 'completed assessment is', 'completed assessments are')} not on this phone`}
              detail="Connect to see which."
            />
          )}
        </>
      }
      empty={{
        icon: 'clipboard-text-outline',
        title: 'No templates yet',
        message: 'Ask your administrator to add an assessment template.',
      }}
      sectionOf={({ group }) => ({ title: HEADINGS[group] })}
      renderItem={({ title, questions, assessment, templateId }) =>
        assessment ? (
          <AssessmentRow title={title} assessment={assessment} />
        ) : (
          <Row
            stripe="primary"
            icon="clipboard-text-outline"
            title={title}
            detail={counted(questions.length, 'question')}
            trailing={<Badge label="Start" />}
            onPress={() => go.to('Assessment', { clientId, templateId })}
          />
        )
      }
    />
  );
}
