import Feather from '@expo/vector-icons/Feather';
import { useEffect, useState } from 'react';
import type { PanelWatch } from '../../../../demo/panel-protocol';
import type { Saying } from '../../../../watch/slices/messages';
import face from '../../face.module.css';
import type { WatchApp, WatchProps } from '../../types';
import styles from './messages.module.css';
import { Said } from './Said';

const unreadOn = (watch: PanelWatch) =>
  watch.messages.messages.filter(({ state }) => state === 'unread');

function Reply({ say }: { say: (saying: Saying) => void }) {
  return (
    <form
      className={styles.reply}
      action={form => say({ kind: 'text', body: String(form.get('body')) })}
    >
      <input
        required
        name="body"
        aria-label="Text to send"
        placeholder="Text ↵"
        autoComplete="off"
      />
      <button
        type="button"
        aria-label="Send a clip"
        onClick={() => say({ kind: 'voice' })}
      >
        <Feather name="mic" size={13} color="white" aria-hidden />
      </button>
      <button
        type="button"
        aria-label="Send a photo"
        onClick={() => say({ kind: 'photo' })}
      >
        <Feather name="camera" size={13} color="white" aria-hidden />
      </button>
    </form>
  );
}

function Screen({ watch, act }: WatchProps) {
  const { people, messages, authorization } = watch.messages;
  const [chosen, choose] = useState(
    (unreadOn(watch).at(-1) ?? messages.at(-1))?.userId,
  );
  const to = chosen ?? people[0]?.userId;
  const hasUnread = (userId?: string) =>
    unreadOn(watch).some(message => message.userId === userId);
  const isReading = hasUnread(to);

  useEffect(() => {
    if (to && isReading) act({ feature: 'messages', type: 'read', from: to });
  }, [to, isReading, act]);

  if (!to) return <p className={face.centered}>Nobody to write to yet</p>;
  return (
    <>
      <select
        aria-label="With whom"
        className={styles.person}
        value={to}
        onChange={event => choose(event.target.value)}
      >
        {people.map(({ userId, name }) => (
          <option key={userId} value={userId}>
            {hasUnread(userId) ? `● ${name}` : name}
          </option>
        ))}
      </select>
      <div role="log" tabIndex={0} className={styles.log}>
        <div>
          {messages
            .filter(({ userId }) => userId === to)
            .map(message => (
              <Said
                key={message.id}
                message={message}
                authorization={authorization}
              />
            ))}
        </div>
      </div>
      <Reply
        say={saying =>
          act({ feature: 'messages', type: 'send', to, ...saying })
        }
      />
    </>
  );
}

export const messages: WatchApp = {
  name: 'Messages',
  icon: 'message-square',
  color: '#2563EB',
  count: watch => unreadOn(watch).length,
  Screen,
};
