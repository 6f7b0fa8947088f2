import { upperFirst } from 'es-toolkit';
import type { MemoryRegion } from '@/dev/sample/memory-region';
import { TOWN_CENTRE } from '@/dev/sample/town';
import { channelOf } from '@/domain/records/chat';

export const HERE = { ...TOWN_CENTRE, accuracy: 8 };

export const clientNamed = (firstName: string) => ({ firstName, alias: '', birthYear: null, description: '' });

// Each is named after its id, and belongs to TEAM.worker unless `by` says otherwise.
const adder =
  (kind, defaults) =>
  (region: MemoryRegion, id: string, { by = 'wren', ...fields } = {}) =>
    region.create(kind, id, { ...defaults(id), ...fields }, by, Date.now());

const place = (id) => ({ ...HERE, name: upperFirst(id), description: '' });

export const addClient = adder('clients', (id) => clientNamed(upperFirst(id)));
export const addCamp = adder('encampments', place);
export const addIncident = adder('incidents', (id) => ({
  ...place(id),
  typeId: 'medical',
  chatChannel: channelOf('incidents', id),
}));
