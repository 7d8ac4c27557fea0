import type { AppContext } from './AppContext.js';
import { deleteExpiredSignInCodes } from './auth/queries.js';
import { recheckDueSubscriptions } from './entitlements/subscriptions.js';
import { sweepLocations } from './location/expiry.js';
import { sweepPairings } from './pairings/service.js';

function sweepSignInCodes({ pool, clock }: AppContext): Promise<void> {
  return deleteExpiredSignInCodes(pool, clock.getDate());
}

/** Every process runs these, so each must be safe to run concurrently. */
export const sweeps = [recheckDueSubscriptions, sweepLocations, sweepSignInCodes, sweepPairings];

/**
 * Runs each sweep on an interval, independently, so that a slow store delays no location deletion.
 * Returns a function that stops the interval.
 */
export function scheduleSweeps(context: AppContext): () => void {
  const runningSweeps = new Set<unknown>();
  const timer = setInterval(() => {
    for (const sweep of sweeps.filter((candidate) => !runningSweeps.has(candidate))) {
      runningSweeps.add(sweep);
      context.tasks.enqueue(sweep.name, () =>
        sweep(context).finally(() => runningSweeps.delete(sweep)),
      );
    }
  }, context.settings.sweepIntervalMs);
  return () => clearInterval(timer);
}
