import { useState } from 'react';
import type { Routes } from '@/constants/routes';
import { useWorkspace } from '@/context/session';
import { ownDraft } from '@/domain/clients/assessments';
import { QUERIES } from '@/domain/sync/queries';
import { useQuery } from '@/hooks/use-query';
import { useRecord } from '@/hooks/use-records';
import type { Paper } from '@/services/casework/sitting';
import { newId } from '@/services/ids';

/** What a link leads to: `paper` for this user to fill in, or else a `record` to read. */
export function useAssessment({ clientId, id, templateId }: Routes['Assessment']) {
  const { userId } = useWorkspace();
  const source = useQuery(QUERIES.assessmentsOf(clientId));
  const template = useRecord('assessmentTemplates', templateId);
  const [heldId, hold] = useState(() => id ?? newId());
  const record = source.records.find((other) => other.id === heldId) ?? ownDraft(source.records, templateId, userId);
  // Once found, a draft stays the one on screen, also when it is completed.
  if (record && record.id !== heldId) hold(record.id);

  const blank = template && { ...template, id: heldId, clientId, templateId: template.id };
  const readOnly = record && (record.state === 'completed' || record.ownerId !== userId);
  const paper: Paper | undefined = readOnly ? undefined : (record ?? blank);
  return { paper, record, source };
}
