import {
  allowsCall,
  CALL_ENDINGS,
  LIMITS,
  SECOND,
  type CallEnding,
  type CallRefDto,
  type CallSession,
  type CallSignalDto,
  type HangUpDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { SignInsRepository } from '../auth/sign-ins.repository';
import { SettingsSync } from '../commands/settings-sync';
import { Clock, later } from '../config/clock';
import { ContactsService } from '../contacts/contacts.service';
import { Database } from '../database/database';
import { FamiliesRepository } from '../families/families.repository';
import { found, Refusal } from '../http/refusal';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { ClassMode } from '../schedules/class-mode';
import { CallAnnouncer } from './call-announcer';
import {
  endingOfHangUp,
  hasLostAParty,
  isParty,
  type Party,
} from './call-rules';
import { CallsRepository, type CallOwner } from './calls.repository';
import type { CallRow } from './calls.tables';

type Dialled = Pick<CallRow, 'watchId' | 'userId' | 'media'>;

/** It applies only while the call is still in `state`. */
type Deadline = Pick<CallRow, 'familyId' | 'watchId' | 'userId' | 'state'> &
  CallRefDto;

const ownCall = (party: Party, call?: CallRow) =>
  found(call && isParty(call, party) ? call : undefined);

/** A call's states. Each open call has a deadline waiting, so none outlives its parties. */
@Injectable()
export class CallsService {
  private readonly deadlines: Queue<Deadline>;

  constructor(
    jobs: Jobs,
    sync: SettingsSync,
    signIns: SignInsRepository,
    private readonly db: Database,
    private readonly calls: CallsRepository,
    private readonly announcer: CallAnnouncer,
    private readonly families: FamiliesRepository,
    private readonly contacts: ContactsService,
    private readonly classMode: ClassMode,
    private readonly clock: Clock,
  ) {
    this.deadlines = jobs.define({
      name: 'call-deadline',
      timeoutMs: 5 * SECOND,
      retryEveryMs: SECOND,
      handle: deadline => this.reach(deadline),
    });
    sync.onChange('contacts', ({ watchId }) => this.endUnlessAllowed(watchId));
    signIns.afterRemoval(signInId => this.endAllOf({ signInId }, 'hung_up'));
  }

  async ring(caller: Party, dialled: Dialled): Promise<CallSession> {
    const { watchId } = dialled;
    const { side: initiator, signInId } = caller;
    const { familyId } = found(await this.calls.childOf(watchId));
    return this.families.inTurn(familyId, async () => {
      await this.authorize(caller, familyId, dialled);
      await this.clearLine(caller, watchId);
      const startedAt = this.clock.now();
      const call = await this.calls.insert({
        ...dialled,
        familyId,
        initiator,
        signInId,
        startedAt,
      });
      await this.setDeadline(call, LIMITS.callRingMs);
      await this.announcer.ringing(call);
      return this.announcer.tell('call.ring', call);
    });
  }

  accept(party: Party, { callId }: CallRefDto): Promise<CallSession> {
    return this.calls.locked(callId, async row => {
      const { state, initiator } = ownCall(party, row);
      if (initiator === party.side) throw new Refusal('forbidden');
      if (state !== 'ringing') throw new Refusal('wrong_call_state');
      const now = this.clock.now();
      const call = await this.calls.update(callId, {
        state: 'active',
        signInId: party.signInId,
        answeredAt: now,
        userHeardAt: now,
        watchHeardAt: now,
      });
      await this.setDeadline(call, LIMITS.callCheckEveryMs);
      return this.announcer.tell('call.accept', call);
    });
  }

  hangUp(party: Party, request: HangUpDto): Promise<CallSession> {
    return this.calls.locked(request.callId, async row => {
      const call = ownCall(party, row);
      if (call.endedAt) return this.announcer.sessionOf(call);
      return this.end(call, endingOfHangUp(call, party, request));
    });
  }

  /** Notes that a party is still there, and answers where the call stands. */
  hear(party: Party, { callId }: CallRefDto): Promise<CallSession> {
    return this.calls.locked(callId, async row => {
      const call = ownCall(party, row);
      await this.calls.update(callId, {
        [`${party.side}HeardAt`]: this.clock.now(),
      });
      return this.announcer.sessionOf(call);
    });
  }

  async signal(party: Party, signal: CallSignalDto): Promise<CallRefDto> {
    const { callId } = signal;
    const call = ownCall(
      party,
      await this.calls.byId(callId).executeTakeFirst(),
    );
    if (call.state !== 'active') throw new Refusal('wrong_call_state');
    this.announcer.relay(call, party.side, signal);
    return { callId };
  }

  /** The calls from a watch that this user can still answer. */
  async ringingFor(userId: string): Promise<CallSession[]> {
    const calls = await this.calls
      .openOf({ userId })
      .where('signInId', 'is', null)
      .execute();
    return calls.map(call => this.announcer.sessionOf(call));
  }

  /** Call it before deleting what calls cascade from, so that both parties are told. */
  endAllOf(owner: CallOwner, ending: CallEnding): Promise<void> {
    return this.db.atomically(async () => {
      for (const call of await this.calls.openOf(owner).forUpdate().execute()) {
        await this.end(call, ending);
      }
    });
  }

  private async authorize(
    { side }: Party,
    familyId: string,
    { watchId, userId, media }: Dialled,
  ): Promise<void> {
    found(await this.families.findMember(familyId, userId));
    const contact = await this.contacts.linkedTo(watchId, userId);
    if (!allowsCall(contact, media)) throw new Refusal('forbidden');
    const getsThrough = side === 'watch' || contact?.isEmergency;
    if (!getsThrough && (await this.classMode.until(watchId))) {
      throw new Refusal('in_class');
    }
  }

  /** A phone or a watch that dials while on a call has restarted, and lost that call. */
  private async clearLine(
    { side, signInId }: Party,
    watchId: string,
  ): Promise<void> {
    if (signInId) await this.endAllOf({ signInId }, 'lost');
    const call = await this.lockOpenCall(watchId);
    if (!call) return;
    const watchWasOnIt = call.state === 'active' || call.initiator === 'watch';
    if (side === 'user' || !watchWasOnIt) throw new Refusal('watch_busy');
    await this.end(call, 'lost');
  }

  private async endUnlessAllowed(watchId: string): Promise<void> {
    const call = await this.lockOpenCall(watchId);
    if (!call) return;
    const contact = await this.contacts.linkedTo(watchId, call.userId);
    if (!allowsCall(contact, call.media)) await this.end(call, 'not_allowed');
  }

  private lockOpenCall(watchId: string) {
    return this.calls.openOf({ watchId }).forUpdate().executeTakeFirst();
  }

  private setDeadline(
    { id: callId, familyId, watchId, userId, state }: CallRow,
    inMs: number,
  ): Promise<void> {
    return this.deadlines.enqueue(
      [{ callId, familyId, watchId, userId, state }],
      later(this.clock.now(), inMs),
    );
  }

  private reach({ callId, state }: Deadline): Promise<unknown> {
    return this.calls.locked(callId, async call => {
      if (call?.state !== state) return undefined;
      if (state === 'ringing') return this.end(call, 'no_answer');
      if (hasLostAParty(call, this.clock.now())) return this.end(call, 'lost');
      await this.setDeadline(call, LIMITS.callCheckEveryMs);
      return this.announcer.tell('call.check', call);
    });
  }

  private async end({ id }: CallRow, ending: CallEnding): Promise<CallSession> {
    const state = CALL_ENDINGS[ending];
    const call = await this.calls.update(id, {
      state,
      ending,
      endedAt: this.clock.now(),
    });
    if (state === 'missed') await this.announcer.missed(call);
    return this.announcer.tell('call.end', call);
  }
}
