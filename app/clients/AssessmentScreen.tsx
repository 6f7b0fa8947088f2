import { AssessmentAnswers } from '@/components/casework/AssessmentAnswers';
import { AssessmentForm } from '@/components/casework/AssessmentForm';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Unavailable } from '@/components/ui/Unavailable';
import type { ScreenProps } from '@/constants/routes';
import { useAssessment } from '@/hooks/clients/use-assessment';
import { useRecord } from '@/hooks/use-records';

export function AssessmentScreen({ route: { params } }: ScreenProps<'Assessment'>) {
  const client = useRecord('clients', params.clientId);
  const { paper, record, source } = useAssessment(params);
  if (!client) return <MissingRecord kind="clients" />;
  if (paper) return <AssessmentForm key={paper.id} client={client} paper={paper} />;
  if (record) return <AssessmentAnswers client={client} assessment={record} />;
  return <Unavailable title="Assessment" reason="This assessment is no longer on record" source={source} />;
}
