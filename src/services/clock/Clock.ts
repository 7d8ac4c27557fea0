export interface Clock {
  /** Returns the wall-clock time in epoch milliseconds. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };
