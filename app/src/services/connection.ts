import { TIMING } from '../config/timing';
import { Store } from './store';

export type ConnectionState = 'online' | 'slow' | 'offline';

/** Whether the server answers, judged by what became of the latest requests. */
export class Connection {
  readonly state = new Store<ConnectionState>('online');
  private readonly overdueReads = new Set<unknown>();
  private reachable = true;

  report(reachable: boolean) {
    this.reachable = reachable;
    this.publish();
  }

  /** Call what it returns when the read has ended. */
  timeRead() {
    const timer = setTimeout(() => {
      this.overdueReads.add(timer);
      this.publish();
    }, TIMING.slowAfterMs);
    return () => {
      clearTimeout(timer);
      this.overdueReads.delete(timer);
      this.publish();
    };
  }

  private publish() {
    if (!this.reachable) this.state.set('offline');
    else this.state.set(this.overdueReads.size > 0 ? 'slow' : 'online');
  }
}
