import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { PHONE_NUMBER_PLACEHOLDER, type SmtpOptions } from '../src/auth/smtpSender.js';

const SMS_GATEWAY_DOMAIN = 'sms.alongside.test';
export const SMS_GATEWAY_ADDRESS = `${PHONE_NUMBER_PLACEHOLDER}@${SMS_GATEWAY_DOMAIN}`;

export interface InboxMessage {
  /** An email address, or the E.164 number of an SMS. */
  to: string;
  text: string;
  code: string | null;
  link: string | null;
}

export interface Inbox {
  smtpOptions: SmtpOptions;
  /** Newest first. */
  messages: InboxMessage[];
  close(): Promise<void>;
}

function createMessage(address: string, text: string): InboxMessage {
  const [localPart, domain] = address.split('@');
  return {
    to: domain === SMS_GATEWAY_DOMAIN ? `+${localPart}` : address,
    text,
    code: text.match(/\b\d{6}\b/)?.[0] ?? null,
    link: text.match(/https?:\S+/)?.[0] ?? null,
  };
}

/** Starts a loopback SMTP server that keeps every email and SMS in memory. */
export async function startInbox(onMessage?: (message: InboxMessage) => void): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const message = createMessage(address, text);
          messages.unshift(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    smtpOptions: {
      url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
      from: 'Alongside <hello@alongside.test>',
      isTlsRequired: false,
    },
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
