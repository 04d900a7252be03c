import { MINUTE } from '@mitaine/contract';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Bus } from '../cluster/bus';
import { familyGatheredIn } from './rooms';

const ROUNDS_REMEMBERED = 3;

/**
 * Knows which families have a phone connected, here or on another server. Servers say
 * so when one arrives and again each minute; a family that goes unsaid is forgotten.
 */
@Injectable()
export class Audiences implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly here = new Set<string>();
  private readonly roundLastHeard = new Map<string, number>();
  private readonly announce: (familyIds: string[]) => void;
  private readonly callRoll: (notice: null) => void;
  private round = 0;
  private timer?: NodeJS.Timeout;

  constructor(private readonly bus: Bus) {
    this.announce = bus.topic('audience', (familyIds: string[], from) => {
      if (from === 'here') return;
      for (const id of familyIds) this.roundLastHeard.set(id, this.round);
    });
    this.callRoll = bus.topic('roll-call', () => this.announceAll());
    bus.onGap(() => this.callRoll(null));
  }

  isAnywhere(familyId: string): boolean {
    return this.here.has(familyId) || this.isElsewhere(familyId);
  }

  isElsewhere(familyId: string): boolean {
    return this.roundLastHeard.has(familyId);
  }

  onApplicationBootstrap(): void {
    const { adapter } = this.bus.io.sockets;
    adapter.on('create-room', (room: string) => {
      const familyId = familyGatheredIn(room);
      if (!familyId) return;
      this.here.add(familyId);
      this.announce([familyId]);
    });
    adapter.on('delete-room', (room: string) =>
      this.here.delete(familyGatheredIn(room) ?? ''),
    );
    this.timer = setInterval(() => this.nextRound(), MINUTE);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private nextRound(): void {
    this.round++;
    for (const [id, heard] of this.roundLastHeard) {
      if (this.round - heard >= ROUNDS_REMEMBERED) {
        this.roundLastHeard.delete(id);
      }
    }
    this.announceAll();
  }

  private announceAll(): void {
    if (this.here.size > 0) this.announce([...this.here]);
  }
}
