import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '../../config/storage';
import { Store } from '../store';
import type { OutboxItem } from './edit';

async function readItems(prefix: string) {
  const keys = await AsyncStorage.getAllKeys();
  const rows = await Promise.all(
    keys
      .filter(key => key.startsWith(prefix))
      .map(key => AsyncStorage.getItem(key)),
  );
  return rows.flatMap(row => (row ? [JSON.parse(row) as OutboxItem] : []));
}

/** The files that any user of this phone has yet to send. */
export async function waitingFiles() {
  const items = await readItems(STORAGE_KEYS.anyOutboxPrefix);
  return items.flatMap(({ write }) => write.upload?.file ?? []);
}

/** One user's waiting items, a row each. A change shows only once it is on disk. */
export class SavedQueue {
  readonly items = new Store<OutboxItem[]>([]);
  private readonly prefix: string;
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor(userId: string) {
    this.prefix = STORAGE_KEYS.outboxPrefix(userId);
  }

  async load() {
    const items = await readItems(this.prefix);
    this.items.set(items.sort((a, b) => a.rank - b.rank));
  }

  /** Changes run one at a time, each on what the one before left. */
  change(next: (items: OutboxItem[]) => OutboxItem[]): Promise<void> {
    const change = this.lastChange.then(() =>
      this.save(next(this.items.get())),
    );
    this.lastChange = change.catch(() => undefined);
    return change;
  }

  private async save(items: OutboxItem[]) {
    const before = new Set(this.items.get());
    const keptIds = new Set(items.map(item => item.id));
    // Removals come last: if the app dies between the two, an item is repeated, not lost.
    for (const item of items) {
      if (before.has(item)) continue;
      await AsyncStorage.setItem(this.prefix + item.id, JSON.stringify(item));
    }
    for (const { id } of before) {
      if (!keptIds.has(id)) await AsyncStorage.removeItem(this.prefix + id);
    }
    this.items.set(items);
  }
}
