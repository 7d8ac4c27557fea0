export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface EmailSender {
  send(email: Email): Promise<void>;
}

export interface Sms {
  /** E.164 format. */
  phoneNumber: string;
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}
