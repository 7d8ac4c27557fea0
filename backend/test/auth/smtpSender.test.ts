import { afterEach, beforeEach, expect, it } from 'vitest';
import { startInbox } from '../../dev/inbox.js';
import { createSmsGatewaySender, createSmtpSender } from '../../src/auth/smtpSender.js';
import { renderSignInEmail, renderSignInSms } from '../../src/auth/templates.js';

const LINK = `https://api.alongside.test/auth/link?token=${'a'.repeat(43)}`;
const EMAIL = renderSignInEmail('maya@example.com', '012345', LINK);
let inbox;

beforeEach(async () => {
  inbox = await startInbox();
});

afterEach(() => inbox.close());

it('delivers one email that holds the code and the link', async () => {
  await createSmtpSender(inbox.smtpOptions).send(EMAIL);

  expect(inbox.messages).toMatchObject([{ to: 'maya@example.com', code: '012345', link: LINK }]);
});

it('delivers an SMS to the gateway address of the number', async () => {
  const sender = createSmsGatewaySender(
    createSmtpSender(inbox.smtpOptions),
    '{number}@gateway.test',
  );

  await sender.send(renderSignInSms('+12025550142', '012345'));

  expect(inbox.messages).toMatchObject([{ to: '12025550142@gateway.test', code: '012345' }]);
});

it('sends nothing when TLS is required and the server has none', async () => {
  const sender = createSmtpSender({ ...inbox.smtpOptions, isTlsRequired: true });

  await expect(sender.send(EMAIL)).rejects.toThrow('STARTTLS');

  expect(inbox.messages).toEqual([]);
});
