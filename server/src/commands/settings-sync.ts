import {
  LIMITS,
  SETTING_NAMES,
  type CommandFrame,
  type FamilySubject,
  type SettingName,
  type SettingStates,
  type SettingSync,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { FamiliesRepository } from '../families/families.repository';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { LiveEvents } from '../realtime/live-events';
import { WatchLinks, type Addressed } from '../watch-link/watch-links';
import {
  RevisionsRepository,
  syncStateOf,
  type Revision,
} from './revisions.repository';
import { readSettingCommandId, settingCommandId } from './setting-ids';

export interface FamilyWatch {
  familyId: string;
  watchId: string;
}

/** Reads a setting of many watches at once, by watch id. */
type Reader<Name extends SettingName = SettingName> = (
  watchIds: string[],
) => Promise<Map<string, SettingStates[Name]>>;

type Listener = (watch: FamilyWatch) => Promise<unknown>;
type Sweep = (synced: Revision) => Promise<unknown>;
type Sent = FamilyWatch & Revision & { commandId: string };

const SHOWN_IN: Record<SettingName, FamilySubject[]> = {
  clock: [],
  contacts: ['contacts'],
  classMode: ['class-schedules', 'days-off'],
  alarms: ['alarms'],
};

const UNTOUCHED = { latest: 0, synced: 0, overdue: 0 };

/**
 * Keeps each watch's settings in step with the database. Every change makes a
 * revision and sends the whole state; an ack settles the changes up to its own.
 */
@Injectable()
export class SettingsSync {
  private readonly readers = new Map<SettingName, Reader>();
  private readonly listeners: [SettingName, Listener][] = [];
  private readonly sweeps = new Map<SettingName, Sweep>();
  private readonly deadlines: Queue<Sent>;

  constructor(
    jobs: Jobs,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly families: FamiliesRepository,
    private readonly revisions: RevisionsRepository,
    private readonly links: WatchLinks,
    private readonly events: LiveEvents,
  ) {
    this.deadlines = jobs.define({
      name: 'setting-deadline',
      handle: sent => this.settle(sent, 'failed'),
    });
    links.catchUp(watches =>
      this.currentFrames(
        watches.map(({ watchId }) => watchId),
        SETTING_NAMES,
      ),
    );
  }

  /** Declares where a setting's state comes from. Call it from a constructor. */
  define<Name extends SettingName>(name: Name, read: Reader<Name>): void {
    this.readers.set(name, read);
  }

  /** Runs `listener` after each change to a setting, in its transaction. */
  onChange(name: SettingName, listener: Listener): void {
    this.listeners.push([name, listener]);
  }

  /** Runs `sweep` when the watch has acknowledged a revision, in the same transaction. */
  onSynced(name: SettingName, sweep: Sweep): void {
    this.sweeps.set(name, sweep);
  }

  /** Runs `write` in the family's turn, then sends the watch the state that it leaves. */
  change<T>(
    { familyId, watchId }: FamilyWatch,
    name: SettingName,
    write: (revision: number) => Promise<T>,
  ): Promise<T> {
    return this.families.inTurn(familyId, async () => {
      const revision = await this.revisions.next(watchId, name);
      const result = await write(revision);
      const commandId = settingCommandId(name, revision);
      const sent = { familyId, watchId, name, revision, commandId };
      this.links.send(await this.framesOf(name, [sent]));
      await this.deadlines.enqueue(
        [sent],
        later(this.clock.now(), LIMITS.commandAckWithinMs),
      );
      for (const [heard, listener] of this.listeners) {
        if (heard === name) await listener({ familyId, watchId });
      }
      this.refreshPhones(familyId, name);
      return result;
    });
  }

  /** Sends settings whose state the open transaction has already changed. */
  async changed(watch: FamilyWatch, ...names: SettingName[]): Promise<void> {
    for (const name of names) await this.change(watch, name, async () => {});
  }

  /** Sends what the watch has not acknowledged, and gives it five more minutes. */
  retry(watch: FamilyWatch): Promise<SettingSync[]> {
    return this.families.inTurn(watch.familyId, async () => {
      for (const { id: name, syncState } of await this.states(watch.watchId)) {
        if (syncState === 'synced') continue;
        await this.change(watch, name, () =>
          this.revisions.forgetOverdue(watch.watchId, name),
        );
      }
      return this.states(watch.watchId);
    });
  }

  /** Sends connected watches a setting that nobody changed, but that has aged. */
  async refresh(watchIds: string[], name: SettingName): Promise<void> {
    this.links.send(await this.currentFrames(watchIds, [name]));
  }

  /** Each setting is in the state of its oldest change that still waits. */
  async states(watchId: string): Promise<SettingSync[]> {
    const rows = await this.revisions.of([watchId]);
    return SETTING_NAMES.map(id => {
      const marks = rows.find(({ name }) => name === id) ?? UNTOUCHED;
      const oldest = Math.min(marks.synced + 1, marks.latest);
      return { id, syncState: syncStateOf(oldest, marks) };
    });
  }

  async acknowledge(
    { familyId, watchId }: FamilyWatch,
    commandId: string,
  ): Promise<void> {
    const acked = readSettingCommandId(commandId);
    if (!acked?.revision) return;
    const sent = { familyId, watchId, commandId, ...acked };
    await this.db.atomically(() => this.settle(sent, 'synced'));
  }

  private async settle(sent: Sent, state: 'synced' | 'failed'): Promise<void> {
    const mark = state === 'synced' ? 'synced' : 'overdue';
    if (!(await this.revisions.mark(mark, sent))) return;
    const { familyId, watchId, name, commandId: id } = sent;
    if (state === 'synced') await this.sweeps.get(name)?.(sent);
    const outcome = { id, watchId, name, state };
    this.events.toFamily(familyId, 'belong', 'command.ack', outcome);
    this.refreshPhones(familyId, name);
  }

  private refreshPhones(familyId: string, name: SettingName): void {
    for (const subject of [...SHOWN_IN[name], 'sync' as const]) {
      this.events.listChanged(familyId, subject);
    }
  }

  /** Revisions are read before states, so a frame never claims more than it holds. */
  private async currentFrames(
    watchIds: string[],
    names: readonly SettingName[],
  ): Promise<Addressed[]> {
    const rows = await this.revisions.of(watchIds);
    const marks = new Map(rows.map(row => [row.watchId + row.name, row]));
    const frames: Addressed[] = [];
    for (const name of names) {
      const due = watchIds.flatMap(watchId => {
        const { latest, synced } = marks.get(watchId + name) ?? UNTOUCHED;
        // A newly paired watch has empty lists, but no clock.
        if (latest === 0 && name !== 'clock') return [];
        // When thousands reconnect, acks that settle nothing then cost no query.
        const commandId = settingCommandId(name, synced < latest ? latest : 0);
        return { watchId, revision: latest, commandId };
      });
      frames.push(...(await this.framesOf(name, due)));
    }
    return frames;
  }

  private async framesOf(
    name: SettingName,
    due: Pick<Sent, 'watchId' | 'revision' | 'commandId'>[],
  ): Promise<Addressed[]> {
    if (due.length === 0) return [];
    const states = await this.readers.get(name)?.(due.map(to => to.watchId));
    return due.flatMap(({ watchId, revision, commandId: id }): Addressed[] => {
      const state = states?.get(watchId);
      if (!state) return [];
      const payload = { revision, ...state };
      return [
        [watchId, { type: 'command', id, name, payload } as CommandFrame],
      ];
    });
  }
}
