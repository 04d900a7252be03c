import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TURN_SECRET } from '../settings';
import { holdTurnPort } from './held-port';

export const hasCoturn = () => !spawnSync('turnserver', ['--version']).error;

/** A real coturn that listens on loopback, and relays to nothing else. */
export async function startCoturn() {
  const folder = await mkdtemp(join(tmpdir(), 'mitaine-turn-'));
  const { url, port, close: freePort } = await holdTurnPort();
  const configFile = join(folder, 'turnserver.conf');
  const config = [
    'listening-ip=127.0.0.1',
    `listening-port=${port}`,
    'relay-ip=127.0.0.1',
    'relay-threads=1',
    'allow-loopback-peers',
    'allowed-peer-ip=127.0.0.1',
    'denied-peer-ip=0.0.0.0-255.255.255.255',
    'use-auth-secret',
    `static-auth-secret=${TURN_SECRET}`,
    'realm=mitaine.example',
    `userdb=${join(folder, 'turndb')}`,
    `pidfile=${join(folder, 'pid')}`,
    'log-file=stdout',
    'no-cli',
    'no-tcp',
    'no-tls',
    'no-dtls',
  ];
  await writeFile(configFile, config.join('\n'));
  await freePort();

  // A client repeats its first request until it is answered, so none has to wait for this.
  const coturn = spawn('turnserver', ['-c', configFile], { stdio: 'ignore' });
  const exited = once(coturn, 'exit');
  return {
    url,
    async close() {
      coturn.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true });
    },
  };
}
