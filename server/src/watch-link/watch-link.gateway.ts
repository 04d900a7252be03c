import type { Server as HttpServer } from 'node:http';
import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  HelloDto,
  LIMITS,
  LINK_PATH,
  SECOND,
  SOS_LINK_PATH,
} from '@mitaine/contract';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { WebSocketServer, type WebSocket } from 'ws';
import { Clock } from '../config/clock';
import { WatchCredentials } from './credentials';
import {
  fieldsOf,
  FrameRefusal,
  requireId,
  type Frame,
  type PairedWatch,
} from './frame';
import { FrameRoutes } from './frame-routes';
import { Handshakes } from './handshakes';
import { Link } from './link';
import { Presence } from './presence';
import { WatchLinks } from './watch-links';

const PING_EVERY_MS = 30 * SECOND;
const PRESENCE_WAIT_MS = SECOND / 2;
const RETRY_EVERY_MS = 5 * SECOND;

const ignore = () => undefined;

/** The plain WebSocket at `/watch`. */
@Injectable()
export class WatchLinkGateway
  implements OnApplicationBootstrap, OnModuleDestroy
{
  private readonly sockets = new WebSocketServer({
    noServer: true,
    path: LINK_PATH,
    maxPayload: LIMITS.bodyBytes,
  });
  private retrying?: NodeJS.Timeout;

  private readonly handlers = {
    greet: (link: Link, hello: Frame) => this.greet(link, hello),
    greeted: (link: Link) => this.links.welcome(link),
    dispatch: (link: Link, frame: Frame) => this.routes.dispatch(link, frame),
  };

  constructor(
    private readonly host: HttpAdapterHost,
    private readonly clock: Clock,
    private readonly credentials: WatchCredentials,
    private readonly handshakes: Handshakes,
    private readonly routes: FrameRoutes,
    private readonly links: WatchLinks,
    private readonly presence: Presence,
  ) {}

  onApplicationBootstrap(): void {
    const http = this.host.httpAdapter.getHttpServer() as HttpServer;
    http.on('connection', () => this.handshakes.noteConnection());
    http.on('upgrade', (request, socket, head) => {
      if (request.url?.startsWith('/socket.io/')) return;
      const handshake = () =>
        this.sockets.handleUpgrade(request, socket, head, ws =>
          this.accept(ws, socket),
        );
      if (request.url === SOS_LINK_PATH) return handshake();
      // Nothing else listens while it waits, and an unheard error ends the process.
      socket.on('error', ignore);
      this.handshakes.add(handshake);
    });
    this.retrying = setInterval(() => this.links.retry(), RETRY_EVERY_MS);
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.retrying);
    for (const link of this.links.all) link.close('server_stopping');
    await new Promise(resolve => this.sockets.close(resolve));
    await this.presence.idle();
  }

  private accept(socket: WebSocket, wire: Writable): void {
    const link = new Link(socket, wire, this.clock, this.handlers);
    // A timer for each link spreads the pings out as the links came.
    const pinging = setInterval(() => link.ping(), PING_EVERY_MS);
    this.links.all.add(link);
    socket.on('close', () => {
      clearInterval(pinging);
      this.links.release(link);
    });
  }

  private async greet(link: Link, hello: Frame) {
    if (hello.type !== 'hello') throw new FrameRefusal('hello_required');
    requireId(hello);
    const claim = fieldsOf(hello, HelloDto);
    link.imei = claim.imei;

    const identity = await this.credentials.identify(claim);
    if (identity === 'unknown') throw new FrameRefusal('bad_credentials');
    const watch = identity === 'unpaired' ? undefined : identity;
    link.watch = watch;
    if (watch && link.isOpen) await this.claim(link, watch);
    return {
      serverTime: this.clock.now().toISOString(),
      pairingId: watch?.watchId ?? null,
    };
  }

  /** A watch holds its SOS until its hello is answered, so a slow mark as online finishes after. */
  private claim(link: Link, watch: PairedWatch): Promise<void> {
    const claimed = this.links.claim(link, watch);
    claimed.catch(() => link.isGreeted && link.close('hello_failed'));
    return Promise.race([claimed, sleep(PRESENCE_WAIT_MS)]);
  }
}
