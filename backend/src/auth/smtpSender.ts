import { createTransport } from 'nodemailer';
import type { EmailSender, SmsSender } from './senders.js';

/** Shorter than the app's request timeout, so that the user is told that sending failed. */
const SMTP_TIMEOUT_MS = 8000;

export const PHONE_NUMBER_PLACEHOLDER = '{number}';

export interface SmtpOptions {
  url: string;
  from: string;
  isTlsRequired: boolean;
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpSender({ url, from, isTlsRequired }: SmtpOptions): EmailSender {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    requireTLS: isTlsRequired,
  });
  return {
    async send(email) {
      await transport.sendMail({ from, ...email }).catch((error: SmtpError) => {
        // A server's reply may quote the recipient's address, which must not be logged.
        const reason = error.responseCode ?? error.message;
        throw new Error(`SMTP ${error.command} failed with ${error.code}: ${reason}`);
      });
    },
  };
}

/** `addressTemplate` is the gateway's address, with a placeholder for the E.164 digits. */
export function createSmsGatewaySender(
  emailSender: EmailSender,
  addressTemplate: string,
): SmsSender {
  return {
    send: ({ phoneNumber, text }) =>
      emailSender.send({
        to: addressTemplate.replace(PHONE_NUMBER_PLACEHOLDER, phoneNumber.slice(1)),
        subject: 'Alongside',
        text,
      }),
  };
}
