import { useState } from 'react';
import { TIMINGS } from '@/constants/timings';
import { useWorkspace } from '@/context/session';
import { useToast } from '@/context/toast';
import { changedFields, compareEdits, draftOf, itemForm } from '@/domain/inventory/editing';
import { describeField, type FieldName } from '@/domain/inventory/facts';
import type { InventoryFields, InventoryItem } from '@/domain/records/shelter';
import { Refusal } from '@/domain/refusal';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormat } from '@/hooks/use-format';
import { useGo } from '@/hooks/use-go';
import { useIsShowing } from '@/hooks/use-is-showing';
import { newId } from '@/services/ids';
import { newerCopy } from '@/services/inventory/newer-copy';
import { performAction } from '@/services/placement/perform';

export function useItemForm(item: InventoryItem | undefined) {
  const workspace = useWorkspace();
  const go = useGo();
  const isShowing = useIsShowing();
  const toast = useToast();
  const { clock } = useFormat();
  const [{ opened, inventoryId }] = useState(() => ({ opened: item, inventoryId: item?.id ?? newId() }));
  // The version that this edit is made against.
  const [base, setBase] = useState(item);
  const rev = base?.rev ?? null;
  const [stale, setStale] = useState(false);
  const [draftChecked, setDraftChecked] = useState(false);

  const draft = useDraftForm({
    key: `inventory/${item?.id ?? 'new'}`,
    schema: itemForm,
    initial: draftOf(item),
    save: (values, _, overtaken): Promise<void> => save(values, overtaken as FieldName[]),
  });

  function showClashes(latest: InventoryItem, names: FieldName[]) {
    for (const name of names) {
      draft.form.setError(name, { message: `Someone else set this to: ${describeField(latest, name, clock)}` });
    }
    setStale(true);
  }

  /** Brings a colleague's edit into the form around what was typed, so that the next Save goes through. */
  function catchUp(latest: InventoryItem) {
    const { adopted, clashing } = compareEdits(draftOf(base), draft.form.getValues(), latest);
    for (const name of adopted) draft.form.setValue(name, latest[name]);
    showClashes(latest, clashing);
    setBase(latest);
  }

  async function point(error: unknown) {
    if (!(error instanceof Refusal)) throw error;
    if (error.reason === 'stale') catchUp(await newerCopy(workspace, inventoryId, rev, TIMINGS.request));
    if (error.facts.field) draft.form.setError(error.facts.field as FieldName, { message: error.message });
    throw error;
  }

  async function save(values: InventoryFields, overtaken: FieldName[]) {
    setStale(false);
    setDraftChecked(true);
    if (base && overtaken.length > 0 && !draftChecked) {
      showClashes(base, overtaken);
      throw new Refusal('stale', 'Someone else changed this since you began your draft');
    }
    const fields = base ? changedFields(base, values) : values;
    if (Object.keys(fields).length === 0) return go.back();
    await performAction(workspace, 'saveInventory', { inventoryId, rev, fields }).catch(point);
    const saved = await newerCopy(workspace, inventoryId, rev, TIMINGS.slowRequest).catch(() => null);
    toast({ message: item ? 'Changes saved' : 'Added to inventory' });
    if (!isShowing()) return;
    if (saved && !item) go.replace('InventoryItem', { id: inventoryId });
    else go.back();
  }

  function discard() {
    draft.discard();
    setBase(opened);
  }

  return { ...draft, stale, discard };
}
