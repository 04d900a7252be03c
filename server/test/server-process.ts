import { startSourceServer } from '@mitaine/dev/built-server';
import { onTestFinished } from 'vitest';

/**
 * The production server in a process of its own, on `server`'s database, for a
 * test to kill. `connectWatch`, `connectPhone` and `httpClient` take it as they
 * take `server`. It keeps the real time, and pushes to `PUSH_RELAY_URL`.
 */
export async function startKillableServer(server, settings = {}) {
  const { url, close } = await startSourceServer({
    ...server.environment,
    ...settings,
  });
  const kill = async (signal = 'SIGKILL') => void (await close(signal));
  onTestFinished(() => kill());
  return { url, clock: { now: () => new Date() }, kill };
}
