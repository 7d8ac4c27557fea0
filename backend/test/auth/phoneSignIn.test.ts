import { describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { useTestServer } from '../support/useTestServer.js';

const PHONE_NUMBER = '+12025550142';

function requestPhoneCode(server, phoneNumber) {
  return server.anonymous.post('/auth/phone').send({ phoneNumber });
}

describe('with an SMS sender', () => {
  const server = useTestServer();

  it('offers phone sign-in', async () => {
    await server.anonymous.get('/auth/methods').expect(200, { phone: true });
  });

  it('signs in with the code from the SMS', async () => {
    await requestPhoneCode(server, PHONE_NUMBER).expect(204);
    const [code] = server.smsMessages[0].text.match(/\d{6}/);

    const { body } = await server.anonymous
      .post('/auth/verify')
      .send({ method: 'phone', phoneNumber: PHONE_NUMBER, code })
      .expect(200);

    expect(body.account).toMatchObject({ phoneNumber: PHONE_NUMBER, email: null });
  });

  it.each(['+1 (202) 555-0142', ' +1.202.555.0142 ', '\u202A+1 202-555-0142\u202C'])(
    'normalizes %j to E.164',
    async (phoneNumber) => {
      await requestPhoneCode(server, phoneNumber).expect(204);

      expect(server.smsMessages).toMatchObject([{ phoneNumber: PHONE_NUMBER }]);
    },
  );

  it('refuses a number without a country code', async () => {
    await expectError(
      requestPhoneCode(server, '202 555 0142'),
      400,
      'invalid_request',
      'phoneNumber',
    );
  });
});

describe('without an SMS sender', () => {
  const server = useTestServer({ smsSender: null });

  it('offers only email sign-in', async () => {
    await server.anonymous.get('/auth/methods').expect(200, { phone: false });
  });

  it('refuses to send a phone code', async () => {
    await expectError(requestPhoneCode(server, PHONE_NUMBER), 404, 'phone_sign_in_disabled');
  });
});
