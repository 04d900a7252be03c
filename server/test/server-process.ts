import { SECOND } from '@mitaine/contract';
import { startSourceServer } from '@mitaine/dev/built-server';
import { expect, onTestFinished } from 'vitest';

/**
 * The production server in a process of its own, on `server`'s database, relay
 * and mailbox, for a test to kill. `connectWatch`, `connectPhone` and
 * `httpClient` take it as they take `server`. It keeps the real time.
 */
export async function startKillableServer(server, settings = {}) {
  const { url, close } = await startSourceServer({
    ...server.environment,
    ...settings,
  });
  let diedAt;

  async function kill(signal = 'SIGKILL') {
    const exitCode = await close(signal);
    diedAt ??= new Date();
    return exitCode;
  }

  /** Skips the time-out of the jobs that it died holding, and has `server` run them. */
  async function releaseJobs() {
    const backdateHeld = () =>
      server.sql(
        `update pgboss.job set started_on = started_on - expire_in
         where state = 'active' and started_on < $1 returning name`,
        [diedAt],
      );
    await expect.poll(backdateHeld).toEqual([]);
    await server.advance(10 * SECOND);
  }

  onTestFinished(() => kill());
  return { url, clock: { now: () => new Date() }, kill, releaseJobs };
}
