import { LOGINS } from '@/dev/logins';
import { TEST_REGION } from '@/dev/sample/environments';
import { bareRegion } from '@/dev/sample/river-county';
import { daily } from '@/dev/sample/shelters';
import { availability } from '@/domain/inventory/capacity';
import { Refusal } from '@/domain/refusal';
import { addClient } from '@/tests/support/records';
import { at, ZONE } from '@/tests/support/week';

export const { worker, colleague, coordinator } = LOGINS;

/** Two shelters, `home` and `other`, and clients `a` to `f`, worked through the real rules. */
export function openDesk(home = {}, other = {}) {
  const usual = { capacity: 2, hours: daily('08:00', '20:00') };
  const region = bareRegion(TEST_REGION, {
    home: { name: 'Home', ...usual, ...home },
    other: { name: 'Other', ...usual, ...other },
  });
  for (const id of 'abcdef') addClient(region, id);
  const act = (when, action, input, by = coordinator) => region.act(by, at(when), action, input);
  const placing =
    (action, by) =>
    (when, clientId, more = {}) => ({
      reservationId: act(when, action, { clientId, inventoryId: 'home', ...more }, by).reservationId,
    });

  return {
    region,
    act,
    assign: placing('assignReservation', coordinator),
    request: placing('requestReservation', worker),
    read: ({ reservationId }) => region.get('reservations', reservationId),
    units: (when, id = 'home') => availability(region.get('inventory', id), at(when), ZONE),
    /** The refusal that the work ends in, having checked that it wrote nothing. */
    refusal(work) {
      const stored = () => [...region.documents].filter(([, content]) => content);
      const before = stored();
      try {
        work();
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        expect(stored()).toEqual(before);
        return { reason: error.reason, message: error.message, ...error.facts };
      }
      throw new Error('It was not refused');
    },
  };
}
