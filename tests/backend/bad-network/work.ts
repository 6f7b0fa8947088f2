import { photoChanges } from '@/domain/media/staged-photos';
import { MEMBER_ACTIONS } from '@/domain/placement/actions';
import { channelOf } from '@/domain/records/chat';
import { Refusal } from '@/domain/refusal';
import { isOpenState } from '@/domain/stays';
import { creation, edit } from '@/domain/sync/changes';
import { sendMessage } from '@/services/chat/chat';
import { stagePhoto } from '@/services/media/staging';
import { performAction } from '@/services/placement/perform';
import { clientNamed, HERE } from '@/tests/support/records';

export const CHANNEL = channelOf('incidents', 'flood');
export const SHELTERS = { small: 3, large: 12 };

/** The things that a worker does. Each carries a `mark` of its own, so that it can be counted afterwards. */
export function workOf({ pick }, jpeg: Uint8Array) {
  const log = { saved: [], edits: [], actions: [] };
  const someId = ({ store }, kind) => pick(store[kind].all()).id;

  const creating = (kind, fields) => async (workspace, mark) => {
    await workspace.outbox.save(creation(kind, mark, fields(workspace, mark)));
    return { kind, mark };
  };

  const saves = {
    client: creating('clients', (_, mark) => clientNamed(mark)),
    camp: creating('encampments', (_, name) => ({ ...HERE, name, description: '' })),
    note: creating('notes', (workspace, body) => ({ clientId: someId(workspace, 'clients'), body })),
    encounter: creating('encounters', (workspace, mark) => ({
      ...HERE,
      clientId: someId(workspace, 'clients'),
      at: workspace.clock.now(),
      note: mark,
      chatChannel: channelOf('encounters', mark),
    })),
    async message(workspace, mark) {
      await sendMessage(workspace, CHANNEL, mark);
      return { kind: 'messages', mark };
    },
    async photo(workspace, key) {
      await workspace.outbox.save(
        ...photoChanges([await stagePhoto(workspace, jpeg, { key })], 'encampments', someId(workspace, 'encampments')),
      );
      return { kind: 'photos', mark: key };
    },
  };

  async function rename({ store, outbox, userId }, alias) {
    const client = pick(
      store.clients
        .all()
        .filter(({ ownerId }) => ownerId === userId)
        .slice(0, 3),
    );
    await outbox.save(edit('clients', client, { alias }));
    log.edits.push(outbox.all().at(-1));
  }

  // Not awaited: the signal must be able to fail, and the app to die, while an action is under way.
  function place(workspace) {
    const open = pick(workspace.store.reservations.all().filter(({ state }) => isOpenState(state)));
    const next =
      open?.state === 'requested'
        ? ['approveReservation', 'cancelReservation']
        : ['extendReservation', 'releaseReservation', 'moveReservation'];
    const isOffered = (action) => workspace.account.getState().user.canAssign || MEMBER_ACTIONS.includes(action);
    const name = pick(['assignReservation', 'requestReservation', ...(open ? next : [])].filter(isOffered));
    const input = {
      inventoryId: pick(Object.keys(SHELTERS)),
      ...(next.includes(name) ? { reservationId: open.id } : { clientId: someId(workspace, 'clients') }),
    };
    performAction(workspace, name, input).then(
      (result) => log.actions.push({ outcome: 'done', result }),
      (error) => log.actions.push({ outcome: error instanceof Refusal ? error.reason : 'fault', error }),
    );
  }

  const saving = (name) => async (workspace, mark) =>
    void log.saved.push({ ...(await saves[name](workspace, mark)), userId: workspace.userId });
  const chores = [
    ...'client camp note note note encounter message message photo'.split(' ').map(saving),
    rename,
    place,
    place,
  ];
  return { log, doSomething: (workspace, mark: string) => pick(chores)(workspace, mark) };
}
