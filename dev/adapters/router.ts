import { createRouter as createRealRouter } from '@/adapters/router';
import { follow } from '@/dev/streets/pretend-walk';
import { layCourse } from '@/domain/directions/course';

/** The real router, which also tells the pretend walk where to go. */
export const createRouter: typeof createRealRouter = (workspace) => ({
  async plan(trip) {
    const plan = await createRealRouter(workspace).plan(trip);
    follow(layCourse(trip.from, 'steps' in plan ? plan : { steps: [] }, trip.to));
    return plan;
  },
});
