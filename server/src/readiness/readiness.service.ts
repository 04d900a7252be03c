import { may, type CallObstacle, type SosReadiness } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { MembersRepository } from '../families/members.repository';
import { WatchesRepository } from '../watches/watches.repository';
import { UnusedApps } from './unused-apps';

interface LinkedContact {
  allowVoice: boolean;
  revision: number;
  synced: number;
}

/** Class mode is no obstacle: an SOS lifts it. */
function obstacleOf(contact?: LinkedContact): CallObstacle | null {
  if (!contact) return 'no_contact';
  if (!contact.allowVoice) return 'voice_off';
  return contact.revision > contact.synced ? 'not_synced' : null;
}

@Injectable()
export class ReadinessService {
  constructor(
    private readonly db: Database,
    private readonly members: MembersRepository,
    private readonly watches: WatchesRepository,
    private readonly unusedApps: UnusedApps,
  ) {}

  async of(familyId: string): Promise<SosReadiness[]> {
    const everyone = await this.members.ofFamily(familyId);
    const alerted = everyone.filter(member => may(member, 'receiveSos'));
    const [watches, contacts, phones] = await Promise.all([
      this.watches.ofFamily(familyId),
      this.contactsOf(familyId),
      this.phonesOf(alerted.map(({ userId }) => userId)),
    ]);
    const { usedSince } = this.unusedApps;
    return alerted.map(({ userId, displayName }) => {
      const own = phones.filter(phone => phone.userId === userId);
      const showing = own.filter(phone => phone.allowed);
      return {
        userId,
        displayName,
        phoneRegistered: own.length > 0,
        notificationsAllowed: showing.length > 0,
        ringsWhenSilenced: showing.some(phone => phone.ringsWhenSilenced),
        appUnused:
          showing.length > 0 &&
          showing.every(phone => phone.registeredAt < usedSince),
        calls: watches.map(({ id: watchId, childName }) => {
          const contact = contacts.find(
            one => one.watchId === watchId && one.userId === userId,
          );
          return {
            watchId,
            childName,
            contactId: contact?.id ?? null,
            obstacle: obstacleOf(contact),
          };
        }),
      };
    });
  }

  private contactsOf(familyId: string) {
    return this.db.query
      .selectFrom('contacts')
      .innerJoin('settingRevisions as marks', join =>
        join
          .onRef('marks.watchId', '=', 'contacts.watchId')
          .on('marks.name', '=', 'contacts'),
      )
      .select(['id', 'contacts.watchId', 'userId', 'allowVoice'])
      .select(['revision', 'synced'])
      .where('familyId', '=', familyId)
      .execute();
  }

  private phonesOf(userIds: string[]) {
    return this.db.query
      .selectFrom('pushTokens')
      .select(['userId', 'allowed', 'ringsWhenSilenced', 'registeredAt'])
      .where('userId', '=', anyId(userIds))
      .execute();
  }
}
