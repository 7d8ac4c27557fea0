import { randomUUID } from 'node:crypto';

export function sendEncouragement(sender, pairingId, overrides = {}) {
  return sender.client
    .post('/encouragements')
    .send({ id: randomUUID(), pairingId, kind: 'cheer', utcOffsetMinutes: 0, ...overrides });
}

export async function getEncouragementPage(user, query = {}) {
  const response = await user.client
    .get('/encouragements')
    .query({ utcOffsetMinutes: 0, ...query })
    .expect(200);
  return response.body;
}
