import { LIMITS } from '@mitaine/contract';
import type { RunningServer } from '@mitaine/server/create-server';
import { Database } from '@mitaine/server/database/database';
import { SilenceRound } from '@mitaine/server/silence/silence-round';
import { hurrySosRepeats } from '../push/hurry-repeats';
import type { Skip } from './panel-protocol';

/** Makes each of the watch's arrivals that is on due now. */
async function hurryArrivals({ app }: RunningServer, imei: string) {
  await app.get(Database).sidePool.query(
    `update arrivals set due_at = $2, wake_at = $2, asked = true
     where enabled and watch_id in (select id from watches where imei = $1)`,
    [imei, new Date()],
  );
}

/** Backdates the watch's last sign of life, and the start of the server with it. */
async function hurrySilence({ app }: RunningServer, imei: string) {
  const { sidePool } = app.get(Database);
  const round = app.get(SilenceRound);
  const since = new Date(Date.now() - LIMITS.silentWatchMs);
  await round.run();
  await sidePool.query(
    `update listening_spans set since = least(since, $1)
     where since = (select max(since) from listening_spans)`,
    [since],
  );
  await sidePool.query(
    `delete from listening_spans where until < (select max(until) from listening_spans)`,
  );
  await sidePool.query(
    `update watches set last_seen_at = least(last_seen_at, $2) where imei = $1`,
    [imei, since],
  );
  await round.run();
}

/** Only moves what the server waits for. What follows goes the real way, by the real rules. */
export function skipAhead(server: RunningServer, skip: Skip): Promise<void> {
  if (skip.skipTo === 'sosRepeat') return hurrySosRepeats(server);
  const hurry = skip.skipTo === 'arrivals' ? hurryArrivals : hurrySilence;
  return hurry(server, skip.imei);
}
