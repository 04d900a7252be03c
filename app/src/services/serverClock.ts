import { SECOND } from '@mitaine/contract';
import { STORAGE_KEYS } from '../config/storage';
import { preferences } from './preferences';
import { Store } from './store';

/** The server's time. By a phone's clock that runs late, an old fix would look fresh. */
export class ServerClock {
  readonly offsetMs = new Store(0);

  readonly now = () => Date.now() + this.offsetMs.get();

  async restore() {
    const saved = await preferences.read(STORAGE_KEYS.clockOffset);
    this.offsetMs.set(Number(saved) || 0);
  }

  /**
   * The header was stamped, to the second, somewhere between `sentAt` and now.
   * The offset moves only as far as that proves it wrong, so a slow answer does no harm.
   */
  correct(dateHeader: string, sentAt: number) {
    const stamped = Date.parse(dateHeader);
    const least = stamped - Date.now();
    const most = stamped + SECOND - sentAt;
    const offset = Math.max(least, Math.min(most, this.offsetMs.get()));
    if (Number.isNaN(offset) || offset === this.offsetMs.get()) return;
    this.offsetMs.set(offset);
    preferences.write(STORAGE_KEYS.clockOffset, String(offset));
  }
}
