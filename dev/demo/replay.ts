import { once } from 'node:events';
import type { Fix } from '@mitaine/contract';
import { WebSocket } from 'ws';
import { Advice } from '../command-line';
import { refusalOf } from '../watch/outbox';
import { WATCH_KEYS, type WatchKey } from './family';
import type { SocketHandler } from './front';
import type { DemoWatches } from './watches';

/**
 * The socket through which another process sends fixes from a demo watch. A
 * live replay lasts as long as its socket, so the watch takes up its own walk
 * again however that process ends.
 */
export const REPLAY_PATH = '/demo/replay';

export type ReplayMode = 'live' | 'backlog';

/** For each fix sent, why the server refused it, or null. */
export type Refusals = (string | null)[];

export interface Replay {
  send(fixes: Fix[]): Promise<Refusals>;
  close(): void;
}

/** The demo's end. */
export const acceptReplay =
  (watches: DemoWatches): SocketHandler =>
  (socket, query) => {
    const key = WATCH_KEYS.find(each => each === query.get('watch'));
    if (!key) return socket.close();

    const { link, features } = watches[key];
    const live = query.get('mode') === 'live';
    if (live) socket.on('close', features.tracking.beginReplay());

    async function relay(data: Buffer): Promise<void> {
      const outcomes = await Promise.all(
        (JSON.parse(data.toString()) as Fix[]).map(fix =>
          live ? features.tracking.report(fix) : link.send('position', fix),
        ),
      );
      socket.send(JSON.stringify(outcomes.map(refusalOf) satisfies Refusals));
    }
    socket.on('message', (data: Buffer) => {
      relay(data).catch(() => socket.close());
    });
  };

/** The sender's end. */
export async function openReplay(
  demoUrl: string,
  watch: WatchKey,
  mode: ReplayMode,
): Promise<Replay> {
  const socket = new WebSocket(
    `${demoUrl}${REPLAY_PATH}?watch=${watch}&mode=${mode}`,
  );
  const closed = new AbortController();
  socket.on('close', () => closed.abort());

  const next = (event: string, otherwise: string) =>
    once(socket, event, { signal: closed.signal }).catch(() => {
      throw new Advice(otherwise);
    });

  await next(
    'open',
    `No demo answers at ${demoUrl}. Start it with npm run dev, or name its port with --port.`,
  );
  return {
    async send(fixes) {
      socket.send(JSON.stringify(fixes));
      const answer = await next('message', 'The demo has stopped.');
      return JSON.parse(String(answer[0])) as Refusals;
    },
    close: () => socket.close(),
  };
}
