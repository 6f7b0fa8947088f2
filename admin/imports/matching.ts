import { createHash } from 'node:crypto';
import { isEqual } from 'es-toolkit';
import { keyOf } from '@/admin/table/cells';
import type { Fields } from '@/domain/records';
import type { Fate } from './importer';

/** The same name always gives the same id, so even two imports at once cannot add it twice. */
export const idFrom = (name: string) => createHash('sha256').update(keyOf(name)).digest('hex').slice(0, 16);

export function fateOf(stored: object | null | undefined, fields: object): Fate {
  if (!stored) return 'added';
  const same = Object.entries(fields).every(([name, value]) => isEqual((stored as Fields)[name], value));
  return same ? 'unchanged' : 'updated';
}
