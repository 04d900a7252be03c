import type { ServerFrame } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Bus } from '../cluster/bus';
import { Heartbeat } from '../cluster/heartbeat';
import { Batcher } from '../database/batcher';
import { logFailure } from '../logging/unattended';
import type { PairedWatch } from './frame';
import { Handshakes } from './handshakes';
import type { Link } from './link';
import { Presence } from './presence';

export type Addressed = [watchId: string, frame: ServerFrame];
type CatchUp = (watches: PairedWatch[]) => Promise<Addressed[]>;

/** The links that this server holds, and the way to a watch on any server. */
@Injectable()
export class WatchLinks {
  readonly all = new Set<Link>();
  /** Sends after the commit, to watches that are connected. What must arrive needs a `catchUp`. */
  readonly send: (frames: Addressed[]) => void;
  /** Closes a watch's link, so that its next hello tells it of its new pairing. */
  readonly changePairing: (imei: string) => void;

  private readonly paired = new Map<string, Link>();
  private readonly catchUps: CatchUp[] = [];
  private readonly arrivals = new Batcher((watches: PairedWatch[]) =>
    this.sendWhatWaits(watches),
  );
  /** Work that the database failed, which `retry` does again. */
  private readonly owed: (() => Promise<unknown>)[] = [];

  constructor(
    bus: Bus,
    heartbeat: Heartbeat,
    private readonly presence: Presence,
    private readonly handshakes: Handshakes,
  ) {
    this.send = bus.topic('watch-frames', (frames: Addressed[]) =>
      this.sendHere(frames),
    );
    this.changePairing = bus.topic('pairing', (imei: string) =>
      this.closeWhere(link => link.imei === imei),
    );
    bus.onGap(() => {
      this.closeWhere(link => !link.watch);
      for (const { watch } of this.paired.values()) {
        if (watch) this.insist(() => this.arrivals.add(watch));
      }
    });
    heartbeat.watch({
      died: serverIds => presence.releaseServers(serverIds),
      revived: () =>
        presence.reclaim([...this.paired.values()].map(({ id }) => id)),
    });
  }

  /** Declares where to find what waited for watches that have just connected. */
  catchUp(find: CatchUp): void {
    this.catchUps.push(find);
  }

  /** The watch's link, if this server holds it and has answered its hello. */
  of(watchId: string): Link | undefined {
    const link = this.paired.get(watchId);
    return link?.isGreeted ? link : undefined;
  }

  /** Makes this the watch's link, and marks the watch online. */
  claim(link: Link, watch: PairedWatch): Promise<void> {
    this.paired.get(watch.watchId)?.close('replaced');
    this.paired.set(watch.watchId, link);
    return this.record(link, watch, true);
  }

  welcome({ watch }: Link): void {
    if (watch) this.insist(() => this.arrivals.add(watch));
  }

  release(link: Link): void {
    this.all.delete(link);
    const { watch } = link;
    if (!watch || this.paired.get(watch.watchId) !== link) return;
    this.paired.delete(watch.watchId);
    this.insist(() => this.record(link, watch, false));
  }

  retry(): void {
    for (const work of this.owed.splice(0)) this.insist(work);
  }

  /** Runs `work`, and again later for as long as it fails. */
  insist(work: () => Promise<unknown>): void {
    work().catch((error: unknown) => {
      if (this.owed.length === 0) logFailure("Keeping a watch's link", error);
      this.owed.push(work);
    });
  }

  private record(link: Link, { watchId }: PairedWatch, online: boolean) {
    const { id: linkId, heardAt } = link;
    return this.presence.record({ watchId, linkId, online, heardAt });
  }

  private async sendWhatWaits(watches: PairedWatch[]): Promise<void> {
    await this.handshakes.giveWay();
    for (const find of this.catchUps) this.sendHere(await find(watches));
  }

  private sendHere(frames: Addressed[]): void {
    for (const [watchId, frame] of frames) {
      // The hello's ack comes first; the catch-up that follows it finds the rest.
      this.of(watchId)?.send(frame);
    }
  }

  private closeWhere(isStale: (link: Link) => boolean): void {
    for (const link of this.all) {
      if (isStale(link)) link.close('pairing_changed');
    }
  }
}
