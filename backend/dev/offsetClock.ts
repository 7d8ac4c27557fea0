import type { Clock } from '../src/Clock.js';

/** A running clock that is `offsetMs` ahead of the system clock. */
export interface OffsetClock extends Clock {
  offsetMs: number;
}

export function createOffsetClock(): OffsetClock {
  const clock: OffsetClock = { offsetMs: 0, getDate: () => new Date(Date.now() + clock.offsetMs) };
  return clock;
}
