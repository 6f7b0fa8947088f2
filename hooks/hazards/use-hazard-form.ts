import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { hazardChanges, hazardForm, type FilledHazard } from '@/domain/hazards/form';
import { namesIn } from '@/domain/hazards/notice';
import { sightingOf } from '@/domain/places/placed';
import type { Encampment, Incident } from '@/domain/records/places';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
import { newId } from '@/services/ids';
import type { Store } from '@/services/sync/store';

/** The camp's name, and those of the people linked to it through incidents. */
function namesAround(place: Encampment | Incident, { encampments, incidents, clients }: Store) {
  const campId = 'typeId' in place ? place.encampmentId : place.id;
  const linked = incidents
    .all()
    .filter(({ id, encampmentId }) => id === place.id || (campId && encampmentId === campId));
  const people = linked.flatMap(({ clientIds }) => clientIds).flatMap((id) => clients.get(id) ?? []);
  return [encampments.get(campId ?? '')?.name ?? '', ...people.flatMap(({ firstName, alias }) => [firstName, alias])];
}

/** A report is filled in, previewed and only then saved. */
export function useHazardForm(place: Encampment | Incident) {
  const go = useGo();
  const toast = useToast();
  const navigation = useNavigation();
  const { outbox, store } = useWorkspace();
  const [preview, setPreview] = useState<{ report: FilledHazard; names: string[] } | null>(null);
  const [previewed, setPreviewed] = useState(false);
  if (preview && !previewed) setPreviewed(true);
  const seenAt =
    'typeId' in place ? { incidentId: place.id, encampmentId: null } : { incidentId: null, encampmentId: place.id };

  const draft = useDraftForm({
    key: `hazard/${place.id}`,
    schema: hazardForm,
    initial: { type: '', description: '', photos: [], position: sightingOf(place), providerIds: [] },
    async save(report) {
      const id = newId();
      await outbox.save(...hazardChanges(id, report, seenAt));
      go.replace('Hazard', { id });
    },
  });

  // Back from the preview returns to the fields.
  usePreventRemove(preview !== null, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? setPreview(null) : navigation.dispatch(action),
  );

  const show = (report: FilledHazard) =>
    setPreview({ report, names: namesIn(report.description, namesAround(place, store)) });
  // The field at fault may be scrolled out of sight.
  const pointOut = (errors: FieldErrors) => toast({ tone: 'info', message: String(Object.values(errors)[0]?.message) });
  return {
    ...draft,
    restored: draft.restored && !previewed,
    preview,
    openPreview: () => draft.form.handleSubmit(show, pointOut)(),
    closePreview: () => setPreview(null),
  };
}

export type HazardForm = ReturnType<typeof useHazardForm>;
