import { once } from 'node:events';
import { isIPv6, type AddressInfo, type Server } from 'node:net';
import type { Settings } from '../config/settings';

/** As many as the kernel allows. Past Node's own 511, a returning watch waits seconds to try again. */
const WAITING_CONNECTIONS = 65_535;

/** Answers the address that it listens at. */
export async function listen(
  server: Server,
  { HOST: host, PORT: port }: Pick<Settings, 'HOST' | 'PORT'>,
): Promise<string> {
  server.listen({ host, port, backlog: WAITING_CONNECTIONS });
  await once(server, 'listening');
  const bound = server.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`;
}
