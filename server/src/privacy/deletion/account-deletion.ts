import { isLastToHold } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { AuthService } from '../../auth/auth.service';
import { CurrentPassword } from '../../auth/current-password';
import { Database } from '../../database/database';
import { anyId } from '../../database/sql';
import { FamiliesRepository } from '../../families/families.repository';
import { MembersRepository } from '../../families/members.repository';
import { MembersService } from '../../families/members.service';
import { PhoneSockets } from '../../realtime/phone-sockets';
import { WatchesRepository } from '../../watches/watches.repository';
import { Farewells, type Parting } from './farewells';
import { Traces } from './traces';
import { Unpairing } from './unpairing';

@Injectable()
export class AccountDeletion {
  constructor(
    private readonly db: Database,
    private readonly auth: AuthService,
    private readonly currentPassword: CurrentPassword,
    private readonly families: FamiliesRepository,
    private readonly memberRows: MembersRepository,
    private readonly members: MembersService,
    private readonly watches: WatchesRepository,
    private readonly sockets: PhoneSockets,
    private readonly unpairing: Unpairing,
    private readonly farewells: Farewells,
    private readonly traces: Traces,
  ) {}

  async delete(userId: string, password: string): Promise<void> {
    const user = await this.currentPassword.require(userId, password);
    await this.db.atomically(async () => {
      await this.freeze(userId);
      await this.auth.signOut(userId);
      await this.traces.eraseFromPhones(userId);
      await this.traces.eraseMentions(user);
      await this.endFamilies(await this.leaveFamilies(userId));
      await this.db.query
        .deleteFrom('users')
        .where('id', '=', userId)
        .execute();
      await this.traces.eraseInTransit('userId', [userId]);
    });
  }

  /** Takes each family's turn, then the user's row, so that they cannot pair or join meanwhile. */
  private async freeze(userId: string): Promise<void> {
    for (const { familyId } of await this.seatsOf(userId)) {
      await this.families.inTurn(familyId, () => Promise.resolve());
    }
    await this.db.query
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forUpdate()
      .execute();
  }

  /** Leaves those that go on without this user, and answers the others. */
  private async leaveFamilies(userId: string): Promise<Parting[]> {
    const { query } = this.db;
    const contacts = await query
      .selectFrom('contacts')
      .select('id')
      .where('userId', '=', userId)
      .execute();
    const ending: Parting[] = [];
    for (const { accessUntil, ...seat } of await this.seatsOf(userId)) {
      const everyone = await this.memberRows.ofFamily(seat.familyId);
      const by = everyone.find(member => member.userId === userId);
      if (!by) {
        if (accessUntil) await this.members.endAccess(seat, accessUntil);
      } else if (isLastToHold(everyone, userId, 'manage')) {
        const watches = await this.watches.ofFamily(seat.familyId);
        ending.push({ by, everyone, watches });
      } else {
        await this.members.remove(seat, userId);
      }
    }
    // Otherwise their name and number would stay until each watch has synced.
    await query
      .deleteFrom('contacts')
      .where('id', '=', anyId(contacts.map(({ id }) => id)))
      .execute();
    return ending;
  }

  private async endFamilies(ending: Parting[]): Promise<void> {
    for (const parting of ending) {
      await this.farewells.send('family_ended', parting);
      for (const { familyId, userId } of parting.everyone) {
        this.sockets.changeRights({ familyId, userId });
      }
    }
    const ids = ending.map(({ by }) => by.familyId);
    // Years of media take a while, and must be gone before a watch is locked.
    await this.db.query
      .deleteFrom('threads')
      .where('familyId', '=', anyId(ids))
      .execute();
    await this.unpairing.erase(ending.flatMap(({ watches }) => watches));
    await this.db.query
      .deleteFrom('families')
      .where('id', '=', anyId(ids))
      .execute();
    await this.traces.eraseInTransit('familyId', ids);
  }

  /** With those whose access has just ended, of which the watch has yet to be told. */
  private seatsOf(userId: string) {
    return this.db.query
      .selectFrom('memberships')
      .select(['familyId', 'userId', 'accessUntil'])
      .where('userId', '=', userId)
      .orderBy('familyId')
      .execute();
  }
}
