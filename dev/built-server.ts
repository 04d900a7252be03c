import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { MINUTE } from '@mitaine/contract';

const SERVER = fileURLToPath(new URL('../server/', import.meta.url));
const POLL_MS = 100;

export interface BuiltServer {
  url: string;
  pid?: number;
  /** Ends the process and gives its exit code, which is null if a signal killed it. */
  close(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const isHealthy = (url: string) =>
  fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );

/** Runs what `npm run build` wrote, in a process of its own, and waits until it is ready. */
export const startBuiltServer = (environment: NodeJS.ProcessEnv) =>
  startProcess(['--enable-source-maps', `${SERVER}dist/main.js`], environment);

/** The same production entry, compiled as it loads, so that no build is needed. */
export const startSourceServer = (environment: NodeJS.ProcessEnv) =>
  startProcess(
    ['--import', '@swc-node/register/esm-register', `${SERVER}src/main.ts`],
    environment,
  );

/** Any Node program that listens on `PORT` and answers `/health`. */
export async function startProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<BuiltServer> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: `${port}` },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function close(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }

  const deadline = Date.now() + MINUTE;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await close('SIGKILL');
      throw new Error('The built server did not start.');
    }
    await sleep(POLL_MS);
  }
  return { url, pid: child.pid, close };
}
