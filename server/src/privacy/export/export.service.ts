import { isDeepStrictEqual } from 'node:util';
import { may } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Looks } from '../../activity/looks';
import type { Caller } from '../../auth/caller';
import { SignInsRepository } from '../../auth/sign-ins.repository';
import { Clock } from '../../config/clock';
import { FamiliesRepository } from '../../families/families.repository';
import type { Member } from '../../families/member';
import { Refusal } from '../../http/refusal';
import { RateLimits } from '../../limits/rate-limits';
import { AccountSections } from './account-sections';
import { FamilySections } from './family-sections';
import { lazyJson } from './lazy-json';

const FORMAT_VERSION = 1;

@Injectable()
export class ExportService {
  constructor(
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly signIns: SignInsRepository,
    private readonly families: FamiliesRepository,
    private readonly account: AccountSections,
    private readonly family: FamilySections,
    private readonly looks: Looks,
  ) {}

  /** The export's text. It breaks off if the caller's sign-in or rights change meanwhile. */
  async open(caller: Caller): Promise<AsyncIterable<string>> {
    await this.limits.spend('exportsPerAccount', caller.userId);
    const places = await this.placesOf(caller);
    for (const member of places) {
      if (may(member, 'seeLocation')) this.looks.note(member, 'history');
    }
    const document = {
      formatVersion: FORMAT_VERSION,
      exportedAt: this.clock.now(),
      ...this.account.of(caller.userId),
      families: places.map(member => ({
        id: member.familyId,
        ...this.family.of(member),
      })),
    };
    return lazyJson(document, async () => {
      if (!isDeepStrictEqual(await this.placesOf(caller), places))
        throw new Refusal('forbidden');
    });
  }

  private async placesOf(caller: Caller): Promise<Member[]> {
    if (!(await this.signIns.find(caller))) throw new Refusal('unauthorized');
    return this.families
      .members()
      .where('userId', '=', caller.userId)
      .orderBy('familyId')
      .execute();
  }
}
