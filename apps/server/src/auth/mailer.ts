import nodemailer from 'nodemailer';

import type { MailConfig } from '../config.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

// A creator is waiting for the response, and nodemailer's defaults are 2 and 10 minutes.
const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: MailConfig): Mailer {
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, ...content }) {
      // The object form is one recipient. The string form would be split at commas.
      await transport.sendMail({ ...content, from: MAIL_FROM, to: { name: '', address: to } });
    },
  };
}
