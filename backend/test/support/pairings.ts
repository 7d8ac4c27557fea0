export async function createInvite(inviter) {
  const response = await inviter.client.post('/pairings').expect(200);
  return response.body;
}

export function joinPairing(invitee, inviteCode) {
  return invitee.client.post('/pairings/join').send({ inviteCode });
}

export async function getCurrentPairing(user) {
  const response = await user.client.get('/pairings/current').expect(200);
  return response.body.pairing;
}
