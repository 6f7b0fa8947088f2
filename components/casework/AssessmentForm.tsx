import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChooseOne } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Inline, Stack } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { entryFor, obstacleTo, readAnswer } from '@/domain/clients/assessments';
import { clientName, type Client, type Question } from '@/domain/records/people';
import { useSitting } from '@/hooks/clients/use-sitting';
import type { Paper } from '@/services/casework/sitting';

interface QuestionProps {
  question: Question;
  number: number;
  value: string;
  required: boolean;
  onEnter(questionId: string, entry: string): void;
}

function QuestionCard({ question, number, value, required, onEnter }: QuestionProps) {
  const { id, kind, text, options } = question;
  const { answer, problem } = readAnswer(question, value);
  const shared = {
    value,
    label: `${number}. ${text}`,
    error: problem ?? (required && answer === undefined ? 'Not answered yet' : undefined),
  };
  const enter = (entry: string) => onEnter(id, entry);
  return (
    <Card>
      {kind === 'choice' && options?.length ? (
        <ChooseOne {...shared} options={options.map((label) => ({ label, value: label }))} onChange={enter} />
      ) : kind === 'number' ? (
        <Field {...shared} inputMode="decimal" placeholder="Number" onChangeText={enter} />
      ) : (
        <Field {...shared} multiline onChangeText={enter} style={{ minHeight: 76 }} />
      )}
    </Card>
  );
}

export function AssessmentForm({ client, paper: opened }: { client: Client; paper: Paper }) {
  const { paper, entered, progress, tried, busy, error, enter, saveDraft, complete } = useSitting(opened);
  const problem = error ?? (tried && obstacleTo(paper.questions, entered));
  return (
    <Screen
      title={paper.title}
      subtitle={clientName(client)}
      footer={
        <>
          {problem ? (
            <Notice title={problem} />
          ) : (
            <Inline gap="medium">
              <Stack fill>
                <Meter share={progress.share} tone={progress.share === 1 ? 'good' : 'primary'} />
              </Stack>
              <Text variant="label" colour="muted" aria-live="polite">
                {progress.label}
              </Text>
            </Inline>
          )}
          <ButtonRow>
            <Button variant="outlined" label="Finish later" onPress={saveDraft} />
            <Button icon="check" label="Complete" busy={busy} onPress={complete} />
          </ButtonRow>
        </>
      }
    >
      {paper.questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          question={question}
          number={index + 1}
          value={String(entryFor(entered, question) ?? '')}
          required={tried}
          onEnter={enter}
        />
      ))}
    </Screen>
  );
}
