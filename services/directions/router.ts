import type { Route, StraightLine, Trip } from '@/domain/directions/route';

export interface Router {
  /** It never fails: where no street route can be had, it gives the straight line and the reason. */
  plan(trip: Trip): Promise<Route | StraightLine>;
}
