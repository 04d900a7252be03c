import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { SECOND } from '@mitaine/contract';
import type { Clock } from '../config/clock';
import type { Settings } from '../config/settings';
import { gorushNotification } from './gorush-format';
import type { PushGateway, PushOutcome } from './push-gateway';

export const RELAY_TIMEOUT_MS = 4 * SECOND;

// Not `BadDeviceToken`: a relay set to the wrong APNs environment says that of every token.
const DEAD_TOKEN =
  /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/;

interface RelayAnswer {
  counts?: number;
  logs?: { type: string; error: string }[];
}

/** gorush answers 200 whatever became of the push. */
function outcomeOf({ counts, logs }: RelayAnswer): PushOutcome {
  const failure = logs?.findLast(entry => entry.type === 'failed-push');
  if (failure && DEAD_TOKEN.test(failure.error)) return 'dead_token';
  if (failure) throw new Error(`The push relay reported: ${failure.error}`);
  // It skips a platform that is not enabled, and logs nothing.
  if (counts === 0) throw new Error('The push relay has this platform off');
  return 'sent';
}

/** `fetch` would cost several times the processor time for each push. */
async function post(url: string, body: object): Promise<RelayAnswer> {
  const { request } = url.startsWith('https:') ? https : http;
  const options = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
  };
  const response = await new Promise<http.IncomingMessage>((resolve, reject) =>
    request(url, options, resolve)
      .on('error', reject)
      .end(JSON.stringify(body)),
  );
  const answer = await text(response);
  if (response.statusCode !== 200) {
    throw new Error(`The push relay answered ${response.statusCode}`);
  }
  return JSON.parse(answer) as RelayAnswer;
}

/** Posts to our own gorush. A request holds one phone, as its answer waits for its slowest. */
export function gorushGateway(
  settings: Pick<Settings, 'PUSH_RELAY_URL' | 'IOS_BUNDLE_ID'>,
  clock: Clock,
): PushGateway {
  const url = `${settings.PUSH_RELAY_URL}/api/push`;
  return {
    async send(_userId, payload, priority) {
      const notification = gorushNotification(payload, priority, {
        bundleId: settings.IOS_BUNDLE_ID,
        now: clock.now(),
      });
      return outcomeOf(await post(url, { notifications: [notification] }));
    },
  };
}
