import { addDaysToDate } from '../../src/dates.js';
import { START_TIME } from './useTestServer.js';

export const START_DATE = START_TIME.slice(0, 10);

let lastRevision = 0;

/** Returns a UTC day whose revision is higher than that of every day created before. */
export function createDay(date, steps, overrides = {}) {
  lastRevision += 1;
  return {
    date,
    startsAt: `${date}T00:00:00.000Z`,
    endsAt: `${addDaysToDate(date, 1)}T00:00:00.000Z`,
    goal: 7000,
    steps,
    installationId: 'first-installation',
    source: 'health',
    revision: lastRevision,
    ...overrides,
  };
}

export function createDays(firstDate, stepCounts, overrides = {}) {
  return stepCounts.map((steps, index) =>
    createDay(addDaysToDate(firstDate, index), steps, overrides),
  );
}

export function uploadDay(user, { date, ...day }) {
  return user.client.put(`/steps/${date}`).send(day).expect(200);
}

export function uploadDays(user, days) {
  return user.client.put('/steps').send({ days }).expect(200);
}

export async function listDays(user) {
  const response = await user.client.get('/steps').expect(200);
  return response.body.days;
}

export async function getPartnerView(viewer) {
  const response = await viewer.client.get('/partner').expect(200);
  return response.body;
}
