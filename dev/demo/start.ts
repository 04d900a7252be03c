import { systemClock } from '@mitaine/server/config/clock';
import { readSettings } from '@mitaine/server/config/settings';
import { createServer } from '@mitaine/server/create-server';
import { unattended } from '@mitaine/server/logging/unattended';
import { smtpMailer } from '@mitaine/server/mail/smtp-mailer';
import { Cleanup } from '../cleanup';
import { startMailbox, type Mailbox } from '../mailbox';
import { buildPreview } from '../preview-build';
import { FakePushGateway } from '../push/fake-gateway';
import { localEnvironment } from '../settings';
import { holdTurnPort } from '../turn/held-port';
import { newIdentity } from '../watch/identity';
import { SimulatedWatch } from '../watch/simulated-watch';
import { stockWatches } from '../watch/stock';
import { CHILD_KEYS, CHILDREN, IDENTITIES, LOGINS } from './family';
import { openFront } from './front';
import { Panel } from './panel';
import type { PanelPath } from './panel-protocol';
import { acceptReplay, REPLAY_PATH } from './replay';
import { seedDemo } from './seed';
import { skipAhead } from './skip-ahead';
import { createDemoWatches, type DemoWatches } from './watches';

const PANEL_PATH: PanelPath = '/demo/panel';
const PUSHES_SHOWN = 100;

export interface DemoOptions {
  /** 0 takes a free one. */
  port: number;
  host?: string;
  databaseUrl: string;
  /** Whether to make the demo family, which the database must not hold yet. */
  seed?: boolean;
  /** A web build of the preview. Without it, one is built. */
  previewFolder?: string;
  /** A coturn to relay calls. Without it, they go direct. */
  turnUrl?: string;
}

export interface Demo {
  url: string;
  databaseUrl: string;
  mailbox: Mailbox;
  pushGateway: FakePushGateway;
  watches: DemoWatches;
  /** One more watch, fresh from the factory and connected. */
  addWatch(): Promise<SimulatedWatch>;
  close(): Promise<void>;
}

/** Starts the real server with its stand-ins, the simulated watches and the page, behind one address. */
export async function startDemo(options: DemoOptions): Promise<Demo> {
  const cleanup = new Cleanup();
  try {
    return await assemble(options, cleanup);
  } catch (error) {
    await cleanup.run();
    throw error;
  }
}

async function assemble(options: DemoOptions, cleanup: Cleanup): Promise<Demo> {
  const { port, host = '127.0.0.1', databaseUrl, seed = true } = options;
  const front = cleanup.own(await openFront(host, port));
  const previewFolder = options.previewFolder ?? (await buildPreview());

  const mailbox = cleanup.own(await startMailbox());
  const pushGateway = new FakePushGateway();
  const settings = readSettings(
    localEnvironment({
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: front.url,
      SMTP_URL: mailbox.url,
      TURN_URLS: options.turnUrl ?? cleanup.own(await holdTurnPort()).url,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    }),
  );
  const server = cleanup.own(
    await createServer({
      settings,
      clock: systemClock,
      mailer: smtpMailer(settings),
      pushGateway,
    }),
  );

  const serverUrl = server.url;

  const panel = new Panel(
    () => ({
      mails: mailbox.mails.toReversed(),
      pushes: pushGateway.sent.slice(-PUSHES_SHOWN).reverse(),
      logins: LOGINS,
    }),
    skip => void unattended('Skipping ahead', skipAhead(server, skip)),
  );
  pushGateway.onMessage(() => panel.refresh());
  mailbox.onMail(() => panel.refresh());

  function switchOn(watch: SimulatedWatch, wearer: string | null = null) {
    panel.show(cleanup.own(watch), wearer);
    return watch.connect();
  }

  await stockWatches(databaseUrl, Object.values(IDENTITIES));
  const watches = createDemoWatches(serverUrl);
  await Promise.all([
    ...CHILD_KEYS.map(child => switchOn(watches[child], CHILDREN[child].name)),
    switchOn(watches.spare),
  ]);
  if (seed) await seedDemo({ serverUrl, databaseUrl, mailbox, watches });
  // Only now, since the server would take the week for stale behind a live fix.
  for (const watch of Object.values(watches)) watch.startClock();

  front.serve({
    previewFolder,
    serverUrl,
    sockets: {
      [PANEL_PATH]: page => panel.accept(page),
      [REPLAY_PATH]: acceptReplay(watches),
    },
  });

  return {
    url: front.url,
    databaseUrl,
    mailbox,
    pushGateway,
    watches,
    async addWatch() {
      const watch = new SimulatedWatch(serverUrl, newIdentity());
      await stockWatches(databaseUrl, [watch.identity]);
      await switchOn(watch);
      watch.startClock();
      return watch;
    },
    close: () => cleanup.run(),
  };
}
