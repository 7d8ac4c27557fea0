import { snapToGrid } from '../../src/location/grid.js';
import { createFix } from '../support/location.js';

export const LEVEL_RANKS = { off: 0, approximate: 1, precise: 2 };

/**
 * An upper bound on what the partner may see, written without the server's consent rules.
 * A tap raises it at once. A downgrade lowers it when the server first acknowledges it.
 */
export function createConsentModel() {
  const model = { continuousRank: 0, strides: [], fixes: [] };

  const getMaxRank = () => Math.max(model.continuousRank, ...model.strides.map(({ rank }) => rank));
  const allowsLiveRoute = () => model.strides.some(({ rank, liveRoute }) => rank > 0 && liveRoute);

  return Object.assign(model, {
    /** Returns a fix in a grid cell of its own, so that a visible point identifies its fix. */
    addFix() {
      const fix = createFix({ latitude: 10.001234 + model.fixes.length / 50 });
      model.fixes.push({ fix, rank: getMaxRank(), isInLiveRoute: allowsLiveRoute() });
      return fix;
    },

    /** Lowers every fix to the current bound. No later upgrade raises a fix again. */
    limitFixes() {
      for (const entry of model.fixes) {
        entry.rank = Math.min(entry.rank, getMaxRank());
        entry.isInLiveRoute &&= allowsLiveRoute();
      }
    },

    limitAll(maxStrideRank) {
      model.continuousRank = 0;
      for (const stride of model.strides) {
        stride.rank = Math.min(stride.rank, maxStrideRank);
      }
    },

    /** Returns a description of each part of `location` that exceeds the bound. */
    listViolations({ state, point, liveRoutePoints }) {
      const violations = [];
      for (const visiblePoint of [point, ...liveRoutePoints].filter(Boolean)) {
        const cellLatitude = snapToGrid(visiblePoint).latitude;
        const entry = model.fixes.find(({ fix }) => snapToGrid(fix).latitude === cellLatitude);
        const level = visiblePoint.latitude === cellLatitude ? 'approximate' : 'precise';
        if (LEVEL_RANKS[level] > entry.rank) {
          violations.push(`${level} point exceeds rank ${entry.rank}`);
        }
        if (visiblePoint !== point && !entry.isInLiveRoute) {
          violations.push('live route point without liveRoute');
        }
      }
      if (state in LEVEL_RANKS && model.strides.some(({ isPaused }) => isPaused)) {
        violations.push(`state ${state} during a pause`);
      }
      return violations;
    },
  });
}
