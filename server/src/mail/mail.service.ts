import { SECOND } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Sealer } from '../crypto/sealer';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { letterAsHtml, letterAsText, type Letter } from './letter';
import { Mailer } from './mailer';

/** Whose data a waiting mail holds, so that deleting them deletes it too. */
interface MailOwners {
  userId?: string;
  familyId?: string;
  watchId?: string;
}

interface MailJob extends MailOwners {
  /** The address and the letter, which can hold a code or a token. */
  sealed: string;
}

@Injectable()
export class MailService {
  private readonly queue: Queue<MailJob>;

  constructor(
    jobs: Jobs,
    private readonly mailer: Mailer,
    private readonly sealer: Sealer,
  ) {
    this.queue = jobs.define({
      name: 'mail',
      concurrency: 8,
      retryEveryMs: 10 * SECOND,
      handle: job => this.deliver(job),
    });
  }

  /** Queues a mail in the current transaction. An SMTP outage only delays it. */
  send(to: string, letter: Letter, owners: MailOwners): Promise<void> {
    const sealed = this.sealer.seal(JSON.stringify([to, letter]));
    return this.queue.enqueue([
      { ...owners, sealed: sealed.toString('base64') },
    ]);
  }

  private deliver({ sealed }: MailJob): Promise<void> {
    const [to, letter] = JSON.parse(
      this.sealer.open(Buffer.from(sealed, 'base64')).toString(),
    ) as [string, Letter];
    return this.mailer.send({
      to,
      subject: letter.title,
      text: letterAsText(letter),
      html: letterAsHtml(letter),
    });
  }
}
