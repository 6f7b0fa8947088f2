import { isEqual, partition, pick } from 'es-toolkit';
import { z } from 'zod';
import { DEFAULTS } from '@/domain/records/defaults';
import { DEFAULT_CHECK_OUT, inventoryFields, type InventoryFields } from '@/domain/records/shelter';
import { dialLink } from './dial';
import { FIELD_LABELS, type FieldName } from './facts';

export const FIELD_NAMES = Object.keys(FIELD_LABELS) as FieldName[];

/** What the editor holds. A new item has no capacity until one is typed. */
export type ItemDraft = Omit<InventoryFields, 'capacity'> & { capacity: number | null };

const BLANK = { ...DEFAULTS.inventory, name: '', capacity: null, checkOut: DEFAULT_CHECK_OUT.shelter_bed };

export const draftOf = (item: ItemDraft = BLANK): ItemDraft => pick(item, FIELD_NAMES);

const tidy = (draft: ItemDraft): unknown => ({
  ...draft,
  phone: draft.phone?.trim() || null,
  address: draft.address?.trim() || null,
  // A refuge's whereabouts never leave the phone, even if they were typed first.
  ...(draft.confidential && { address: null, position: null }),
});

export const itemForm = z
  .custom<ItemDraft>()
  .transform(tidy)
  .pipe(
    inventoryFields
      .extend({
        phone: inventoryFields.shape.phone.refine((phone) => !phone || dialLink(phone), 'Enter a number to call'),
      })
      .refine(({ minAge, maxAge }) => !(minAge !== null && maxAge !== null && minAge > maxAge), {
        error: 'The youngest age is above the oldest',
        path: ['minAge'],
        // So that one try shows every problem.
        when: () => true,
      }),
  );

const differences = (a: ItemDraft, b: ItemDraft) => FIELD_NAMES.filter((name) => !isEqual(a[name], b[name]));

/** An edit sends only what it changed. */
export const changedFields = (opened: ItemDraft, saved: InventoryFields) => pick(saved, differences(opened, saved));

/** Sorts a colleague's changes since `opened` into those that can be taken as they are, and those that `mine` contradicts. */
export function compareEdits(opened: ItemDraft, mine: ItemDraft, theirs: ItemDraft) {
  const typed = differences(opened, mine);
  const [shared, adopted] = partition(differences(opened, theirs), (name) => typed.includes(name));
  return { adopted, clashing: shared.filter((name) => !isEqual(mine[name], theirs[name])) };
}
