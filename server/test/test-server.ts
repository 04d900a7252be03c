import { randomUUID } from 'node:crypto';
import { scratchDatabase } from '@mitaine/dev/database';
import { startMailbox } from '@mitaine/dev/mailbox';
import { startRelay } from '@mitaine/dev/push/relay';
import { localEnvironment } from '@mitaine/dev/settings';
import { afterAll, beforeAll, inject } from 'vitest';
import { Looks } from '../src/activity/looks';
import { Bus } from '../src/cluster/bus';
import { readSettings } from '../src/config/settings';
import { createServer } from '../src/create-server';
import { Database } from '../src/database/database';
import { Jobs } from '../src/jobs/jobs';
import { smtpMailer } from '../src/mail/smtp-mailer';
import { gorushGateway } from '../src/push/gorush-gateway';
import { MovableClock } from './clock';

/** The real server on a database of its own, with a clock that tests move. */
export class TestServer {
  clock = new MovableClock();
  /** Every running server on this database. */
  cluster = new Set();

  async start() {
    const settings = readSettings(this.environment);
    this.running = await createServer({
      settings,
      clock: this.clock,
      mailer: smtpMailer(settings),
      pushGateway: gorushGateway(settings, this.clock),
    });
    this.url = this.running.url;
    this.cluster.add(this);
    return this;
  }

  async stop() {
    if (this.cluster.delete(this)) await this.running.close();
  }

  /** A second server on the same database, clock and mailbox. */
  another() {
    return Object.assign(new TestServer(), this).start();
  }

  /** Waits until the other servers have all that this one has put on the bus, which keeps order. */
  async noticesHeard() {
    const marker = randomUUID();
    const others = [...this.cluster].filter(one => one !== this);
    if (others.length === 0) return;
    const heard = others.map(
      one => new Promise(resolve => one.get(Bus).io.once(marker, resolve)),
    );
    this.get(Bus).io.serverSideEmit(marker);
    await Promise.all(heard);
  }

  /** One of the server's own providers. */
  get(provider) {
    return this.running.app.get(provider);
  }

  async sql(text, values = []) {
    return (await this.get(Database).sidePool.query(text, values)).rows;
  }

  /** Moves the clock, brings what keeps its own time forward too, and runs the jobs now due. */
  async advance(ms) {
    await this.settle();
    this.clock.offsetMs += ms;
    await this.sql('update rate_limits set expire = expire - $1', [ms]);
    await this.sql(
      `update pgboss.job set start_after = start_after - $1 * interval '1 ms'`,
      [ms],
    );
    await this.settle();
  }

  /** Waits until no job is due or running. */
  async settle() {
    const queues = [...this.cluster].flatMap(one => one.get(Jobs).queues);
    const names = queues.map(queue => queue.options.name);
    for (;;) {
      const due = await this.sql(
        `select distinct name from pgboss.job
         where name = any($1) and state <= 'active' and start_after <= now()`,
        [names],
      );
      if (due.length === 0) break;
      for (const queue of queues) {
        if (due.some(({ name }) => name === queue.options.name)) queue.wake();
      }
      await Promise.all(queues.map(queue => queue.idle()));
    }
    for (const one of this.cluster) await one.get(Looks).stored();
  }

  /** In the order of arrival, which for mails sent close together is any. */
  async mailsTo(address) {
    await this.settle();
    return this.mailbox.mails.filter(mail => mail.to === address);
  }

  /** The texts of all those mails as one, each starting with its subject. */
  async textMailedTo(address) {
    return (await this.mailsTo(address)).map(({ text }) => text).join('\n');
  }

  /** What has reached the Android phone that `signUp` gave this user, oldest first. */
  async pushesTo({ pushToken }) {
    await this.settle();
    return this.relay.delivered
      .filter(push => push.tokens.includes(pushToken))
      .map(({ title, message, priority, android, data }) => ({
        title,
        message,
        priority,
        tone: android.notification.channel_id,
        collapseKey: android.notification.tag,
        data: data.body,
      }));
  }
}

/** One server for all the tests of a file. `settings` is called once it is about to start. */
export function useServer(settings = () => ({})) {
  const server = new TestServer();
  let database;
  beforeAll(async () => {
    database = await scratchDatabase('test', inject('templateDatabase'));
    server.mailbox = await startMailbox();
    server.relay = await startRelay();
    server.environment = localEnvironment({
      DATABASE_URL: database.url,
      SMTP_URL: server.mailbox.url,
      PUSH_RELAY_URL: server.relay.url,
      // Lets each test say which address it calls from.
      TRUST_PROXY: '1',
      ...settings(),
    });
    await server.start();
  });
  afterAll(async () => {
    for (const one of server.cluster) await one.stop();
    await server.mailbox?.close();
    await server.relay?.close();
    await database?.drop();
  });
  return server;
}
