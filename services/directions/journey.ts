import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasArrived, hasStrayed, layCourse, locate, type Course } from '@/domain/directions/course';
import { ARRIVED, guideAlong, guideStraight, type Guidance } from '@/domain/directions/guidance';
import type { NoRoute, Trip } from '@/domain/directions/route';
import { metresBetween } from '@/domain/map/geo';
import type { Position, Sighting } from '@/domain/records/fields';
import type { Router } from './router';

/** A single wild fix has corrected itself within this many milliseconds. */
const SETTLE = 3_000;
const BETWEEN_REQUESTS = 10_000;
/** How many metres to travel, after each kind of refusal, before asking again could help. */
const RETRY_AFTER: Record<NoRoute, number> = {
  offline: 0,
  unreachable: 0,
  'no-way': 50,
  'outside-streets': 250,
  'too-far': 5_000,
  'no-streets': Infinity,
};

export interface JourneyState {
  /** A NoRoute is the reason why the guidance is a straight line. */
  stage: 'finding' | 'following' | 'rerouting' | 'arrived' | NoRoute;
  guidance: Guidance | null;
}

/** Guides one traveller to one place, and decides when a new route is worth asking for. */
export function createJourney(
  router: Router,
  network: Pick<StoreApi<{ online: boolean }>, 'getState' | 'subscribe'>,
  { to, mode }: Omit<Trip, 'from'>,
) {
  const state = createStore<JourneyState>(() => ({ stage: 'finding', guidance: null }));
  let here: Sighting | null = null;
  let course: Course | null = null;
  let refusal: { why: NoRoute; at: Position } | null = null;
  let along = 0;
  let asking = false;
  let askedAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function ask() {
    timer = undefined;
    if (!here) return;
    const from = { lat: here.lat, lng: here.lng };
    asking = true;
    askedAt = performance.now();
    const plan = await router.plan({ from, to, mode });
    asking = false;
    along = 0;
    course = 'steps' in plan ? layCourse(from, plan, to) : null;
    refusal = 'why' in plan ? { why: plan.why, at: from } : null;
    update();
  }

  function assess(fix: Sighting): JourneyState & { wanted?: boolean } {
    if (hasArrived(fix, to, state.getState().stage === 'arrived')) return { stage: 'arrived', guidance: ARRIVED };
    if (!network.getState().online) return { stage: 'offline', guidance: guideStraight(fix, to) };
    if (!course) {
      const wanted = !refusal || metresBetween(fix, refusal.at) >= RETRY_AFTER[refusal.why];
      return { stage: refusal?.why ?? 'finding', guidance: guideStraight(fix, to), wanted };
    }
    const progress = locate(course, fix, along);
    const wanted = hasStrayed(progress, fix);
    if (!wanted) along = progress.along;
    return { stage: wanted ? 'rerouting' : 'following', guidance: guideAlong(course, progress, fix), wanted };
  }

  function update() {
    const { wanted, ...next } = here ? assess(here) : { ...state.getState(), wanted: false };
    state.setState(next);
    if (!wanted) {
      clearTimeout(timer);
      timer = undefined;
    } else if (!asking) {
      timer ??= setTimeout(ask, Math.max(course ? SETTLE : 0, askedAt + BETWEEN_REQUESTS - performance.now()));
    }
  }

  /** With no position the journey rests, and keeps its route. */
  function moveTo(fix: Sighting | null) {
    here = fix;
    update();
  }

  return {
    state,
    moveTo,
    /** Follows the connection. Returns the way to stop. */
    start() {
      const unsubscribe = network.subscribe(update);
      return () => {
        unsubscribe();
        moveTo(null);
      };
    },
  };
}
