import { crowFlight, NO_ROUTE, type NoRoute, type Route } from '@/domain/directions/route';
import { Refusal } from '@/domain/refusal';
import type { Router } from '@/services/directions/router';
import type { Workspace } from '@/services/workspace';

const reasonOf = (error: unknown) =>
  error instanceof Refusal && error.reason in NO_ROUTE ? (error.reason as NoRoute) : 'unreachable';

export const createRouter = ({ server, connection }: Workspace): Router => ({
  async plan(trip) {
    const straight = (why: NoRoute) => ({ why, ...crowFlight(trip.from, trip.to) });
    if (!connection.isOnline()) return straight('offline');
    return server.call<Route>('findRoute', trip).catch((error) => straight(reasonOf(error)));
  },
});
