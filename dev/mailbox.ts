import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export const INVITATION_LINK = /\S+\/invite\/\S+/;

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const mails: ReceivedMail[] = [];
  const arrivals = new EventEmitter<{ mail: [ReceivedMail] }>();
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onConnect(_session, done) {
      done(
        isDown
          ? Object.assign(new Error('Try later'), { responseCode: 421 })
          : undefined,
      );
    },
    onData(stream, session, done) {
      simpleParser(stream).then(parsed => {
        const mail = {
          id: randomUUID(),
          to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          html: parsed.html || '',
          receivedAt: new Date().toISOString(),
        };
        mails.push(mail);
        arrivals.emit('mail', mail);
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A sender that is killed mid-mail resets its connection, and sends again later.
  smtp.on('error', () => undefined);

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    onMail(listener: (mail: ReceivedMail) => void) {
      arrivals.on('mail', listener);
    },
    /** The first match of `pattern` in the newest mail to this address that has one, now or when it comes. */
    async untilMailed(to: string, pattern: RegExp): Promise<string> {
      const signal = AbortSignal.timeout(30_000);
      for (;;) {
        const match = mails
          .map(mail => mail.to === to && pattern.exec(mail.text))
          .findLast(Boolean);
        if (match) return match[0];
        await once(arrivals, 'mail', { signal });
      }
    },
    /** While it is down, it turns every sender away. */
    behave(behaviour: 'ok' | 'down') {
      isDown = behaviour === 'down';
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
