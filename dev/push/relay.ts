import { EventEmitter, once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { PushData } from '@mitaine/contract';

/** The part of gorush's `PushNotification` that every push has. */
export interface RelayedPush {
  notif_id: string;
  platform: 1 | 2;
  tokens: string[];
  title: string;
  message: string;
  priority: string;
  data: { body: PushData };
}

/** `fail`, `dead` and `disabled` all answer 200, as gorush does. */
type Behaviour = 'ok' | 'down' | 'hang' | 'fail' | 'dead' | 'disabled';

const PLATFORMS = {
  1: { name: 'ios', fail: 'ServiceUnavailable', dead: 'Unregistered' },
  2: {
    name: 'android',
    fail: 'fcm service send message error: context deadline exceeded',
    dead: 'Requested entity was not found.',
  },
};

const failureLog = (push: RelayedPush, kind: 'fail' | 'dead') => ({
  notif_id: push.notif_id,
  type: 'failed-push',
  platform: PLATFORMS[push.platform].name,
  // gorush masks tokens by default.
  token: '**********',
  message: push.message,
  error: PLATFORMS[push.platform][kind],
});

function answer(response: ServerResponse, status: number, body: object) {
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(JSON.stringify(body));
}

/** Answers `POST /api/push` on loopback as gorush does with `core.sync: true`. */
export async function startRelay() {
  const delivered: RelayedPush[] = [];
  const arrivals = new EventEmitter<{ push: [RelayedPush] }>();
  const exceptions = new Map<string | undefined, Behaviour>();
  const hanging = new Set<ServerResponse>();
  let usual: Behaviour = 'ok';

  function relay(pushes: RelayedPush[], response: ServerResponse) {
    const logs = [];
    let counts = 0;
    for (const push of pushes) {
      const behaviour = exceptions.get(push.tokens[0]) ?? usual;
      if (behaviour === 'down') return void response.destroy();
      if (behaviour === 'hang') {
        hanging.add(response.on('close', () => hanging.delete(response)));
        return;
      }
      if (behaviour === 'disabled') continue;
      counts += push.tokens.length;
      if (behaviour === 'ok') {
        delivered.push(push);
        arrivals.emit('push', push);
      } else logs.push(failureLog(push, behaviour));
    }
    answer(response, 200, { success: 'ok', counts, logs });
  }

  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.url !== '/api/push')
      return void response.writeHead(404).end();
    (json(request) as Promise<{ notifications: RelayedPush[] }>)
      .then(({ notifications }) => relay(notifications, response))
      .catch(() =>
        answer(response, 400, {
          code: 400,
          message: 'Missing notifications field.',
        }),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** What it would have handed to Apple and Google. */
    delivered,
    /** The requests that it is leaving unanswered. */
    hanging,
    /** Answers a way to stop listening. */
    onPush(listener: (push: RelayedPush) => void) {
      arrivals.on('push', listener);
      return () => void arrivals.off('push', listener);
    },
    /** Sets how it treats one token from now on, or else all of them. */
    behave(behaviour: Behaviour, token?: string) {
      if (token) return void exceptions.set(token, behaviour);
      exceptions.clear();
      usual = behaviour;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type Relay = Awaited<ReturnType<typeof startRelay>>;
