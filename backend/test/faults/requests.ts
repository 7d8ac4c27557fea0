import { randomUUID } from 'node:crypto';

export const UPLOAD_PATH = '/steps/2026-03-10';

export function createDayUpload(steps, revision) {
  return {
    startsAt: '2026-03-10T00:00:00.000Z',
    endsAt: '2026-03-11T00:00:00.000Z',
    goal: 7000,
    steps,
    installationId: 'phone',
    source: 'health',
    revision,
  };
}

export function createEncouragement(pairingId) {
  return { id: randomUUID(), pairingId, kind: 'cheer', utcOffsetMinutes: 0 };
}

export async function listStepCounts(user) {
  const response = await user.client.get('/steps').expect(200);
  return response.body.days.map((day) => day.steps);
}

export async function listEncouragementIds(user) {
  const response = await user.client.get('/encouragements?utcOffsetMinutes=0').expect(200);
  return response.body.encouragements.map((encouragement) => encouragement.id);
}
