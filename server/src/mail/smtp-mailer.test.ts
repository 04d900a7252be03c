import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { smtpMailer } from './smtp-mailer';

it('delivers to a mail server on loopback whose certificate is self-signed', async () => {
  const sessions = [];
  const smtp = new SMTPServer({
    authOptional: true,
    onData(stream, { secure }, done) {
      sessions.push({ secure });
      stream.on('end', done).resume();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());

  await smtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'mitaine@example.ca',
  }).send({ to: 'camille@example.ca', subject: 'SOS', text: 'a', html: 'a' });

  expect(sessions).toEqual([{ secure: true }]);
});
