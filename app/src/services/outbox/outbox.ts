import type { LocalFile } from '../../device/parts';
import { asFailure, isPassing, type Failure } from '../api/failure';
import { Backoff } from '../backoff';
import { newId } from '../ids';
import { Store } from '../store';
import type { Edit, OutboxItem } from './edit';
import { isIdentified } from './effects';
import { SavedQueue } from './savedQueue';

/** An item that keeps crashing the server must not hold up the others for ever. */
const SERVER_ERRORS_PER_ITEM = 5;

export interface OutboxParts {
  userId: string;
  send: (item: OutboxItem, signal: AbortSignal) => Promise<unknown>;
  onAccepted: (item: OutboxItem, answer: unknown) => void;
  discard: (file: LocalFile) => Promise<void>;
}

const dependsOn = (item: OutboxItem, other: OutboxItem) =>
  other.effect.kind === 'create' &&
  other.effect.recordId === item.effect.recordId;

function nextToSend(items: OutboxItem[]) {
  const refused = items.filter(item => item.refusal);
  return items.find(
    item => !item.refusal && !refused.some(other => dependsOn(item, other)),
  );
}

/** One user's edits and messages. They wait on disk, and are sent in order, once. */
export class Outbox {
  /** The label of the last edit that could not be put on disk. */
  readonly unsaved = new Store<string | null>(null);

  private readonly queue: SavedQueue;
  private readonly closing = new AbortController();
  private readonly serverIds = new Map<string, string>();
  private readonly backoff = new Backoff(() => this.flush());
  private sending = false;
  private serverErrors = 0;

  constructor(private readonly parts: OutboxParts) {
    this.queue = new SavedQueue(parts.userId);
  }

  get items() {
    return this.queue.items;
  }

  open() {
    return this.queue.load();
  }

  /** Resolves once the edit is on disk, and rejects if it could not be put there. */
  add(edit: Edit) {
    const saved = this.queue.change(items => [
      ...items,
      this.withServerId({
        ...edit,
        id: newId(),
        idempotencyKey: newId(),
        rank: (items.at(-1)?.rank ?? 0) + 1,
      }),
    ]);
    saved.then(this.flush, () => this.unsaved.set(edit.label));
    return saved;
  }

  async retry({ id, refusal, idempotencyKey }: OutboxItem) {
    // After a crash the write may have been made, and only the same key can tell.
    const key = refusal?.code === 'server_error' ? idempotencyKey : newId();
    await this.amend(id, { refusal: undefined, idempotencyKey: key });
    this.flush();
  }

  /** Gives up a refused item, and the edits of a record that it would have made. */
  async dismiss(refused: OutboxItem) {
    const goes = (item: OutboxItem) =>
      item.id === refused.id || dependsOn(item, refused);
    const gone = this.items.get().filter(goes);
    await this.queue.change(items => items.filter(item => !goes(item)));
    await Promise.all(gone.map(item => this.discardUpload(item)));
  }

  /** The id that a record has now, given the one that it was created under. */
  currentId(recordId: string) {
    return this.serverIds.get(recordId) ?? recordId;
  }

  /** Sends what waits now, rather than at the next retry. */
  readonly flush = () => {
    if (!this.sending) void this.drain();
  };

  /** Sends nothing more. What waits stays on disk until the same user is back. */
  close() {
    this.closing.abort();
    this.backoff.cancel();
  }

  private async drain() {
    this.backoff.cancel();
    this.sending = true;
    try {
      while (!this.closing.signal.aborted) {
        const item = nextToSend(this.items.get());
        if (!item) break;
        await this.deliver(item);
        this.backoff.reset();
        this.serverErrors = 0;
      }
    } catch {
      if (!this.closing.signal.aborted) this.backoff.schedule();
    } finally {
      this.sending = false;
    }
  }

  /** Ends with the item accepted or refused, and throws if it must be sent again. */
  private deliver(item: OutboxItem) {
    return this.parts.send(item, this.closing.signal).then(
      answer => this.accept(item, answer),
      (error: unknown) => this.judge(item, asFailure(error)),
    );
  }

  private judge(item: OutboxItem, failure: Failure) {
    const { code, fields } = failure;
    if (code === 'not_found' && item.effect.kind === 'remove') {
      return this.accept(item, undefined);
    }
    const mustWait =
      code === 'server_error'
        ? ++this.serverErrors < SERVER_ERRORS_PER_ITEM
        : code === 'unauthorized' || isPassing(failure);
    if (mustWait) throw failure;
    if (item.expendable) return this.dismiss(item);
    return this.amend(item.id, { refusal: { code, fields } });
  }

  private async accept(sent: OutboxItem, answer: unknown) {
    if (sent.effect.kind === 'create' && isIdentified(answer)) {
      this.serverIds.set(sent.effect.recordId, answer.id);
      // Before the cache has the record, or it would show under both ids.
      await this.queue.change(items => items.map(this.withServerId));
    }
    this.parts.onAccepted(sent, answer);
    await this.queue.change(items => items.filter(({ id }) => id !== sent.id));
    await this.discardUpload(sent);
  }

  private readonly withServerId = (item: OutboxItem): OutboxItem => {
    const { write, effect } = item;
    const recordId = this.currentId(effect.recordId);
    if (recordId === effect.recordId) return item;
    return {
      ...item,
      write: { ...write, path: write.path.replace(effect.recordId, recordId) },
      effect: { ...effect, recordId },
    };
  };

  private amend(id: string, changes: Partial<OutboxItem>) {
    return this.queue.change(items =>
      items.map(item => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  private async discardUpload({ write }: OutboxItem) {
    if (write.upload) await this.parts.discard(write.upload.file);
  }
}
