import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { progressOf } from '@/domain/clients/assessments';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useTask } from '@/hooks/use-task';
import { openSitting, type Paper } from '@/services/casework/sitting';
import { explain } from '@/services/failures';
import { successHaptic } from '@/services/haptics';

/** Fills in one assessment. Leaving the screen, in any way, files it as a draft. */
export function useSitting(opened: Paper) {
  const go = useGo();
  const toast = useToast();
  const workspace = useWorkspace();
  const [{ paper, sitting }] = useState(() => ({ paper: opened, sitting: openSitting(workspace, opened) }));
  const [tried, setTried] = useState(false);
  const filed = useRecord('assessments', paper.id)?.answers;
  const entered = { ...filed, ...useStore(sitting.entered) };
  const progress = progressOf(paper.questions, entered);

  const report = (failure: unknown) => toast({ tone: 'bad', message: explain(failure) });
  const leave = useEffectEvent(() => void sitting.file().catch(report));
  useEffect(() => () => leave(), []);

  const { run, busy, error } = useTask(
    async (how: 'file' | 'complete') => {
      await sitting[how]();
      if (how === 'complete') successHaptic();
      go.back();
    },
    { inline: true },
  );

  return {
    paper,
    entered,
    progress,
    /** Complete was tapped too soon, so the open questions are marked. */
    tried,
    busy,
    error,
    enter: sitting.enter,
    saveDraft: () => run('file'),
    complete: () => (progress.open.length > 0 ? setTried(true) : run('complete')),
  };
}
