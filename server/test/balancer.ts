import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** One address on loopback, which hands each new connection to the next of `servers`. */
export async function startBalancer(servers) {
  let turn = 0;
  const front = createServer({ noDelay: true }, client => {
    const { port } = new URL(servers[turn++ % servers.length].url);
    const server = connect({ host: '127.0.0.1', port, noDelay: true });
    pipeline(client, server, client, () => undefined);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${front.address().port}`,
    close: () => front.close(),
  };
}
