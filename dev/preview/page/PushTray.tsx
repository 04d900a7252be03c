import { useEffect, useEffectEvent, useState } from 'react';
import type { PanelPush, PanelRequest } from '../../demo/panel-protocol';
import { Card } from '../kit/Card';
import { Chip } from '../kit/Chip';
import kit from '../kit/kit.module.css';
import { phoneToken } from '../phone/pushToken';
import { useSettings } from '../phone/settings';
import { signalPhone } from '../phone/signals';
import { timeOfDay } from '../time';
import styles from './PushTray.module.css';

interface Props {
  pushes: PanelPush[];
  send: (request: PanelRequest) => void;
}

export function PushTray({ pushes, send }: Props) {
  const [token] = useState(phoneToken);
  const { notificationsAllowed } = useSettings().settings;
  const mine = pushes.filter(push => push.token === token);
  const [newest] = mine;
  const elsewhere = pushes.length - mine.length;

  const announce = useEffectEvent(() => {
    if (newest) signalPhone('push', { data: newest.data, tapped: false });
  });
  useEffect(() => announce(), [newest?.id]);

  return (
    <Card
      icon="bell"
      title="Push tray"
      note={elsewhere > 0 && `${elsewhere} to other phones`}
    >
      {!notificationsAllowed && (
        <p className={kit.muted}>
          Notifications are off: a real phone would show none.
        </p>
      )}
      {mine.length === 0 ? (
        <p className={kit.muted}>
          Once someone is signed in on this phone, its pushes land here.
        </p>
      ) : (
        <ul className={styles.tray}>
          {mine.map(({ id, title, message, tone, sentAt, data }) => (
            <li key={id}>
              <button
                type="button"
                data-tone={data.type === 'sos_test' ? 'practice' : tone}
                onClick={() => signalPhone('push', { data, tapped: true })}
              >
                <span className={kit.strong}>{title}</span>
                <time className={kit.muted}>{timeOfDay(sentAt)}</time>
                <span>{message}</span>
              </button>
            </li>
          ))}
        </ul>
      )}
      {newest?.data.type === 'sos' && (
        <Chip onClick={() => send({ skipTo: 'sosRepeat' })}>
          Skip to the next SOS repeat
        </Chip>
      )}
    </Card>
  );
}
