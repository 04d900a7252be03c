import { isRecord, SECOND } from '@mitaine/contract';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../config/setting-readers';
import type { Settings } from '../config/settings';
import { logFailure } from '../logging/unattended';
import type { Mailer } from './mailer';

const isUnknownRecipient = (error: unknown) =>
  isRecord(error) &&
  error.command === 'RCPT TO' &&
  Number(error.responseCode) >= 500;

export function smtpMailer(
  settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>,
): Mailer {
  // Given a URL, nodemailer reads its options from the query.
  const url = new URL(settings.SMTP_URL);
  // A mail server on this machine usually offers TLS with a certificate of its own making.
  if (isLoopback(url)) url.searchParams.set('tls.rejectUnauthorized', 'false');
  else url.searchParams.set('requireTLS', 'true');
  for (const wait of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(wait, String(10 * SECOND));
  }
  const transport = createTransport(url.href);

  return {
    async send({ to, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from: settings.MAIL_FROM,
          to: { name: '', address: to },
        });
      } catch (error) {
        if (!isUnknownRecipient(error)) throw error;
        logFailure('A mail to an unknown recipient', error);
      }
    },
  };
}
