export interface Clock {
  getDate(): Date;
}

export const systemClock: Clock = { getDate: () => new Date() };
