import {
  DEFAULT_NOTIFICATIONS,
  type Me,
  type MeChangesDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { FamiliesRepository } from '../families/families.repository';
import { found } from '../http/refusal';
import { LiveEvents } from '../realtime/live-events';
import { UsersRepository } from './users.repository';

@Injectable()
export class UsersService {
  constructor(
    private readonly users: UsersRepository,
    private readonly families: FamiliesRepository,
    private readonly events: LiveEvents,
  ) {}

  async describe(userId: string): Promise<Me> {
    const user = found(await this.users.findBy('id', userId));
    return {
      id: user.id,
      email: user.email,
      emailConfirmed: user.emailConfirmed,
      displayName: user.displayName,
      language: user.language,
      createdAt: user.createdAt.toISOString(),
      notifications: { ...DEFAULT_NOTIFICATIONS, ...user.notifications },
      memberships: await this.families.membershipsOf(userId),
    };
  }

  async change(userId: string, changes: MeChangesDto): Promise<Me> {
    await this.users.update(userId, changes);
    this.events.toUsers([userId], 'account.changed', { userId });
    return this.describe(userId);
  }
}
