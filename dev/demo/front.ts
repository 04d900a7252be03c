import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { WebSocketServer, type WebSocket } from 'ws';
import { Advice, messageOf } from '../command-line';

export type SocketHandler = (socket: WebSocket, query: URLSearchParams) => void;

interface Routes {
  previewFolder: string;
  /** The demo's own WebSockets, by path. */
  sockets: Record<string, SocketHandler>;
  /** Everything else goes here. */
  serverUrl: string;
}

export interface Front {
  url: string;
  serve(routes: Routes): void;
  close(): Promise<void>;
}

const stillStarting: RequestListener = (_request, response) => {
  response.writeHead(503, { Refresh: '2' }).end('The demo is starting.');
};

/** Browsers let any site open a WebSocket to loopback, and the panel's holds reset codes. */
const isFromOwnPage = ({ headers }: IncomingMessage) =>
  !headers.origin || URL.parse(headers.origin)?.host === headers.host;

/**
 * The demo's one address. The page and the API share it, since the server
 * allows no other origin. It listens before it has routes, because the server's
 * settings need the address first.
 */
export async function openFront(host: string, port: number): Promise<Front> {
  const server = createServer(stillStarting);
  const connections = new Set<Socket>();
  server.on('connection', socket => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
  });

  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new Advice(
      `Port ${port} is taken or not allowed (${messageOf(error)}).\n` +
        `Stop what is using it, or choose another: npm run dev -- --port ${port + 1}`,
    );
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,

    serve({ previewFolder, sockets, serverUrl }) {
      const proxy = createProxyMiddleware({ target: serverUrl });
      const ownSockets = new WebSocketServer({ noServer: true });
      const app = express()
        // These have their content's hash in their names.
        .get(
          ['/_expo/*file', '/assets/*file'],
          express.static(previewFolder, { immutable: true, maxAge: '1y' }),
        )
        .use(express.static(previewFolder))
        .get('/phone{/*screen}', (_request, response) => {
          response.sendFile('index.html', { root: previewFolder });
        })
        .use(proxy);

      server.off('request', stillStarting).on('request', app);
      server.on('upgrade', (request, socket: Socket, head) => {
        const [path = '', query] = (request.url ?? '').split('?');
        const handler = sockets[path];
        if (!handler) proxy.upgrade(request, socket, head);
        else if (!isFromOwnPage(request)) socket.destroy();
        else {
          ownSockets.handleUpgrade(request, socket, head, client => {
            client.on('error', () => client.terminate());
            handler(client, new URLSearchParams(query));
          });
        }
      });
    },

    async close() {
      server.close();
      // closeAllConnections() would leave the upgraded ones open.
      for (const socket of connections) socket.destroy();
      await once(server, 'close');
    },
  };
}
