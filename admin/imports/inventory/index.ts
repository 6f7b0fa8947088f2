import { partition, pick, sumBy } from 'es-toolkit';
import type { Importer } from '@/admin/imports/importer';
import { counted } from '@/domain/format';
import { inventoryFields } from '@/domain/records/shelter';
import { toRecord } from '@/domain/sync/wire';
import { HEADINGS, type Column } from './headings';
import { describeSeries, tellApart, type Shelter } from './namesakes';
import { listingReader } from './row';
import { withoutTotals } from './totals';

const SHOWN = ['name', 'capacity', 'hours', ...inventoryFields.keyof().options] as const;

const total = (items: Shelter[], noun: string, unit: string) =>
  items.length > 0 &&
  `${counted(items.length, noun)} with ${counted(
    sumBy(items, ({ fields }) => fields.capacity),
    unit,
  )}`;

export const importer: Importer<Column, Shelter> = {
  headings: HEADINGS,
  required: [['name'], ['capacity', 'rooms']],

  read(table) {
    if (table.header.labels.some((label) => /occupied/i.test(label))) {
      table.notes.add('Occupied beds are not read: every bed shows as free until it is filled in Roofward.');
    }
    const series = describeSeries(table);
    if (!series) return tellApart(table, withoutTotals(table, table.collect(listingReader(table))));
    table.problems.push({ row: table.header.index + 1, message: series });
    return [];
  },

  toJson: ({ id, fields }) => pick(toRecord('inventory', id, fields), SHOWN),
  toLine: ({ fields }) => [fields.name, fields.capacity, fields.confidential ? 'confidential' : ''],

  summarise(items) {
    const [others, shelters] = partition(items, ({ fields }) => fields.kind === 'other');
    return [total(shelters, 'shelter', 'bed'), total(others, 'other item', 'unit')].filter(Boolean).join(' and ');
  },

  store: async (...args) => (await import('./store')).storeInventory(...args),
};
