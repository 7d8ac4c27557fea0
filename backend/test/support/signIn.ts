/** Returns the code, the link and the link's token from the email that the server sends. */
export async function requestEmailCode(server, email) {
  await server.anonymous.post('/auth/email').send({ email }).expect(204);
  const { text } = server.emails.at(-1);
  const link = new URL(text.match(/https:\S+/)[0]);
  return { code: text.match(/\d{6}/)[0], link, token: link.searchParams.get('token') };
}

export function verifyEmailCode(server, email, code) {
  return server.anonymous.post('/auth/verify').send({ method: 'email', email, code });
}

/** Returns `{token, account}`. */
export async function signIn(server, email) {
  const { code } = await requestEmailCode(server, email);
  const response = await verifyEmailCode(server, email, code).expect(200);
  return response.body;
}
