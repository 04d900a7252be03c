import {
  CONSENT_TEXT,
  LIMITS,
  type PairWatchDto,
  type Watch,
  type WatchLabelDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { ActivityLog } from '../activity/activity-log';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { FamiliesRepository } from '../families/families.repository';
import { demand } from '../families/member';
import { found, Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { LiveEvents } from '../realtime/live-events';
import { PhoneSockets } from '../realtime/phone-sockets';
import { UsersRepository } from '../users/users.repository';
import { FrameRoutes } from '../watch-link/frame-routes';
import { HandledFrames } from '../watch-link/handled-frames';
import { WatchLinks } from '../watch-link/watch-links';
import { knownTimeZone } from '../watches/local-time';
import { WatchesRepository } from '../watches/watches.repository';
import { WatchesService } from '../watches/watches.service';
import { PairingRepository } from './pairing.repository';

@Injectable()
export class PairingService {
  constructor(
    frames: FrameRoutes,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly pairings: PairingRepository,
    private readonly families: FamiliesRepository,
    private readonly users: UsersRepository,
    private readonly watchRows: WatchesRepository,
    private readonly watches: WatchesService,
    private readonly handled: HandledFrames,
    private readonly links: WatchLinks,
    private readonly sockets: PhoneSockets,
    private readonly events: LiveEvents,
    private readonly activity: ActivityLog,
  ) {
    frames.onFromAnyWatch('pairing.open', (imei, { id }) =>
      this.openWindow(imei, id),
    );
  }

  /** Refuses a label that could not be paired now. */
  async check(userId: string, label: WatchLabelDto): Promise<void> {
    const stock = await this.limits.guess(
      [
        ['wrongPairingCodesPerAccount', userId],
        ['wrongPairingCodesPerImei', label.imei],
      ],
      () => this.pairings.findStock(label),
    );
    if (!stock) throw new Refusal('unknown_watch');
    if (stock.watchId) throw new Refusal('already_paired');

    // A previous owner knows the label, so it also takes a hand on the watch.
    const { everPaired, pairingOpenedAt } = stock;
    const isOpen =
      pairingOpenedAt &&
      later(pairingOpenedAt, LIMITS.pairingWindowMs) >= this.clock.now();
    if (everPaired && !isOpen) throw new Refusal('pairing_closed');
  }

  pair(userId: string, form: PairWatchDto): Promise<Watch> {
    return this.db.atomically(async () => {
      await this.db.lock(`stock:${form.imei}`);
      await this.check(userId, form);
      const familyId = form.familyId ?? (await this.startFamily(userId));
      return this.families.inTurn(familyId, () =>
        this.addWatch(familyId, userId, form),
      );
    });
  }

  private async startFamily(userId: string): Promise<string> {
    const familyId = await this.families.create(userId);
    this.sockets.changeRights({ familyId, userId });
    return familyId;
  }

  private async addWatch(
    familyId: string,
    userId: string,
    { imei, childName, birthYear, timeZone }: PairWatchDto,
  ): Promise<Watch> {
    const admin = demand(
      await this.families.findMember(familyId, userId),
      'manage',
    );
    const siblings = await this.watchRows.ofFamily(familyId);
    if (siblings.length >= LIMITS.watchesPerFamily) {
      throw new Refusal('watch_limit');
    }

    const { id: watchId, pairedAt } = await this.watchRows.insert({
      familyId,
      imei,
      childName,
      birthYear,
      timeZone: knownTimeZone(timeZone),
      pairedAt: this.clock.now(),
    });
    const { language } = found(await this.users.findBy('id', userId));
    await this.pairings.keepConsent({
      watchId,
      userId,
      wording: CONSENT_TEXT[language],
      givenAt: pairedAt,
    });
    await this.pairings.updateStock(imei, {
      everPaired: true,
      pairingOpenedAt: null,
    });

    await this.activity.record({
      familyId,
      userId,
      watchId,
      action: 'watch_paired',
    });
    this.links.changePairing(imei);
    this.events.listChanged(familyId, 'watches');
    return this.watches.describe(admin, watchId);
  }

  private openWindow(imei: string, frameId: string): Promise<void> {
    return this.db.atomically(async () => {
      const [isNew] = await this.handled.keepNew([{ imei, frameId }]);
      if (!isNew) return;
      await this.pairings.updateStock(imei, {
        pairingOpenedAt: this.clock.now(),
      });
    });
  }
}
