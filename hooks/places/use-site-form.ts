import { useState } from 'react';
import { useWorkspace } from '@/context/session';
import type { Change } from '@/domain/changes';
import { sightingOf } from '@/domain/placed';
import type { FieldsOf, Records } from '@/domain/records';
import { SITE_FORMS, type SiteKind } from '@/domain/site-forms';
import { photoChanges } from '@/domain/staged-photos';
import { SCREEN_OF } from '@/constants/routes';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { newId } from '@/services/ids';

/** `opened` is the record as it was when the form opened, or nothing for a new one. */
type ToChange<T> = (id: string, fields: FieldsOf<'encampments'>, opened: T | undefined) => Change;

/** The form of a camp or an incident. A new one is saved with its photos, and then opened. */
export function useSiteForm<K extends SiteKind>(kind: K, editedId: string | undefined, change: ToChange<Records[K]>) {
  const go = useGo();
  const { outbox } = useWorkspace();
  const [opened] = useState(useRecord(kind, editedId));
  const form = useDraftForm({
    key: `${kind}/${opened?.id ?? 'new'}`,
    schema: SITE_FORMS[kind as SiteKind],
    initial: {
      name: opened?.name ?? '',
      description: opened?.description ?? '',
      position: opened ? sightingOf(opened) : null,
      photos: [],
    },
    async save({ position, photos, ...words }) {
      const id = opened?.id ?? newId();
      await outbox.save(change(id, { ...words, ...position }, opened), ...photoChanges(photos, kind, id));
      if (opened) go.back();
      else go.replace(SCREEN_OF[kind as SiteKind], { id });
    },
  });
  return { ...form, kind: kind as SiteKind, isNew: !opened };
}

export type SiteFormState = ReturnType<typeof useSiteForm>;
