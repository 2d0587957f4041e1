import {createTransport} from 'nodemailer';
import type {Mailer} from './Mailer';

/** The library's defaults, of up to 10 minutes, would let a stalled mail server occupy every job worker. */
const SMTP_TIMEOUT_MS = 30_000;

export function createSmtpMailer(
  smtpUrl: string,
  senderAddress: string,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({
        ...message,
        from: {name: 'Mintgauge', address: senderAddress},
      });
    },
  };
}
