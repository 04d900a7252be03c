import type { Message } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Bus } from '../cluster/bus';
import { SettingsSync } from '../commands/settings-sync';
import { Batcher } from '../database/batcher';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { ClassMode } from '../schedules/class-mode';
import { SosHooks } from '../sos/sos-hooks';
import type { Link } from '../watch-link/link';
import { WatchLinks } from '../watch-link/watch-links';
import { MessagesRepository } from './messages.repository';
import { ThreadsRepository } from './threads.repository';

/** More follow once the link has taken these, whether or not the watch confirms them. */
const AT_ONCE_PER_THREAD = 20;

/** What has been done on one link. A new link starts again from what the watch has confirmed. */
interface Progress {
  sentThrough: Map<string, number>;
  wakesAt?: number;
}

export const asSeenByWatch = (message: Message): Message => ({
  ...message,
  mediaPath: message.mediaPath?.replace(/^\/families\/[^/]+/, '/watch') ?? null,
});

/** Sends each watch its messages in order, once on each link, and never during class. */
@Injectable()
export class WatchDelivery {
  /** After the commit, has the server that holds this watch's link send what may now go. */
  readonly wake: (watchId: string) => void;

  private readonly progress = new WeakMap<Link, Progress>();
  private readonly classEnds: Queue<{ watchId: string }>;
  private readonly woken = new Batcher((watchIds: string[]) =>
    this.deliver(watchIds),
  );

  constructor(
    bus: Bus,
    jobs: Jobs,
    sos: SosHooks,
    settings: SettingsSync,
    private readonly links: WatchLinks,
    private readonly messages: MessagesRepository,
    private readonly threads: ThreadsRepository,
    private readonly classMode: ClassMode,
  ) {
    this.wake = bus.topic('watch-messages', (watchId: string) =>
      this.wakeHere(watchId),
    );
    const recheck = async (watch: { watchId: string }) =>
      this.wake(watch.watchId);
    this.classEnds = jobs.define({
      name: 'messages-after-class',
      handle: recheck,
    });
    sos.afterSos(recheck);
    settings.onChange('classMode', recheck);
    settings.onChange('clock', recheck);
    settings.onChange('contacts', recheck);
    links.catchUp(async watches => {
      await this.deliver(watches.map(({ watchId }) => watchId));
      return [];
    });
  }

  private wakeHere(watchId: string): void {
    if (!this.links.of(watchId)) return;
    this.links.insist(() => this.woken.add(watchId));
  }

  private async deliver(watchIds: string[]): Promise<void> {
    const targets = [...new Set(watchIds)].flatMap(watchId => {
      const link = this.links.of(watchId);
      return link ? [{ watchId, link, progress: this.progressOf(link) }] : [];
    });
    const waiting = await this.messages.waitingFor(
      targets.map(({ watchId }) => watchId),
      Object.fromEntries(
        targets.flatMap(({ progress }) => [...progress.sentThrough]),
      ),
      AT_ONCE_PER_THREAD,
    );
    for (const { watchId, link, progress } of targets) {
      const own = await this.stillAllowed(
        watchId,
        waiting.flatMap(([id, message]) => (id === watchId ? message : [])),
      );
      if (own.length === 0 || (await this.holds(watchId, progress))) continue;
      for (const message of own) {
        const { threadId, sequence } = message;
        if (sequence <= (progress.sentThrough.get(threadId) ?? 0)) continue;
        progress.sentThrough.set(threadId, sequence);
        link.send({ type: 'message.new', ...asSeenByWatch(message) });
      }
      if (own.length >= AT_ONCE_PER_THREAD) {
        link.onceDrained(() => this.wakeHere(watchId));
      }
    }
  }

  /** Nothing reaches the child from someone who lost the right while their message waited. */
  private async stillAllowed(watchId: string, messages: Message[]) {
    if (messages.length === 0) return [];
    const seats = await this.threads.seats({ watchId });
    return messages.filter(({ threadId }) =>
      seats.some(seat => seat.threadId === threadId),
    );
  }

  /** Whether the child is in class. If so, a job wakes this when it ends. */
  private async holds(watchId: string, progress: Progress): Promise<boolean> {
    const until = await this.classMode.until(watchId);
    if (until && progress.wakesAt !== until.getTime()) {
      await this.classEnds.enqueue([{ watchId }], until);
      progress.wakesAt = until.getTime();
    }
    return !!until;
  }

  private progressOf(link: Link): Progress {
    const progress = this.progress.get(link) ?? { sentThrough: new Map() };
    this.progress.set(link, progress);
    return progress;
  }
}
