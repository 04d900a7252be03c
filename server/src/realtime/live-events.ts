import type { FamilySubject, Right, ServerEvents } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Bus } from '../cluster/bus';
import { Database } from '../database/database';
import { Audiences } from './audiences';
import { familyRoom, signInRoom, userRoom } from './rooms';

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
    }
  }
}
