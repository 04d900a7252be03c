import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { CannedApi } from './api';
import * as subjects from './routes/index';
import type { Routes } from './routing';
import { attachScriptedSocket } from './socket';
import { World } from './world';

/** An in-memory server on loopback, for testing the app with no database. */
export async function startCannedServer(extraRoutes: Routes = {}) {
  const world = new World();
  const routes = [...Object.values(subjects), extraRoutes].flatMap(subject =>
    Object.entries(subject),
  );
  const api = new CannedApi(world, Object.fromEntries(routes));
  const http = createServer(api.app);
  const { io, play } = attachScriptedSocket(http, world);

  let reachable = true;
  const connections = new Set<Socket>();
  http.on('connection', connection => {
    if (reachable) connections.add(connection);
    else connection.destroy();
  });

  function setReachable(next: boolean) {
    reachable = next;
    if (!reachable) connections.forEach(connection => connection.destroy());
  }

  await once(http.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    world,
    io,
    play,
    setReachable,
    intercept: api.intercept.bind(api),
    received: (route: string) =>
      api.exchanges.filter(exchange => exchange.route === route),
    async close() {
      setReachable(false);
      await io.close();
    },
  };
}
