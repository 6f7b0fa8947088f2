import { toRecord } from '@/domain/sync/wire';
import { Replica } from '@/services/sync/replica';
import { createTables } from '@/services/sync/store';
import { memoryDevice } from '@/tests/support/memory-device';

const TOMBSTONE = { id: 'rosa', deleted: true, updatedAt: 20 };
const rosaAt = (updatedAt: number) => toRecord('clients', 'rosa', { firstName: 'Rosa', updatedAt });

let store;
let replica;

beforeEach(() => {
  store = createTables();
  replica = new Replica(store, memoryDevice().files);
  return replica.loaded;
});
afterEach(() => replica.close());

test('an erasure is announced even if the client was never held, as after a log out', () => {
  const listener = jest.fn();
  replica.onErased(listener);
  replica.receive('clients', [TOMBSTONE]);
  expect(listener.mock.calls).toEqual([[[{ kind: 'clients', id: 'rosa' }]]]);
});

test('a slow page does not bring an erased client back, though a later version does', () => {
  replica.receive('clients', [TOMBSTONE]);
  replica.receive('clients', [rosaAt(10)]);
  expect(store.clients.all()).toEqual([]);
  replica.receive('clients', [rosaAt(30)]);
  expect(store.clients.all()).toEqual([rosaAt(30)]);
});

test('a removed template is dropped but not announced, so drafts of its answers stay', () => {
  const listener = jest.fn();
  replica.onErased(listener);
  replica.receive('assessmentTemplates', [{ id: 'intake', updatedAt: 10 }]);
  replica.receive('assessmentTemplates', [{ id: 'intake', deleted: true, updatedAt: 20 }]);
  expect(store.assessmentTemplates.all()).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});
