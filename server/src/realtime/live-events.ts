import type { FamilySubject, Right, ServerEvents } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Looks } from '../activity/looks';
import { holdsSighting } from '../activity/sighting';
import type { Caller } from '../auth/caller';
import { Bus } from '../cluster/bus';
import { Database } from '../database/database';
import { Audiences } from './audiences';
import { familyOfRoom, familyRoom, signInRoom, userRoom } from './rooms';

type LiveEvent = {
  [Name in keyof ServerEvents]: [name: Name, payload: ServerEvents[Name]];
}[keyof ServerEvents];

interface Delivery {
  rooms: string[];
  event: LiveEvent;
}

/** Sends events to phones on any server, once the current transaction has committed. */
@Injectable()
export class LiveEvents {
  private readonly everywhere: (delivery: Delivery) => void;

  constructor(
    private readonly bus: Bus,
    private readonly db: Database,
    private readonly audiences: Audiences,
    private readonly looks: Looks,
  ) {
    this.everywhere = bus.topic('live-event', (delivery: Delivery) =>
      this.deliverHere(delivery),
    );
  }

  toUsers(userIds: string[], ...event: LiveEvent): void {
    // To Socket.IO, no room at all means everyone.
    if (userIds.length === 0) return;
    this.everywhere({ rooms: userIds.map(userRoom), event });
  }

  /** To one of a user's phones. */
  toSignIn(signInId: string, ...event: LiveEvent): void {
    this.everywhere({ rooms: [signInRoom(signInId)], event });
  }

  /** To the family's members who hold `right`. */
  toFamily(familyId: string, right: Right, ...event: LiveEvent): void {
    this.everywhere({ rooms: [familyRoom(familyId, right)], event });
  }

  /** As `toFamily`, for events too frequent to cross servers when nobody is there. */
  streamToFamily(familyId: string, right: Right, ...event: LiveEvent): void {
    const delivery = { rooms: [familyRoom(familyId, right)], event };
    if (this.audiences.isElsewhere(familyId)) this.everywhere(delivery);
    else this.db.afterCommit(() => this.deliverHere(delivery));
  }

  /** Has the family's phones refetch a list, each under its own rights. */
  listChanged(familyId: string, subject: FamilySubject): void {
    this.toFamily(familyId, 'belong', 'family.changed', { familyId, subject });
  }

  private deliverHere({ rooms, event: [name, payload] }: Delivery): void {
    const { io } = this.bus;
    if (rooms.some(room => io.sockets.adapter.rooms.has(room))) {
      io.local.to(rooms).emit(name, payload);
      if (holdsSighting(payload)) this.noteLooks(rooms, payload);
    }
  }

  /** A position that reaches a phone counts as viewed, like one that it asked for. */
  private noteLooks(rooms: string[], payload: LiveEvent[1]): void {
    const { adapter, sockets } = this.bus.io.sockets;
    for (const room of rooms) {
      const familyId =
        'familyId' in payload ? payload.familyId : familyOfRoom(room);
      for (const id of adapter.rooms.get(room) ?? []) {
        const userId = (sockets.get(id)?.data as Caller | undefined)?.userId;
        if (familyId && userId)
          this.looks.note({ familyId, userId }, 'position');
      }
    }
  }
}
