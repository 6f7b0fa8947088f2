import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Rows } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { entryFor, progressOf } from '@/domain/clients/assessments';
import { clientName, type Assessment, type Client } from '@/domain/records/people';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useRecord, useStaffName } from '@/hooks/use-records';
import type { Local } from '@/services/sync/table';

/** A completed assessment, or a colleague's draft, read from its own copy of the questions. */
export function AssessmentAnswers({ client, assessment }: { client: Client; assessment: Local<Assessment> }) {
  const { title, questions, answers, completedAt, templateId, sync } = assessment;
  const go = useGo();
  const format = useFormat();
  const by = `By ${useStaffName(assessment.createdBy)}`;
  const template = useRecord('assessmentTemplates', templateId);
  return (
    <Screen
      title={title}
      subtitle={clientName(client)}
      actions={<SyncBadge sync={sync} />}
      footer={
        template && (
          <Button
            variant="outlined"
            icon="plus"
            label="Start a new one"
            onPress={() => go.replace('Assessment', { clientId: client.id, templateId })}
          />
        )
      }
    >
      {completedAt === null ? (
        <Notice
          tone="waiting"
          icon="progress-pencil"
          title={`Draft · ${progressOf(questions, answers).label}`}
          detail={by}
        />
      ) : (
        <Notice tone="good" icon="check-circle" title={`Completed · ${format.moment(completedAt)}`} detail={by} />
      )}
      <Rows>
        {questions.map((question, index) => {
          const answer = entryFor(answers, question);
          return (
            <Stack
              key={question.id}
              gap="hair"
              style={{ paddingVertical: SPACE.medium, paddingHorizontal: SPACE.large }}
            >
              <Text variant="secondary">{`${index + 1}. ${question.text}`}</Text>
              {answer === undefined ? (
                <Text colour="muted">Not answered</Text>
              ) : (
                <Text variant="strong">{String(answer)}</Text>
              )}
            </Stack>
          );
        })}
      </Rows>
    </Screen>
  );
}
