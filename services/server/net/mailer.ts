import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string };

export interface Mailer {
  /** Rejects when the SMTP server does not take the message. */
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 10_000;

export function createMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 3 * TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
