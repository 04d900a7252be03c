import type { Server as HttpServer } from 'node:http';
import { MINUTE, RIGHTS } from '@mitaine/contract';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Socket } from 'socket.io';
import type { Caller } from '../auth/caller';
import { SignInsRepository } from '../auth/sign-ins.repository';
import { Tokens } from '../auth/tokens';
import { Bus } from '../cluster/bus';
import { FamiliesRepository } from '../families/families.repository';
import { asRefusal } from '../http/error.filter';
import { Refusal } from '../http/refusal';
import { logFailure } from '../logging/unattended';
import { PhoneRequests } from './phone-requests';
import { closeWhenUnread } from './unread-packets';
import { familyRoom, roomsOf, signInRoom, userRoom } from './rooms';

interface RightsChange {
  familyId: string;
  userId: string;
}

/** Admits phones, and keeps each socket in exactly the rooms that its user's rights open. */
@Injectable()
export class PhoneSockets implements OnApplicationBootstrap, OnModuleDestroy {
  /** Call it whenever a membership begins, changes or ends. */
  readonly changeRights: (change: RightsChange) => void;
  readonly endSignIns: (signInIds: string[]) => void;

  /** Goes up with each of those notices, so that a read which one overtook is done again. */
  private revision = 0;
  private open = false;
  private expiryCheck?: NodeJS.Timeout;

  constructor(
    private readonly bus: Bus,
    private readonly host: HttpAdapterHost,
    private readonly tokens: Tokens,
    private readonly signIns: SignInsRepository,
    private readonly families: FamiliesRepository,
    private readonly requests: PhoneRequests,
  ) {
    this.changeRights = bus.topic('rights', (change: RightsChange) => {
      this.revision++;
      for (const socket of this.socketsIn(userRoom(change.userId))) {
        void this.reseat(socket, change);
      }
    });
    this.endSignIns = bus.topic('sign-outs', (signInIds: string[]) => {
      this.revision++;
      const ended = signInIds.flatMap(id => this.socketsIn(signInRoom(id)));
      for (const socket of ended) socket.disconnect(true);
    });
    bus.onGap(() => this.dropAll());
  }

  onApplicationBootstrap(): void {
    const { io } = this.bus;
    this.open = true;
    io.attach(this.host.httpAdapter.getHttpServer() as HttpServer, {
      allowRequest: (_request, answer) => answer(null, this.open),
    });
    io.use((socket, next) => {
      this.admit(socket).then(next, (error: unknown) => {
        const { code, body } = asRefusal(error);
        next(Object.assign(new Error(code), { data: body }));
      });
    });
    this.expiryCheck = setInterval(() => this.dropExpired(), 10 * MINUTE);
  }

  onModuleDestroy(): void {
    this.open = false;
    clearInterval(this.expiryCheck);
    this.bus.io.engine?.close();
  }

  private async admit(socket: Socket): Promise<undefined> {
    const caller = this.tokens.read(socket.handshake.auth.token);
    const members = caller && (await this.current(() => this.placesOf(caller)));
    if (!caller || !members) throw new Refusal('unauthorized');
    socket.data = caller;
    await socket.join([
      userRoom(caller.userId),
      signInRoom(caller.signInId),
      ...members.flatMap(roomsOf),
    ]);
    closeWhenUnread(socket);
    this.requests.serve(socket, caller);
  }

  private async placesOf(caller: Caller) {
    if (!(await this.signIns.find(caller))) return undefined;
    return this.families
      .members()
      .where('userId', '=', caller.userId)
      .execute();
  }

  /** Leaves first and asks after, so nothing slips out while the database answers. */
  private async reseat(socket: Socket, { familyId, userId }: RightsChange) {
    for (const right of RIGHTS) void socket.leave(familyRoom(familyId, right));
    try {
      const member = await this.current(() =>
        this.families.findMember(familyId, userId),
      );
      if (member) await socket.join(roomsOf(member));
      socket.emit('rights.changed', { familyId });
    } catch (error) {
      logFailure("Reading a socket's rights", error);
      socket.conn.close();
    }
  }

  private async current<T>(read: () => Promise<T>): Promise<T> {
    const { revision } = this;
    const result = await read();
    return revision === this.revision ? result : this.current(read);
  }

  private socketsIn(room: string): Socket[] {
    const { adapter, sockets } = this.bus.io.sockets;
    return [...(adapter.rooms.get(room) ?? [])].flatMap(
      id => sockets.get(id) ?? [],
    );
  }

  /** Closing the transport makes a phone connect again, and refetch. */
  private dropAll(): void {
    this.revision++;
    this.bus.io.sockets.sockets.forEach(socket => socket.conn.close());
  }

  private dropExpired(): void {
    this.bus.io.sockets.sockets.forEach(socket => {
      if (!this.tokens.read(socket.handshake.auth.token)) {
        socket.disconnect(true);
      }
    });
  }
}
