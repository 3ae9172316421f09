import { createTransport } from 'nodemailer';
import type { Mail } from '../services';

export function createSmtpMail(smtpUrl: string, from: string): Mail {
  const transport = createTransport(smtpUrl);
  return {
    async send(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
