import {
  CommandAckDto,
  LIMITS,
  uuid,
  type Command,
  type CommandFrame,
  type CommandName,
  type CommandPayloads,
  type SettingName,
  type SyncState,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { LiveEvents } from '../realtime/live-events';
import { fieldsOf } from '../watch-link/frame';
import { FrameRoutes } from '../watch-link/frame-routes';
import { WatchLinks, type Addressed } from '../watch-link/watch-links';
import {
  CommandsRepository,
  type CommandRow,
  type SettledCommand,
} from './commands.repository';
import { SettingsSync } from './settings-sync';

const asFrame = ({ watchId, id, name, payload }: CommandRow): Addressed => [
  watchId,
  { type: 'command', id, name, payload } as CommandFrame,
];

function asCommand(row: CommandRow, state: SyncState): Command {
  const { id, watchId, name, createdAt } = row;
  return { id, watchId, name, state, createdAt: createdAt.toISOString() };
}

/** The queue of what watches are asked to do. */
@Injectable()
export class CommandsService {
  private readonly expiries: Queue<{ commandIds: string[] }>;

  constructor(
    jobs: Jobs,
    frames: FrameRoutes,
    settings: SettingsSync,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly commands: CommandsRepository,
    private readonly links: WatchLinks,
    private readonly events: LiveEvents,
  ) {
    this.expiries = jobs.define({
      name: 'command-expiry',
      handle: async ({ commandIds }) =>
        this.announce(await commands.remove(commandIds), 'failed'),
    });
    frames.on('command.ack', 'inTurn', (watch, frame) => {
      const { commandId } = fieldsOf(frame, CommandAckDto);
      const isRequest = !uuid.check(commandId);
      return isRequest
        ? this.acknowledge(watch.watchId, commandId)
        : settings.acknowledge(watch, commandId);
    });
    links.catchUp(async watches => {
      const since = later(clock.now(), -LIMITS.commandAckWithinMs);
      const watchIds = watches.map(({ watchId }) => watchId);
      return (await commands.waiting(watchIds, since)).map(asFrame);
    });
  }

  /** Asks these watches to do something now. Unanswered, the request expires. */
  request<Name extends Exclude<CommandName, SettingName>>(
    watchIds: string[],
    name: Name,
    payload: CommandPayloads[Name],
  ): Promise<Command[]> {
    if (watchIds.length === 0) return Promise.resolve([]);
    const createdAt = this.clock.now();
    return this.db.atomically(async () => {
      const rows = await this.commands.insert(watchIds, {
        name,
        payload,
        createdAt,
      });
      await this.expiries.enqueue(
        [{ commandIds: rows.map(({ id }) => id) }],
        later(createdAt, LIMITS.commandAckWithinMs),
      );
      this.links.send(rows.map(asFrame));
      return rows.map(row => asCommand(row, 'pending'));
    });
  }

  /** An ack for a command that has expired, or never was, has no effect. */
  private async acknowledge(watchId: string, commandId: string): Promise<void> {
    const settled = await this.commands.removeThrough(watchId, commandId);
    this.announce(settled, 'synced');
  }

  private announce(rows: SettledCommand[], state: SyncState): void {
    for (const row of rows) {
      const command = asCommand(row, state);
      // The server asks for a fix at a zone's edge, so even a request's timing says where the child is.
      this.events.toFamily(row.familyId, 'seeLocation', 'command.ack', command);
    }
  }
}
