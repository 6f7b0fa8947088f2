import { SCREEN_OF } from '@/constants/routes';
import { useWorkspace } from '@/context/session';
import { photoChanges } from '@/domain/media/staged-photos';
import { SITE_FORMS, type SiteKind } from '@/domain/places/forms';
import { sightingOf } from '@/domain/places/placed';
import type { FieldsOf, Records } from '@/domain/records';
import type { Change } from '@/domain/sync/changes';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
import { newId } from '@/services/ids';

type ToChange = (id: string, fields: FieldsOf<'encampments'>) => Change;

/** The form of a camp or an incident. With none `opened`, a new one is saved with its photos, and then shown. */
export function useSiteForm(kind: SiteKind, opened: Records[SiteKind] | undefined, change: ToChange) {
  const go = useGo();
  const { outbox } = useWorkspace();
  const form = useDraftForm({
    key: `${kind}/${opened?.id ?? 'new'}`,
    schema: SITE_FORMS[kind],
    initial: {
      name: opened?.name ?? '',
      description: opened?.description ?? '',
      position: opened ? sightingOf(opened) : null,
      photos: [],
    },
    async save({ position, photos, ...words }, checked) {
      const id = opened?.id ?? newId();
      await outbox.save(checked(change(id, { ...words, ...position })), ...photoChanges(photos, kind, id));
      if (opened) go.back();
      else go.replace(SCREEN_OF[kind], { id });
    },
  });
  return { ...form, kind, isNew: !opened };
}

export type SiteFormState = ReturnType<typeof useSiteForm>;
