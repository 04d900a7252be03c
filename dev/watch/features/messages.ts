import type { Message, MessageFrame } from '@mitaine/contract';
import { nanoid } from 'nanoid';
import { mediaForm } from '../../multipart';
import type { Feature, FrameHandlers } from '../feature';
import type { WatchLink } from '../link';
import { MediaLine } from '../media-line';
import { hum, snapshot } from '../sample-media';
import type { KeptMessage, MessagesSlice, Saying } from '../slices/messages';
import type { ClassMode } from './class-mode';
import type { Phonebook } from './phonebook';

const SHOWN = 40;
const CLIP_SECONDS = 8;

export class Messages implements Feature<'messages'> {
  /** Oldest first. */
  kept: KeptMessage[] = [];
  readonly frames: FrameHandlers = {
    'message.new': frame => this.receive(frame),
  };

  private readonly media: MediaLine;
  private readonly senders = new Map<string, string>();
  private readonly receivedThrough = new Map<string, number>();
  /** Each direction takes one message at a time, so that a text never overtakes a photo. */
  private sending: Promise<unknown> = Promise.resolve();
  private confirming: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly link: WatchLink,
    private readonly phonebook: Phonebook,
    private readonly classMode: ClassMode,
  ) {
    this.media = new MediaLine(link);
  }

  state(): MessagesSlice['state'] {
    const people = new Map(this.senders);
    for (const { userId, name } of this.phonebook.state().contacts) {
      if (userId) people.set(userId, name);
    }
    return {
      people: [...people].map(([userId, name]) => ({ userId, name })),
      messages: this.kept.slice(-SHOWN),
      authorization: this.media.authorization,
    };
  }

  act(action: MessagesSlice['action']): void {
    if (action.type === 'send') return void this.send(action.to, action);
    for (const message of this.kept) {
      if (message.userId === action.from && message.state === 'unread') {
        message.state = 'read';
      }
    }
  }

  /** Resolves once the server has taken the message or refused it. */
  send(to: string, saying: Saying): Promise<KeptMessage> {
    if (this.classMode.inClass) throw new Error('No messages in class.');
    const message: KeptMessage = {
      id: nanoid(),
      userId: to,
      kind: saying.kind,
      body: saying.kind === 'text' ? saying.body : null,
      mediaPath: null,
      durationS: null,
      state: 'sending',
    };
    this.kept.push(message);
    const sent = this.sending.then(async () => {
      // A wipe has taken it, and it must not reach the next family.
      if (!this.kept.includes(message)) return message;
      const taken = await this.transmit(message, saying);
      message.state = taken ? 'sent' : 'refused';
      return message;
    });
    return (this.sending = sent);
  }

  wipe(): void {
    this.kept = [];
    this.senders.clear();
    this.receivedThrough.clear();
  }

  private async transmit(message: KeptMessage, { kind }: Saying) {
    const { id, userId: to, body } = message;
    if (kind === 'text') {
      const fields = { to, kind, body };
      const outcome = await this.link.send('message.send', fields, { id });
      return outcome.type === 'ack';
    }
    const content = kind === 'voice' ? hum(CLIP_SECONDS) : await snapshot();
    const form = mediaForm({ id, to, kind }, content);
    const answer = await this.media.request('/watch/messages', form);
    if (!answer) return false;
    const { mediaPath, durationS } = JSON.parse(answer.toString()) as Message;
    Object.assign(message, { mediaPath, durationS });
    return true;
  }

  private receive(frame: MessageFrame): void {
    const { id, threadId, sequence, kind, body, mediaPath, durationS } = frame;
    if (sequence > (this.receivedThrough.get(threadId) ?? 0)) {
      this.receivedThrough.set(threadId, sequence);
      this.senders.set(frame.senderId, frame.senderName);
      const content = { id, kind, body, mediaPath, durationS };
      this.kept.push({ ...content, userId: frame.senderId, state: 'unread' });
    }
    this.confirming = this.confirming.then(async () => {
      if (mediaPath) await this.media.request(mediaPath);
      void this.link.send('message.delivered', { threadId, sequence });
    });
  }
}
